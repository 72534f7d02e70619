import DateTimePicker from "@react-native-community/datetimepicker";
import { clamp } from "date-fns/clamp";
import { maxTime, minTime } from "date-fns/constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Button from "../../components/Button";
import Sheet from "../../components/Sheet";
import { useColors } from "../hooks/useColors";
import { selectRegionCode } from "../redux/appSlice";

/** Open while mounted. `mode` is "date", "time" or "datetime". */
export default function IosDatePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const regionCode = useSelector(selectRegionCode);
  const [pickedDate, setPickedDate] = useState(value);
  // The native picker shows the nearest permitted date without reporting a change.
  const date = clamp(pickedDate, {
    start: minimumDate ?? minTime,
    end: maximumDate ?? maxTime,
  });

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t("common.done")} onPress={() => onConfirm(date)} />
      }
    >
      <DateTimePicker
        mode={mode}
        display={mode === "time" ? "spinner" : "inline"}
        value={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={regionCode ? `${i18n.language}-${regionCode}` : i18n.language}
        accentColor={colors.primary}
        onValueChange={(event, nextDate) => setPickedDate(nextDate)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
