import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import DateField from "../../../components/DateField";
import ListGroup from "../../../components/ListGroup";
import SelectRow from "../../../components/SelectRow";
import { selectNow } from "../../redux/appSlice";
import { spacing } from "../../theme/metrics";

const MIN_FIELD_WIDTH = 150;

/** `dates` is `{ firstDate, lastDate }`, and `presets` holds such dates by name. */
export default function PeriodFields({ dates, presets, onChange }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const { fontScale } = useWindowDimensions();
  const presetNames = Object.keys(presets);
  const isReversed = dates.firstDate > dates.lastDate;

  function renderDateField(name, label) {
    return (
      <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
        <AppText variant="labelStrong">{label}</AppText>
        <DateField
          label={label}
          value={dates[name]}
          maximumDate={now}
          hasError={isReversed}
          onChange={(date) => onChange({ ...dates, [name]: date })}
        />
      </View>
    );
  }

  return (
    <ListGroup>
      <SelectRow
        icon="calendar-range-outline"
        title={t("reports.period.title")}
        options={presetNames.map((name) => ({
          value: name,
          label: t(`reports.period.presets.${name}`),
        }))}
        value={presetNames.find((name) => shallowEqual(presets[name], dates))}
        placeholder={t("reports.period.presets.custom")}
        onChange={(name) => onChange(presets[name])}
      />
      <View style={styles.fields}>
        {renderDateField("firstDate", t("reports.period.from"))}
        {renderDateField("lastDate", t("reports.period.to"))}
        {isReversed && (
          <AppText role="alert" variant="captionStrong" color="error">
            {t("reports.period.reversed")}
          </AppText>
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  field: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
