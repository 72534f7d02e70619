import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import Notice from "../../../components/Notice";
import ProgressBar from "../../../components/ProgressBar";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { getBalanceAppearance } from "./moneyDisplay";
import Headline from "./Headline";
import { useBillTotals } from "./useBillTotals";

function TotalCard({
  total: { currency, balance, balanceCount, cost, feedInCost, netCost },
  excludedCount,
}) {
  const { t } = useTranslation();
  const { formatWholeMoney } = useFormatters();
  const { kind, tone } = getBalanceAppearance(balance);
  const hasBalance = balanceCount > 0;

  return (
    <Card>
      {hasBalance ? (
        <Headline
          label={t("forecast.bills.balance")}
          detail={t("forecast.bills.balanceCount", { count: balanceCount })}
          value={formatWholeMoney(balance.abs(), currency)}
          suffix={t(`forecast.bills.${kind}`)}
          color={tone}
        />
      ) : (
        <Headline
          label={t("forecast.radar.yearCost")}
          value={formatWholeMoney(netCost, currency)}
        />
      )}
      {(hasBalance || feedInCost) && (
        <>
          <Divider color="border" />
          <ValueRow
            label={t("forecast.bills.cost")}
            value={formatWholeMoney(cost, currency)}
          />
        </>
      )}
      {feedInCost && (
        <>
          <ValueRow
            label={t("forecast.bills.feedIn")}
            value={formatWholeMoney(feedInCost, currency)}
          />
          <ValueRow
            isStrong
            label={t("forecast.bills.netCost")}
            value={formatWholeMoney(netCost, currency)}
          />
        </>
      )}
      {excludedCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t("forecast.bills.excluded", { count: excludedCount })}
        </AppText>
      )}
    </Card>
  );
}

export default function BillTotals() {
  const { t } = useTranslation();
  const { progress, result } = useBillTotals();

  if (!result) {
    return (
      <Card>
        <AppText variant="label" color="secondaryText">
          {t("forecast.bills.calculating")}
        </AppText>
        <ProgressBar ratio={progress} label={t("forecast.bills.calculating")} />
      </Card>
    );
  }
  if (result.totals.length === 0) {
    return (
      <Notice
        icon="radar"
        title={t("forecast.bills.noTotal.title")}
        message={t("forecast.bills.noTotal.message")}
      />
    );
  }
  return (
    <>
      {result.totals.map((total) => (
        <TotalCard
          key={total.currency}
          total={total}
          excludedCount={result.excludedCount}
        />
      ))}
      <EstimateDisclaimer />
    </>
  );
}
