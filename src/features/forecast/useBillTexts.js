import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { getMoneyContext } from "../tariffs/usePriceFormatters";
import { getBalanceAppearance, toDisplayedCost } from "./moneyDisplay";

/** Returns the formatters of a bill. `translateKey` takes a key of the forecast section. */
export function useBillTexts({ meter, forecast }) {
  const { t } = useTranslation();
  const { formatDateRange, formatQuantity, formatUsage, formatWholeMoney } =
    useFormatters();
  const now = useSelector(selectNow);

  function translateKey(key, values) {
    return t(`forecast.${key}`, { context: getMoneyContext(meter), ...values });
  }

  function formatAmount(amount) {
    return formatWholeMoney(amount, forecast.currency);
  }

  function formatCost(cost) {
    return formatAmount(toDisplayedCost(meter, cost));
  }

  function formatCostRange() {
    const { low, high } = forecast.cost;
    const [start, end] = (meter.isFeedIn ? [high, low] : [low, high]).map(
      formatCost,
    );
    return t("common.range", { start, end });
  }

  function formatUsageRange() {
    const { low, high } = forecast.projectedUsage;
    return t("common.range", {
      start: formatUsage(low),
      end: formatQuantity(high, meter.unit),
    });
  }

  function formatBalance(balance) {
    return translateKey(`balance.${getBalanceAppearance(balance).kind}`, {
      amount: formatAmount(balance.abs()),
    });
  }

  function formatPeriod() {
    return formatDateRange(
      forecast.period.firstDate,
      forecast.period.lastDate,
      now,
    );
  }

  return {
    translateKey,
    formatAmount,
    formatBalance,
    formatCost,
    formatCostRange,
    formatPeriod,
    formatUsageRange,
  };
}
