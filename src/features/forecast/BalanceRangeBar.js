import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Row from "../../../components/Row";
import { calculateBalancePositions } from "../../domain/forecast/balanceDisplay";
import { useColors } from "../../hooks/useColors";
import { radii, spacing } from "../../theme/metrics";
import { getBalanceAppearance } from "./moneyDisplay";
import { useBillTexts } from "./useBillTexts";

const BAR_HEIGHT = 10;
const MARKER_SIZE = 22;
const ZERO_LINE_WIDTH = 4;
const ZERO_LABEL_WIDTH = 96;

function toPercent(position) {
  return `${position * 100}%`;
}

function RangeSegment({ start, end, color }) {
  if (start >= end) return null;
  return (
    <View
      style={[
        styles.bar,
        {
          left: toPercent(start),
          width: toPercent(end - start),
          backgroundColor: color,
        },
      ]}
    />
  );
}

/** Shows the low, expected and high balance on one axis: credit left of zero, payment right of it. */
export default function BalanceRangeBar({ bill }) {
  const colors = useColors();
  const { translateKey, formatAmount, formatBalance } = useBillTexts(bill);
  const { balance, balanceRange } = bill.forecast;
  const { low, zero, expected, high } = calculateBalancePositions(
    bill.forecast,
  );
  const markerColors = {
    backgroundColor: colors.surface,
    borderColor: colors[getBalanceAppearance(balance).tone],
  };

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.scale}>
        <AppText
          variant="caption"
          color="secondaryText"
          isCentered
          style={[styles.zeroLabel, { left: toPercent(zero) }]}
        >
          {formatAmount(0)}
        </AppText>
        <View style={styles.axis}>
          <View
            style={[
              styles.bar,
              styles.track,
              { backgroundColor: colors.divider },
            ]}
          />
          <RangeSegment
            start={low}
            end={Math.min(zero, high)}
            color={colors.successBar}
          />
          <RangeSegment
            start={Math.max(zero, low)}
            end={high}
            color={colors.warningBar}
          />
          <View
            style={[
              styles.zeroLine,
              { left: toPercent(zero), backgroundColor: colors.text },
            ]}
          />
          <View
            style={[styles.marker, markerColors, { left: toPercent(expected) }]}
          />
        </View>
      </View>
      <Row>
        {["low", "high"].map((end) => (
          <AppText
            key={end}
            variant="captionStrong"
            color={getBalanceAppearance(balanceRange[end]).tone}
          >
            {translateKey(`radar.${end}`, {
              balance: formatBalance(balanceRange[end]),
            })}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: -spacing.xs },
  scale: { marginHorizontal: spacing.lg },
  zeroLabel: { width: ZERO_LABEL_WIDTH, marginLeft: -ZERO_LABEL_WIDTH / 2 },
  axis: { height: MARKER_SIZE, justifyContent: "center" },
  bar: { position: "absolute", height: BAR_HEIGHT, borderRadius: radii.round },
  track: { left: -spacing.lg, right: -spacing.lg },
  zeroLine: {
    position: "absolute",
    width: ZERO_LINE_WIDTH,
    height: 20,
    marginLeft: -ZERO_LINE_WIDTH / 2,
    borderRadius: radii.round,
  },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderRadius: radii.round,
  },
});
