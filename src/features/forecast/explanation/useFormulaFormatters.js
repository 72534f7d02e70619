import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Decimal } from "../../../domain/decimal";
import { useFormatters } from "../../../hooks/useFormatters";
import { selectNow } from "../../../redux/appSlice";
import { getMoneyContext } from "../../tariffs/usePriceFormatters";

const SIGNIFICANT_DIGITS = 6;

/** Keeps enough digits to repeat a calculation, and every digit of the integer part. */
function roundOperand(value) {
  const integerDigitCount = value.truncated().precision(true);
  return value.toSignificantDigits(
    Math.max(SIGNIFICANT_DIGITS, integerDigitCount),
  );
}

/** Returns the app's formatters, extended with those for the operands of a formula. */
export function useFormulaFormatters(meter) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useSelector(selectNow);

  function translateKey(key, values) {
    return t(`forecast.explanation.${key}`, {
      context: getMoneyContext(meter),
      ...values,
    });
  }

  function formatOperand(value) {
    return formatters.formatExactNumber(roundOperand(new Decimal(value)));
  }

  return {
    ...formatters,
    translateKey,
    formatOperand,
    formatPreciseQuantity: (value, unit = meter.unit) =>
      formatters.appendUnit(formatOperand(value), unit),
    formatPrecisePrice: (price, currency, unit) =>
      formatters.formatUnitPrice(roundOperand(price), currency, unit),
    formatShare: (share) =>
      t("common.percent", { value: formatOperand(share.times(100)) }),
    formatDays: (dayCount) =>
      translateKey("days", {
        count: Number(dayCount),
        value: formatOperand(dayCount),
      }),
    formatTimeRange: ({ startMs, endMs }) =>
      formatters.formatDateRange(startMs, endMs - 1, now),
  };
}
