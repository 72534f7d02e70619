import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import ValueRow from "../../../components/ValueRow";
import { MINOR_UNIT_DECIMALS } from "../../domain/currencies";
import { isExactInWholeUnits } from "../../domain/forecast/balanceDisplay";
import { useFormatters } from "../../hooks/useFormatters";
import { selectProjectionBasis } from "../../redux/forecastSelectors";
import { spacing } from "../../theme/metrics";
import { getBalanceAppearance, toDisplayedCost } from "./moneyDisplay";
import { useBillTexts } from "./useBillTexts";

function MoneyRows({ bill }) {
  const { formatMoney } = useFormatters();
  const { translateKey, formatCostRange } = useBillTexts(bill);
  const { advances, balance, cost, currency } = bill.forecast;
  const decimals = isExactInWholeUnits(bill.forecast) ? 0 : MINOR_UNIT_DECIMALS;

  function formatAmount(amount) {
    return formatMoney(amount, currency, { decimals });
  }

  return (
    <>
      <Divider color="border" />
      <ValueRow
        label={translateKey("figures.cost")}
        value={formatAmount(toDisplayedCost(bill.meter, cost.expected))}
        detail={formatCostRange()}
      />
      {bill.status === "ready" && (
        <>
          <ValueRow
            label={translateKey("figures.advances")}
            value={formatAmount(advances.total.negated())}
            detail={translateKey("figures.advanceProgress", {
              paid: formatAmount(advances.paid),
              outstanding: formatAmount(advances.outstanding),
            })}
          />
          <Divider color="border" />
          <ValueRow
            isStrong
            label={translateKey(
              `figures.${getBalanceAppearance(balance).kind}`,
            )}
            value={formatAmount(balance.abs())}
          />
        </>
      )}
    </>
  );
}

export default function RadarFiguresCard({ bill }) {
  const { formatDate, formatQuantity } = useFormatters();
  const { translateKey } = useBillTexts(bill);
  const { unit } = bill.meter;
  const { cost, method, summary } = bill.forecast;
  const { earlier, measured } = useSelector((state) =>
    selectProjectionBasis(state, bill.meter.id),
  );

  function describeCoverage() {
    if (!measured) return translateKey("figures.notMeasured");
    return earlier?.dayCount.greaterThanOrEqualTo(1)
      ? translateKey("figures.measuredSince", {
          date: formatDate(earlier.range.endMs),
        })
      : null;
  }

  return (
    <Card style={styles.card}>
      <ValueRow
        label={translateKey("figures.measured")}
        value={formatQuantity(summary.measuredUsage, unit)}
        detail={describeCoverage()}
      />
      <ValueRow
        label={translateKey("figures.projected")}
        value={formatQuantity(summary.usage, unit)}
        detail={translateKey(`method.${method}`)}
      />
      {summary.energy && (
        <ValueRow
          label={translateKey("figures.energy")}
          value={formatQuantity(summary.energy, "kWh")}
        />
      )}
      {bill.meter.hasNightRegister && (
        <ValueRow
          label={translateKey("figures.night")}
          value={formatQuantity(summary.nightUsage, unit)}
        />
      )}
      {cost && <MoneyRows bill={bill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
