import { useFormikContext } from "formik";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";

import FormDateField from "../../../components/forms/FormDateField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import FormSelectField from "../../../components/forms/FormSelectField";
import FormSwitchRow from "../../../components/forms/FormSwitchRow";
import FormTextField from "../../../components/forms/FormTextField";
import ListGroup from "../../../components/ListGroup";
import {
  getFixedReadingDay,
  REMINDER_KINDS,
} from "../../domain/reminders/reminderInput";
import { supportsNudge } from "../../domain/reminders/schedules";
import { selectNow } from "../../redux/appSlice";
import { selectMeterLabel } from "../../redux/meterLabelSelectors";
import { selectActiveMeters, selectMeter } from "../../redux/recordSelectors";
import ReadingDayField from "./ReadingDayField";
import TimeOfDayField from "./TimeOfDayField";

export default function ReminderFields({ reminder }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const now = useSelector(selectNow);
  const meters = useSelector(selectActiveMeters);
  const meterLabels = useSelector(
    (state) => meters.map((meter) => selectMeterLabel(state, meter)),
    shallowEqual,
  );
  const storedReadingDay = useSelector((state) =>
    getFixedReadingDay(reminder, selectMeter(state, values.meterId)),
  );

  // Without this, choosing another meter would overwrite that meter's reading day.
  useEffect(() => {
    setFieldValue("readingDay", storedReadingDay, false);
  }, [setFieldValue, storedReadingDay]);

  return (
    <>
      <FormSelectField
        name="meterId"
        label={t("reminders.editor.meter")}
        options={[
          { value: "", label: t("reminders.allMeters") },
          ...meters.map((meter, index) => ({
            value: meter.id,
            label: meterLabels[index],
          })),
        ]}
      />
      <FormSegmentedField
        name="kind"
        label={t("reminders.editor.kind")}
        options={REMINDER_KINDS.map((kind) => ({
          value: kind,
          label: t(`reminders.editor.kinds.${kind}`),
        }))}
      />
      {values.kind === "auto" && <ReadingDayField />}
      {values.kind === "once" && (
        <FormDateField
          name="date"
          label={t("reminders.editor.date")}
          minimumDate={now}
        />
      )}
      {values.kind === "repeating" && (
        <>
          <FormTextField
            name="intervalDays"
            label={t("reminders.editor.interval")}
            hint={t("reminders.editor.intervalHint")}
            suffix={t("reminders.editor.days")}
            inputMode="numeric"
          />
          <FormDateField name="date" label={t("reminders.editor.firstDate")} />
        </>
      )}
      <TimeOfDayField name="timeOfDay" label={t("reminders.editor.time")} />
      {supportsNudge(values) && (
        <ListGroup>
          <FormSwitchRow
            name="nudge"
            title={t("reminders.editor.nudge")}
            subtitle={t("reminders.editor.nudgeHint")}
          />
        </ListGroup>
      )}
    </>
  );
}
