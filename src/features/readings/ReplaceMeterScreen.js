import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import EmptyState from "../../../components/EmptyState";
import FormSaveButton from "../../../components/forms/FormSaveButton";
import IconCircle from "../../../components/IconCircle";
import ListGroup from "../../../components/ListGroup";
import Screen from "../../../components/Screen";
import { useToast } from "../../context/ToastContext";
import { selectMeter, selectReadings } from "../../redux/recordSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import DateTimeRow from "./DateTimeRow";
import MeterNumberField from "./MeterNumberField";
import NoteRow from "./NoteRow";
import ReadingForm from "./ReadingForm";
import ReadingFormHeader from "./ReadingFormHeader";
import ReadingPrompt from "./ReadingPrompt";
import TransitionCounters from "./TransitionCounters";

/** Saves a replacement as a reading of the new meter's initial value. */
export default function ReplaceMeterScreen({ navigation, route }) {
  const { meterId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const meter = useSelector((state) => selectMeter(state, meterId));
  const hasReadings = useSelector(
    (state) => selectReadings(state, meterId).length > 0,
  );
  const title = t("readings.replace.title");

  if (!meter || meter.deletedAt) {
    return <UnavailableMeterScreen meter={meter} title={title} />;
  }

  if (!hasReadings) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="swap-horizontal"
          title={t("readings.replace.noReadingsTitle")}
          message={t("readings.replace.noReadingsMessage")}
        >
          <Button
            label={t("readings.replace.editMeter")}
            onPress={() => navigation.replace("MeterEditor", { meterId })}
          />
        </EmptyState>
      </Screen>
    );
  }

  function handleSaved() {
    navigation.goBack();
    showToast(t("readings.replace.saved"));
  }

  return (
    <ReadingForm meter={meter} isInstallation onSaved={handleSaved}>
      <Screen
        title={title}
        footer={<FormSaveButton label={t("readings.replace.save")} />}
      >
        <Card>
          <ReadingFormHeader meter={meter} />
          <TransitionCounters
            meter={meter}
            fieldName="finalValue"
            label={t("readings.form.oldFinalValue")}
            hint={t("readings.form.oldFinalValueHint")}
          />
          <MeterNumberField name="oldNumber" />
        </Card>
        <Card>
          <CardHeader
            leading={<IconCircle icon="swap-horizontal" />}
            title={t("readings.replace.newMeter")}
            subtitle={t("readings.replace.introduction")}
          />
          <TransitionCounters
            meter={meter}
            fieldName="text"
            label={t("readings.form.newInitialValue")}
            hint={t("readings.replace.digitsHint")}
          />
          <MeterNumberField name="newNumber" />
        </Card>
        <ListGroup>
          <DateTimeRow />
          <NoteRow />
        </ListGroup>
        <ReadingPrompt meter={meter} />
      </Screen>
    </ReadingForm>
  );
}
