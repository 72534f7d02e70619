import DecimalJs from "decimal.js";

/** The one `Decimal` configuration: 20 significant digits, half up, no exponent notation. */
export const Decimal = DecimalJs.clone({
  precision: 20,
  rounding: DecimalJs.ROUND_HALF_UP,
  toExpNeg: -40,
  toExpPos: 40,
});

export const ZERO = new Decimal(0);

export function sumDecimals(values) {
  return values.reduce((total, value) => total.plus(value), ZERO);
}
