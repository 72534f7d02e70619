import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Divider from "../../../components/Divider";
import Figure from "../../../components/Figure";
import ValueRow from "../../../components/ValueRow";
import { getChangeDirection } from "../../domain/readings/trend";
import { useFormatters } from "../../hooks/useFormatters";
import { useReadingTexts } from "../readings/useReadingTexts";
import ComparisonSide from "./ComparisonSide";

function getBarRatio(value, otherValue) {
  if (!value || value.isZero()) return 0;
  return otherValue?.greaterThan(value)
    ? value.toNumber() / otherValue.toNumber()
    : 1;
}

/** `isDaily` leads with usage per day, for ranges that can differ in length. */
export default function ComparisonResult({ meter, comparison, isDaily }) {
  const { t } = useTranslation();
  const { formatPercent, formatQuantity } = useFormatters();
  const { describeTrend } = useReadingTexts(meter);
  const { current, previous, difference, percentChange, dailyPercentChange } =
    comparison;
  const currentValue = isDaily ? current.dailyUsage : current.usage;
  const previousValue = isDaily ? previous.dailyUsage : previous.usage;

  function renderHeadline() {
    if (!difference)
      return (
        <AppText color="secondaryText">
          {t("history.compare.notComparable")}
        </AppText>
      );

    const direction = getChangeDirection(currentValue, previousValue);
    const { label, tone } = describeTrend({
      direction,
      percentChange: isDaily ? dailyPercentChange : percentChange,
    });
    return (
      <Figure
        value={label}
        suffix={
          isDaily && direction !== "steady" && t("history.compare.perDay")
        }
        color={tone}
      />
    );
  }

  function renderDifference() {
    const sign = difference.greaterThan(0) ? "+" : "";
    return (
      <ValueRow
        label={t("history.compare.difference")}
        value={sign + formatQuantity(difference, meter.unit)}
        detail={
          percentChange &&
          sign + formatPercent(percentChange, { maxDecimals: 1 })
        }
        isStrong
      />
    );
  }

  return (
    <>
      {renderHeadline()}
      <ComparisonSide
        meter={meter}
        side={current}
        ratio={getBarRatio(currentValue, previousValue)}
        color={`${meter.type}Bar`}
      />
      <ComparisonSide
        meter={meter}
        side={previous}
        ratio={getBarRatio(previousValue, currentValue)}
        color="inputBorder"
      />
      {difference && <Divider />}
      {difference && renderDifference()}
    </>
  );
}
