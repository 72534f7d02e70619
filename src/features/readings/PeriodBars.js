import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ProgressBar from "../../../components/ProgressBar";
import ValueRow from "../../../components/ValueRow";
import { useReadingTexts } from "./useReadingTexts";

/** The daily usage of `interval`, as a bar beside that of `previousInterval` if there is one. */
export default function PeriodBars({ meter, interval, previousInterval }) {
  const { t } = useTranslation();
  const { formatDailyUsage } = useReadingTexts(meter);

  if (!previousInterval) {
    return (
      <>
        <ValueRow
          label={t("readings.result.thisPeriod")}
          value={formatDailyUsage(interval.dailyUsage)}
        />
        <ValueRow
          label={t("readings.result.previousPeriod")}
          value={t("readings.result.noComparison")}
          valueColor="secondaryText"
        />
      </>
    );
  }

  const bars = [
    {
      label: t("readings.result.thisPeriod"),
      dailyUsage: interval.dailyUsage,
      color: `${meter.type}Bar`,
    },
    {
      label: t("readings.result.previousPeriod"),
      dailyUsage: previousInterval.dailyUsage,
      color: "inputBorder",
    },
  ];
  const maxDailyUsage = Math.max(
    ...bars.map(({ dailyUsage }) => dailyUsage.toNumber()),
  );

  return bars.map(({ label, dailyUsage, color }) => (
    <View key={label} style={styles.bar}>
      <ValueRow label={label} value={formatDailyUsage(dailyUsage)} />
      <ProgressBar
        ratio={maxDailyUsage === 0 ? 0 : dailyUsage.toNumber() / maxDailyUsage}
        color={color}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
});
