import { useFormikContext } from "formik";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import Card from "../../../components/Card";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import { useServices } from "../../context/ServicesContext";
import { getTakenAt } from "../../domain/readings/readingForm";
import { getRegisters, MAIN_REGISTER } from "../../domain/readings/registers";
import { getRoutineTransitionKind } from "../../domain/readings/transitionChoices";
import { useFormatters } from "../../hooks/useFormatters";
import CameraCapture from "../camera/CameraCapture";
import DateTimeRow from "./DateTimeRow";
import NoteRow from "./NoteRow";
import ReadingFormHeader from "./ReadingFormHeader";
import ReadingPrompt from "./ReadingPrompt";
import RegisterField from "./RegisterField";
import TransitionCards from "./TransitionCards";
import { ICONS_BY_TRANSITION_KIND } from "./transitionIcons";

/** Every field of a ReadingForm. */
export default function ReadingFields({ meter, autoFocus, onChangeDate }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatInputNumber } = useFormatters();
  const { values, setFieldValue, setValues } = useFormikContext();
  const [cameraRegister, setCameraRegister] = useState(null);
  const inputsRef = useRef({});
  const routineKind = getRoutineTransitionKind(meter);

  function focusRegister(register) {
    // A sheet or the camera closes with the next render, and would take the focus back.
    requestAnimationFrame(() => inputsRef.current[register.name]?.focus());
  }

  function handleCameraConfirm(value) {
    const { name } = cameraRegister;
    setValues({
      ...values,
      source: "camera",
      [name]: { ...values[name], text: formatInputNumber(value) },
    });
    setCameraRegister(null);
  }

  function handleManualEntry() {
    focusRegister(cameraRegister);
    setCameraRegister(null);
  }

  function handleScan(register) {
    Keyboard.dismiss();
    setCameraRegister(register);
  }

  return (
    <>
      <Card>
        <ReadingFormHeader meter={meter} />
        {getRegisters(meter).map((register) => (
          <RegisterField
            key={register.name}
            ref={(input) => {
              inputsRef.current[register.name] = input;
            }}
            meter={meter}
            register={register}
            autoFocus={autoFocus && register === MAIN_REGISTER}
            onScan={() => handleScan(register)}
          />
        ))}
      </Card>
      <TransitionCards meter={meter} />
      <ListGroup>
        <DateTimeRow onChange={onChangeDate} />
        {routineKind && !values.main.transitionKind && (
          <ListRow
            icon={ICONS_BY_TRANSITION_KIND[routineKind]}
            title={t(`readings.form.addTransition.${routineKind}`)}
            onPress={() =>
              setFieldValue("main.transitionKind", routineKind, false)
            }
          />
        )}
        <NoteRow />
      </ListGroup>
      <ReadingPrompt meter={meter} onCorrect={focusRegister} />
      {cameraRegister && (
        <CameraCapture
          meter={meter}
          register={cameraRegister}
          takenAt={new Date(getTakenAt(values, clock.getNow()))}
          onConfirm={handleCameraConfirm}
          onManualEntry={handleManualEntry}
          onClose={() => setCameraRegister(null)}
        />
      )}
    </>
  );
}
