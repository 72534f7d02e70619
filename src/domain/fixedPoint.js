import { Decimal } from "./decimal";

// A fixed-point number is a BigInt count of 10^-12 units. Its sums are exact,
// and its arithmetic is several times faster than Decimal's without a JIT compiler.
const DECIMAL_COUNT = 12;

/** `value` is a Decimal or a decimal string without an exponent. Further decimals are truncated. */
export function toFixedPoint(value) {
  const text = value.toString();
  const pointIndex = text.indexOf(".");
  const integerDigits = pointIndex < 0 ? text : text.slice(0, pointIndex);
  const fractionDigits = pointIndex < 0 ? "" : text.slice(pointIndex + 1);
  return BigInt(
    integerDigits +
      fractionDigits.padEnd(DECIMAL_COUNT, "0").slice(0, DECIMAL_COUNT),
  );
}

export function fromFixedPoint(fixedPoint) {
  return new Decimal(`${fixedPoint}e-${DECIMAL_COUNT}`);
}
