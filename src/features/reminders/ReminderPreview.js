import { useFormikContext } from "formik";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Figure from "../../../components/Figure";
import { useServices } from "../../context/ServicesContext";
import { toLocalInstant } from "../../domain/reminders/localDates";
import { getNudgeDate, hasNudge } from "../../domain/reminders/schedules";
import { useFormatters } from "../../hooks/useFormatters";
import { selectDraftNextDate } from "../../redux/reminderEditorSelectors";
import { spacing } from "../../theme/metrics";

/** Shows when the form's current values would first notify the user. */
export default function ReminderPreview({ reminderId }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatTime } = useFormatters();
  const { values } = useFormikContext();
  const { clock } = useServices();
  const draft = useMemo(
    () => ({ reminderId, input: values, now: clock.getNow() }),
    [clock, reminderId, values],
  );
  const { now } = draft;
  const nextDate = useSelector((state) => selectDraftNextDate(state, draft));

  return (
    <Card accessible aria-live="polite" tone="primary" style={styles.card}>
      <AppText variant="overline" color="secondaryText">
        {t("reminders.editor.nextReminder")}
      </AppText>
      {nextDate ? (
        <Figure
          value={formatRelativeDate(nextDate, now)}
          suffix={t("reminders.editor.atTime", {
            time: formatTime(toLocalInstant(nextDate, values.timeOfDay)),
          })}
        />
      ) : (
        <Figure value={t("reminders.editor.noDate")} color="secondaryText" />
      )}
      <AppText variant="caption" color="secondaryText">
        {nextDate && hasNudge(values)
          ? t("reminders.editor.nudgePreview", {
              date: formatDate(getNudgeDate(nextDate), now),
            })
          : t("reminders.editor.noNudge")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
