import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "../../../components/AppText";
import DateField from "../../../components/DateField";
import { spacing } from "../../theme/metrics";

const MIN_FIELD_WIDTH = 156;

/** Edits an inclusive `{ firstDate, lastDate }`. Moving one end past the other moves both. */
export default function DateRangeFields({ title, dates, onChange }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const { firstDate, lastDate } = dates;

  function handleFirstDateChange(date) {
    onChange({ firstDate: date, lastDate: date > lastDate ? date : lastDate });
  }

  function handleLastDateChange(date) {
    onChange({
      firstDate: date < firstDate ? date : firstDate,
      lastDate: date,
    });
  }

  return (
    <View style={styles.range}>
      <AppText variant="labelStrong">{title}</AppText>
      <View style={styles.fields}>
        <View style={fieldStyle}>
          <DateField
            label={t("history.compare.firstDay", { period: title })}
            value={firstDate}
            onChange={handleFirstDateChange}
          />
        </View>
        <View style={fieldStyle}>
          <DateField
            label={t("history.compare.lastDay", { period: title })}
            value={lastDate}
            onChange={handleLastDateChange}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: 6 },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
