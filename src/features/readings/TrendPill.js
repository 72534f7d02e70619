import { useTranslation } from "react-i18next";

import Pill from "../../../components/Pill";
import { useReadingTexts } from "./useReadingTexts";

const ICONS_BY_DIRECTION = {
  more: "trending-up",
  less: "trending-down",
  steady: "approximately-equal",
};

/**
 * The change of daily usage. `isDetailed` adds "a day" to a percentage, and shows
 * the percentage of a seasonal change too.
 */
export default function TrendPill({ meter, trend, isDetailed }) {
  const { t } = useTranslation();
  const { label, tone } = useReadingTexts(meter).describeTrend(trend);
  const { direction, percentChange, isUnusual, isSeasonal } = trend;

  function getLabel() {
    if (!isDetailed) return isSeasonal ? t("readings.trend.seasonal") : label;
    const hasPercentage = direction !== "steady" && percentChange !== null;
    return hasPercentage ? t("common.perDay", { quantity: label }) : label;
  }

  return (
    <Pill
      label={getLabel()}
      icon={isUnusual ? "alert-outline" : ICONS_BY_DIRECTION[direction]}
      tone={tone}
    />
  );
}
