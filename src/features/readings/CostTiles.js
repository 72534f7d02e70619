import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import Figure from "../../../components/Figure";
import { useColors } from "../../hooks/useColors";
import { useFormatters } from "../../hooks/useFormatters";
import { selectIntervalSummary } from "../../redux/readingSelectors";
import { selectCurrentMonthEstimate } from "../../redux/usageSelectors";
import { radii, spacing } from "../../theme/metrics";
import { getTextContext } from "./useReadingTexts";

// Rounding a smaller amount, such as one day's cost, would hide most of it.
const MIN_ROUNDED_AMOUNT = 10;
const MIN_TILE_WIDTH = 130;

function CostTile({ meter, label, cost }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { formatMoney, formatWholeMoney } = useFormatters();
  const amount = meter.isFeedIn ? cost.total.negated() : cost.total;
  const formatAmount = amount.abs().lessThan(MIN_ROUNDED_AMOUNT)
    ? formatMoney
    : formatWholeMoney;

  return (
    <View
      accessible
      style={[
        styles.tile,
        {
          flexBasis: MIN_TILE_WIDTH * fontScale,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}
    >
      <AppText variant="overline" color="secondaryText">
        {label}
      </AppText>
      <Figure
        variant="heading"
        value={formatAmount(amount, cost.currency)}
        suffix={t("readings.result.estimate")}
      />
    </View>
  );
}

/** The estimated cost or earnings up to `reading` and of the current month. Empty without a tariff. */
export default function CostTiles({ meter, reading }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const cost = useSelector(
    (state) => selectIntervalSummary(state, meter.id, reading.id)?.cost,
  );
  const monthEstimate = useSelector((state) =>
    selectCurrentMonthEstimate(state, meter.id),
  );

  if (!cost) return null;

  return (
    <>
      <View style={styles.tiles}>
        <CostTile
          meter={meter}
          label={t("readings.result.cost", { context: getTextContext(meter) })}
          cost={cost}
        />
        {monthEstimate?.cost && (
          <CostTile
            meter={meter}
            label={formatMonth(monthEstimate.month)}
            cost={monthEstimate.cost}
          />
        )}
      </View>
      <EstimateDisclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: 14,
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
