import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../src/context/ServicesContext";
import { parseLocalDate, toLocalDate } from "../src/domain/dates";
import { useFormatters } from "../src/hooks/useFormatters";
import IconButton from "./IconButton";
import PickerField from "./PickerField";

/** `value` is `YYYY-MM-DD`, or "" when unset. `minimumDate` and `maximumDate` are Dates. */
export default function DateField({
  label,
  value,
  minimumDate,
  maximumDate,
  isClearable,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock, DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(toLocalDate(date));
  }

  return (
    <View style={styles.row}>
      <PickerField
        label={label}
        text={value && formatDate(value)}
        placeholder={t("common.chooseDate")}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isClearable && Boolean(value) && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t("common.clearField", { label })}
          onPress={() => onChange("")}
        />
      )}
      {isOpen && (
        <DatePicker
          title={label}
          mode="date"
          value={value ? parseLocalDate(value) : clock.getNow()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});
