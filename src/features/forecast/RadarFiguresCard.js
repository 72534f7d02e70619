import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { selectProjectionBasis } from "../../redux/forecastSelectors";
import { spacing } from "../../theme/metrics";
import { getBalanceAppearance } from "./moneyDisplay";
import { useBillTexts } from "./useBillTexts";

function BalanceRows({ bill }) {
  const { translate, formatAmount } = useBillTexts(bill);
  const { advances, balance } = bill.forecast;

  return (
    <>
      <ValueRow
        label={translate("figures.advances")}
        value={formatAmount(advances.total.negated())}
        detail={translate("figures.advanceProgress", {
          paid: formatAmount(advances.paid),
          outstanding: formatAmount(advances.outstanding),
        })}
      />
      <Divider color="border" />
      <ValueRow
        isStrong
        label={translate(`figures.${getBalanceAppearance(balance).kind}`)}
        value={formatAmount(balance.abs())}
      />
    </>
  );
}

export default function RadarFiguresCard({ bill }) {
  const { formatDate, formatQuantity } = useFormatters();
  const { translate, formatCost, formatCostRange } = useBillTexts(bill);
  const { unit } = bill.meter;
  const { cost, method, summary } = bill.forecast;
  const { earlier } = useSelector((state) =>
    selectProjectionBasis(state, bill.meter.id),
  );

  return (
    <Card style={styles.card}>
      <ValueRow
        label={translate("figures.measured")}
        value={formatQuantity(summary.measuredUsage, unit)}
        detail={
          earlier?.dayCount.greaterThanOrEqualTo(1) &&
          translate("figures.measuredSince", {
            date: formatDate(earlier.range.endMs),
          })
        }
      />
      <ValueRow
        label={translate("figures.projected")}
        value={formatQuantity(summary.usage, unit)}
        detail={translate(`method.${method}`)}
      />
      {summary.energy && (
        <ValueRow
          label={translate("figures.energy")}
          value={formatQuantity(summary.energy, "kWh")}
        />
      )}
      {bill.meter.hasNightRegister && (
        <ValueRow
          label={translate("figures.night")}
          value={formatQuantity(summary.nightUsage, unit)}
        />
      )}
      {cost && (
        <>
          <Divider color="border" />
          <ValueRow
            label={translate("figures.cost")}
            value={formatCost(cost.expected)}
            detail={formatCostRange()}
          />
        </>
      )}
      {bill.status === "ready" && <BalanceRows bill={bill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
