import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";

/** Returns `formatCost(cost)`, which rounds to whole units and words a negative cost as earnings. */
export function useCostFormatter() {
  const { t } = useTranslation();
  const { formatWholeMoney } = useFormatters();

  return function formatCost({ total, currency }) {
    const amount = formatWholeMoney(total.abs(), currency);
    return total.lessThan(0) ? t("history.earned", { amount }) : amount;
  };
}
