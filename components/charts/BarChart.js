import { StyleSheet, View } from "react-native";

import { useColors } from "../../src/hooks/useColors";
import { useFormatters } from "../../src/hooks/useFormatters";
import { spacing } from "../../src/theme/metrics";
import AppText from "../AppText";
import Divider from "../Divider";
import Touchable from "../Touchable";
import Bars from "./Bars";
import { calculateTicks, findMaxValue } from "./chartScale";
import ColumnScrubber from "./ColumnScrubber";
import GrowingView from "./GrowingView";

const PLOT_HEIGHT = 160;
const TICK_OVERHANG = 8;
// With fewer bars than this, the bars keep their width and spread out.
const FULL_WIDTH_BAR_COUNT = 6;

/**
 * A chart of selectable Bars. Each bar also has a short `label` and a
 * `description` for screen readers. A new `animationKey` replays the motion.
 */
export default function BarChart({
  bars,
  color,
  selectedKey,
  animationKey,
  onSelect,
}) {
  const colors = useColors();
  const { formatUsage } = useFormatters();
  const ticks = calculateTicks(findMaxValue(bars));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            variant="caption"
            color="secondaryText"
            allowFontScaling={false}
            isTabular
          >
            {formatUsage(tick)}
          </AppText>
        ))}
      </View>
      <ColumnScrubber
        columnCount={bars.length}
        onSelect={(index) => onSelect(bars[index].key)}
      >
        {bars.map((bar) => {
          const isSelected = bar.key === selectedKey;
          return (
            <Touchable
              key={bar.key}
              aria-label={bar.description}
              aria-selected={isSelected}
              onPress={() => onSelect(bar.key)}
              style={[
                styles.column,
                isSelected && { backgroundColor: colors.neutralContainer },
              ]}
            >
              <AppText
                variant={isSelected ? "captionStrong" : "caption"}
                color={isSelected ? "text" : "secondaryText"}
                maxFontSizeMultiplier={1.3}
              >
                {bar.label}
              </AppText>
            </Touchable>
          );
        })}
        <View aria-hidden style={styles.plot}>
          {ticks.map((tick) => (
            <Divider key={tick} />
          ))}
          <GrowingView key={animationKey}>
            <Bars
              bars={bars}
              maxValue={ticks.at(-1)}
              height={PLOT_HEIGHT}
              color={color}
              widthRatio={
                0.68 * Math.min(bars.length / FULL_WIDTH_BAR_COUNT, 1)
              }
            />
          </GrowingView>
        </View>
      </ColumnScrubber>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm },
  axis: {
    flexDirection: "column-reverse",
    alignItems: "flex-end",
    justifyContent: "space-between",
    height: PLOT_HEIGHT + 2 * TICK_OVERHANG,
  },
  column: {
    flex: 1,
    alignItems: "center",
    paddingTop: TICK_OVERHANG + PLOT_HEIGHT + spacing.xs,
    paddingBottom: spacing.xs,
    borderRadius: spacing.sm,
  },
  plot: {
    position: "absolute",
    top: TICK_OVERHANG,
    right: 0,
    left: 0,
    justifyContent: "space-between",
    height: PLOT_HEIGHT,
    pointerEvents: "none",
  },
});
