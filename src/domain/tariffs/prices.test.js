import { getDefaultPriceScale, suggestPriceScale } from "./prices";

test.each([
  ["kWh", "EUR", "minor"],
  ["m3", "EUR", "major"],
  ["kWh", "HUF", "major"],
])(
  "a price per %s in %s defaults to %s units",
  (pricedUnit, currency, expected) => {
    expect(getDefaultPriceScale(pricedUnit, currency)).toBe(expected);
  },
);

test.each([
  ["0.3", "minor", "EUR", "major"],
  ["30", "major", "EUR", "minor"],
  ["30", "minor", "EUR", null],
  ["0.3", "major", "EUR", null],
  ["0", "minor", "EUR", null],
  ["36", "major", "HUF", null],
])(
  "for %s %s units of %s per kWh the suggested scale is %s",
  (price, priceScale, currency, expected) => {
    expect(
      suggestPriceScale(price, { priceScale, pricedUnit: "kWh", currency }),
    ).toBe(expected);
  },
);

test.each([
  ["98.5", "EUR", "minor"],
  ["0.985", "EUR", null],
  ["19", "SEK", null],
])(
  "for %s %s per litre the suggested scale is %s",
  (price, currency, expected) => {
    expect(
      suggestPriceScale(price, {
        priceScale: "major",
        pricedUnit: "l",
        currency,
      }),
    ).toBe(expected);
  },
);
