import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Bars from "../../../components/charts/Bars";
import { useColors } from "../../hooks/useColors";
import { spacing } from "../../theme/metrics";

const SWATCH_SIZE = 12;

function BarSwatch({ color, measuredRatio }) {
  return (
    <Bars
      bars={[{ key: "swatch", value: 1, measuredRatio }]}
      maxValue={1}
      height={SWATCH_SIZE}
      color={color}
      widthRatio={0.92}
      cornerRadius={3}
    />
  );
}

function LegendItem({ label, children }) {
  return (
    <View style={styles.item}>
      <View style={styles.swatch}>{children}</View>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

/** Explains the kinds of mark that occur in `bars`. */
export default function ChartLegend({ bars, color }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View aria-hidden style={styles.legend}>
      {bars.some((bar) => bar.measuredRatio > 0) && (
        <LegendItem label={t("history.measured")}>
          <BarSwatch color={color} measuredRatio={1} />
        </LegendItem>
      )}
      {bars.some((bar) => bar.measuredRatio < 1) && (
        <LegendItem label={t("history.estimated")}>
          <BarSwatch color={color} measuredRatio={0} />
        </LegendItem>
      )}
      {bars.some((bar) => bar.markerValue != null) && (
        <LegendItem label={t("history.yearBefore")}>
          <View style={[styles.marker, { backgroundColor: colors.text }]} />
        </LegendItem>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: SWATCH_SIZE },
  marker: { height: 2, borderRadius: 1, opacity: 0.75 },
});
