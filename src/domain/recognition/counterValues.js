import { Decimal } from "../decimal";

// A counter can show more decimals than the meter is set up to record.
const MAX_DISPLAYED_DECIMALS = 4;
const NUMBER_PATTERN = /^(\d+)(?:[.,](\d*))?$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*(?!\d)/;

function removeThousandsSeparators(text, meter) {
  const isDecimalMark = meter.decimals === 3 && NUMBER_PATTERN.test(text);
  if (isDecimalMark) return text;
  return text.replace(THOUSANDS_PATTERN, (groups) => groups.replace(/\D/g, ""));
}

function listIntegerLengths(digitCount, meter) {
  const extraDigitCount = digitCount - meter.digits;
  const fillsCounter =
    extraDigitCount >= 0 && extraDigitCount <= MAX_DISPLAYED_DECIMALS;
  const lengths = [digitCount, digitCount - meter.decimals].filter(
    (length) => length > 0,
  );
  return fillsCounter ? [meter.digits, ...lengths] : lengths;
}

function parseValues(text, meter) {
  const [, integerPart, fractionPart] = NUMBER_PATTERN.exec(text) ?? [];
  if (!integerPart) return [];
  if (fractionPart) return [`${integerPart}.${fractionPart}`];

  return listIntegerLengths(integerPart.length, meter).map(
    (length) => `${integerPart.slice(0, length)}.${integerPart.slice(length)}`,
  );
}

/**
 * Returns the values that the digits in `text` can mean on `meter`, likeliest
 * first. There can be several, because a drum counter marks its decimals by
 * colour, which text recognition does not report.
 */
export function listCounterValues(text, meter) {
  return [...new Set([removeThousandsSeparators(text, meter), text])]
    .flatMap((variant) => parseValues(variant, meter))
    .map((value) =>
      new Decimal(value).toDecimalPlaces(meter.decimals, Decimal.ROUND_DOWN),
    )
    .filter((value) => value.lessThan(10 ** meter.digits));
}
