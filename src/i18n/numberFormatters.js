import { CURRENCIES, MINOR_UNIT_DECIMALS } from "../domain/currencies";
import { Decimal } from "../domain/decimal";
import { getI18n, getTranslator } from "./i18n";

const NO_BREAK_SPACE = "\u00A0";
const MINUS_SIGN = "−";
const SEPARATORS = {
  en: { decimalMark: ".", groupMark: "," },
  de: { decimalMark: ",", groupMark: "." },
};

function getUsageDecimals(value) {
  const magnitude = new Decimal(value).abs();
  if (magnitude.lt(1)) return 3;
  if (magnitude.lt(10)) return 2;
  if (magnitude.lt(1000)) return 1;
  return 0;
}

/**
 * Every `value` is a Decimal, a decimal string or a number. `Intl.NumberFormat`
 * is not used, because Hermes converts its argument to a double.
 */
export function createNumberFormatters(language) {
  const t = getTranslator(language);
  const { decimalMark, groupMark } = SEPARATORS[language];
  const unitNames = getI18n(language).getResource(
    language,
    "translation",
    "common.units",
  );

  function formatNumber(
    value,
    { minDecimals = 0, maxDecimals = Math.max(minDecimals, 2) } = {},
  ) {
    const rounded = new Decimal(value).toDecimalPlaces(maxDecimals);
    const decimalCount = Math.max(minDecimals, rounded.decimalPlaces());
    const [integerPart, fractionPart] = rounded
      .abs()
      .toFixed(decimalCount)
      .split(".");
    const sign = rounded.lt(0) ? MINUS_SIGN : "";
    const groupedPart =
      sign + integerPart.replace(/\B(?=(\d{3})+$)/g, groupMark);
    return fractionPart
      ? groupedPart + decimalMark + fractionPart
      : groupedPart;
  }

  /** Shows every decimal place of `value`. */
  function formatExactNumber(value) {
    return formatNumber(value, {
      maxDecimals: new Decimal(value).decimalPlaces(),
    });
  }

  /** Formats the initial text of a form field: no grouping, and "" for an unset value. */
  function formatInputNumber(value) {
    return value == null ? "" : String(value).replace(".", decimalMark);
  }

  /** Rounds to three or four significant digits. */
  function formatUsage(value) {
    return formatNumber(value, { maxDecimals: getUsageDecimals(value) });
  }

  function formatUnit(unit) {
    return unitNames[unit];
  }

  function appendUnit(text, unit) {
    return text + NO_BREAK_SPACE + formatUnit(unit);
  }

  function formatQuantity(value, unit) {
    return appendUnit(formatUsage(value), unit);
  }

  /** Pads to the meter's decimals, and never rounds a stored value. */
  function formatReadingValue(value, meter) {
    return formatNumber(value, {
      minDecimals: Math.max(meter.decimals, new Decimal(value).decimalPlaces()),
    });
  }

  function formatMoney(
    value,
    currency,
    { decimals = MINOR_UNIT_DECIMALS } = {},
  ) {
    const { symbol } = CURRENCIES[currency];
    const amount = formatNumber(value, {
      minDecimals: decimals,
      maxDecimals: decimals,
    });
    if (language === "de") return amount + NO_BREAK_SPACE + symbol;

    const prefix = /[€$£]$/.test(symbol) ? symbol : symbol + NO_BREAK_SPACE;
    return amount.startsWith(MINUS_SIGN)
      ? MINUS_SIGN + prefix + amount.slice(1)
      : prefix + amount;
  }

  /** Rounds to whole currency units, for estimates. */
  function formatWholeMoney(value, currency) {
    return formatMoney(value, currency, { decimals: 0 });
  }

  function formatUnitPrice(value, currency, unit) {
    const decimals = Math.max(
      MINOR_UNIT_DECIMALS,
      new Decimal(value).decimalPlaces(),
    );
    return `${formatMoney(value, currency, { decimals })}/${t(`common.singleUnits.${unit}`)}`;
  }

  /** `value` is in percent: 6 gives "6%". */
  function formatPercent(value, { maxDecimals = 0 } = {}) {
    return t("common.percent", { value: formatNumber(value, { maxDecimals }) });
  }

  return {
    decimalMark,
    appendUnit,
    formatExactNumber,
    formatInputNumber,
    formatMoney,
    formatNumber,
    formatPercent,
    formatQuantity,
    formatReadingValue,
    formatUnit,
    formatUnitPrice,
    formatUsage,
    formatWholeMoney,
  };
}
