import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import MeterIcon from "../../../components/MeterIcon";
import Pill from "../../../components/Pill";
import { useFormatters } from "../../hooks/useFormatters";
import { getBalanceAppearance } from "./moneyDisplay";
import BalanceRangeBar from "./BalanceRangeBar";
import Headline from "./Headline";
import { useBillTexts } from "./useBillTexts";

/** Leads with the balance, or with the cost without advances, or with the usage without a price. */
function RadarHeadline({ bill }) {
  const { formatUnit, formatUsage } = useFormatters();
  const {
    translateKey,
    formatAmount,
    formatCost,
    formatCostRange,
    formatUsageRange,
  } = useBillTexts(bill);
  const { balance, cost, projectedUsage } = bill.forecast;

  if (!cost) {
    return (
      <Headline
        label={translateKey("figures.projected")}
        value={formatUsage(projectedUsage.expected)}
        suffix={formatUnit(bill.meter.unit)}
        detail={translateKey("radar.range", { range: formatUsageRange() })}
      />
    );
  }
  if (bill.status === "noAdvance") {
    return (
      <Headline
        label={translateKey("radar.yearCost")}
        value={formatCost(cost.expected)}
        detail={translateKey("radar.range", { range: formatCostRange() })}
      />
    );
  }

  const { kind, tone } = getBalanceAppearance(balance);
  return (
    <Headline
      label={translateKey(`radar.${kind}.label`)}
      value={formatAmount(balance.abs())}
      suffix={translateKey(`radar.${kind}.suffix`)}
      color={tone}
    />
  );
}

export default function RadarSummaryCard({ bill }) {
  const { t } = useTranslation();
  const { formatPeriod } = useBillTexts(bill);

  return (
    <Card>
      <CardHeader
        leading={<MeterIcon meter={bill.meter} />}
        title={bill.meter.name}
        subtitle={formatPeriod()}
        trailing={<Pill label={t("common.estimate")} />}
      />
      <RadarHeadline bill={bill} />
      {bill.status === "ready" && <BalanceRangeBar bill={bill} />}
    </Card>
  );
}
