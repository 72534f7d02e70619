import { Formik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import FormSaveButton from "../../../components/forms/FormSaveButton";
import UnsavedChangesGuard from "../../../components/forms/UnsavedChangesGuard";
import { useSaveHandler } from "../../../components/forms/useSaveHandler";
import Screen from "../../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import {
  createReminderInput,
  INTERVAL_DAYS_RANGE,
  validateReminderInput,
} from "../../domain/reminders/reminderInput";
import { selectActiveMeters, selectMeter } from "../../redux/recordSelectors";
import { selectReminder } from "../../redux/reminderEditorSelectors";
import {
  requestNotificationPermission,
  saveReminder,
} from "../../redux/reminderThunks";
import DeleteReminderButton from "./DeleteReminderButton";
import ReminderFields from "./ReminderFields";
import ReminderPreview from "./ReminderPreview";

export default function ReminderEditorScreen({ navigation, route }) {
  const { reminderId, meterId } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock } = useServices();
  // The version that the editor opened with; it outlives a deletion while the screen closes.
  const [reminder] = useState(
    useSelector((state) => selectReminder(state, reminderId)),
  );
  const meter = useSelector((state) =>
    selectMeter(state, reminder ? reminder.meterId : meterId),
  );
  const activeMeters = useSelector(selectActiveMeters);

  const handleSubmit = useSaveHandler(
    (values) => dispatch(saveReminder(values, reminderId)),
    () => {
      navigation.goBack();
      dispatch(requestNotificationPermission());
    },
  );

  function validateValues(values) {
    // Sync can remove the chosen meter while the form is open.
    if (values.meterId && !activeMeters.some(({ id }) => id === values.meterId))
      return { meterId: t("reminders.editor.errors.meterDeleted") };

    const error = validateReminderInput(values, clock.getNow());
    if (!error) return {};
    return {
      [error.field]: t(
        `reminders.editor.errors.${error.code}`,
        INTERVAL_DAYS_RANGE,
      ),
    };
  }

  return (
    <Formik
      initialValues={createReminderInput({
        reminder,
        meter,
        now: clock.getNow(),
      })}
      validate={validateValues}
      onSubmit={handleSubmit}
    >
      <Screen
        isModal
        title={
          reminder
            ? t("reminders.editor.editTitle")
            : t("reminders.editor.newTitle")
        }
        action={reminder && <DeleteReminderButton reminder={reminder} />}
        footer={<FormSaveButton label={t("reminders.editor.save")} />}
      >
        <UnsavedChangesGuard />
        <ReminderPreview reminderId={reminderId} />
        <ReminderFields reminder={reminder} />
      </Screen>
    </Formik>
  );
}
