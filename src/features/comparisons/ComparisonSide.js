import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import ProgressBar from "../../../components/ProgressBar";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { spacing } from "../../theme/metrics";

/** One of the two compared ranges: its usage, its bar, and how much of it readings cover. */
export default function ComparisonSide({ meter, side, ratio, color }) {
  const { t } = useTranslation();
  const { formatDateRange, formatQuantity } = useFormatters();
  const { coverage, coveredDates, dailyUsage, energy, usage } = side;
  const dates = formatDateRange(side.firstDate, side.lastDate);

  if (coverage === "none")
    return <ValueRow label={dates} value={t("history.compare.noReadings")} />;

  const dailyText = t("common.perDay", {
    quantity: formatQuantity(dailyUsage, meter.unit),
  });

  return (
    <View style={styles.side}>
      <ValueRow label={dates} value={formatQuantity(usage, meter.unit)} />
      <ProgressBar ratio={ratio} color={color} />
      <AppText variant="caption" color="secondaryText">
        {energy
          ? t("history.compare.withEnergy", {
              dailyText,
              energy: formatQuantity(energy, "kWh"),
            })
          : dailyText}
      </AppText>
      {coverage === "partial" && (
        <AppText variant="captionStrong" color="warning">
          {t("history.compare.partialCoverage", {
            dates: formatDateRange(
              coveredDates.firstDate,
              coveredDates.lastDate,
            ),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { gap: spacing.xs },
});
