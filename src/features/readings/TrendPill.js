import { useTranslation } from "react-i18next";

import Pill from "../../../components/Pill";
import { useFormatters } from "../../hooks/useFormatters";

const ICONS_BY_DIRECTION = {
  more: "trending-up",
  less: "trending-down",
  steady: "approximately-equal",
};

function getTone(meter, { direction, isUnusual, isSeasonal }) {
  if (direction === "steady" || isSeasonal) return "neutral";
  const favourableDirection = meter.isFeedIn ? "more" : "less";
  if (direction === favourableDirection) return "success";
  return isUnusual ? "error" : "warning";
}

/** The change of daily usage. `isDetailed` adds "a day" to the label. */
export default function TrendPill({ meter, trend, isDetailed }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { direction, percentChange, isUnusual } = trend;

  function getLabel() {
    if (direction === "steady" || percentChange === null)
      return t(`readings.trend.${direction}`);
    const change = t(`readings.trend.percent.${direction}`, {
      percent: formatPercent(percentChange.abs()),
    });
    return isDetailed ? t("common.perDay", { quantity: change }) : change;
  }

  return (
    <Pill
      label={getLabel()}
      icon={isUnusual ? "alert-outline" : ICONS_BY_DIRECTION[direction]}
      tone={getTone(meter, trend)}
    />
  );
}
