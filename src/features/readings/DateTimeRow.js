import { startOfMinute } from "date-fns/startOfMinute";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import FormField from "../../../components/forms/FormField";
import { useFormField } from "../../../components/forms/useFormField";
import ListRow from "../../../components/ListRow";
import { useServices } from "../../context/ServicesContext";
import { useFormatters } from "../../hooks/useFormatters";
import { spacing } from "../../theme/metrics";

/** The `takenAt` field of a ReadingForm. */
export default function DateTimeRow({ onChange }) {
  const { t } = useTranslation();
  const { clock, DatePicker } = useServices();
  const { formatDateTime } = useFormatters();
  const { value, error, setValue } = useFormField("takenAt");
  const [isOpen, setIsOpen] = useState(false);
  const now = clock.getNow();
  const takenAt = value ? new Date(value) : now;

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(date) {
    const pickedAt = startOfMinute(date).toISOString();
    setIsOpen(false);
    setValue(pickedAt);
    onChange?.(pickedAt);
  }

  return (
    <FormField
      error={error}
      style={[styles.field, Boolean(error) && styles.fieldWithError]}
    >
      <View style={styles.row}>
        <ListRow
          icon="calendar-outline"
          title={t("readings.form.dateTime")}
          value={formatDateTime(takenAt, now)}
          onPress={handleOpen}
        />
        {isOpen && (
          <DatePicker
            title={t("readings.form.dateTime")}
            mode="datetime"
            value={takenAt}
            maximumDate={now}
            onConfirm={handleConfirm}
            onCancel={() => setIsOpen(false)}
          />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  // The error is indented, while the row keeps the card's full width.
  field: { gap: 0, paddingHorizontal: spacing.lg },
  fieldWithError: { paddingBottom: spacing.md },
  row: { marginHorizontal: -spacing.lg },
});
