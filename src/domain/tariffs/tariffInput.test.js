import * as fc from "fast-check";

import { buildMeter, buildTariff } from "../../../testing/builders";
import { CURRENCY_CODES } from "../currencies";
import { Decimal } from "../decimal";
import {
  createEmptyTariffInput,
  formatTariffInput,
  parseTariffInput,
} from "./tariffInput";

function parseInput(values, meter = buildMeter()) {
  return parseTariffInput(
    { ...createEmptyTariffInput(meter, "EUR"), ...values },
    meter,
    "de",
  );
}

test("converts cents to whole currency units without rounding", () => {
  expect(
    parseInput({ priceScale: "minor", unitPrice: "31,2494" }).unitPrice,
  ).toBe("0.312494");
});

test.each([
  ["60,1", "day", "minor", "219.365"],
  ["0,5", "day", "major", "182.5"],
  ["11,9", "month", "minor", "142.8"],
  ["120,19", "year", "minor", "120.19"],
  ["", "month", "minor", "0"],
])(
  "a standing charge of %j per %s with %s prices is %s a year",
  (standingCharge, chargePeriod, priceScale, expected) => {
    expect(
      parseInput({ standingCharge, chargePeriod, priceScale })
        .standingChargeYear,
    ).toBe(expected);
  },
);

test("omits a blank sewage price", () => {
  expect(
    parseInput(
      { unitPrice: "1,65" },
      buildMeter({ type: "water", unit: "m3" }),
    ),
  ).not.toHaveProperty("sewageUnitPrice");
});

test("ignores a night price on a meter with one register", () => {
  expect(
    parseInput({ unitPrice: "30", nightUnitPrice: "14" }),
  ).not.toHaveProperty("nightUnitPrice");
});

test.each([
  ["142.8", "EUR", { standingCharge: "11.9", chargePeriod: "month" }],
  ["219.365", "GBP", { standingCharge: "60.1", chargePeriod: "day" }],
  ["120.19", "EUR", { standingCharge: "120.19", chargePeriod: "year" }],
])(
  "shows a yearly charge of %s %s as %j",
  (standingChargeYear, currency, expected) => {
    expect(
      formatTariffInput(
        buildTariff({ standingChargeYear, currency }),
        buildMeter(),
        String,
      ),
    ).toMatchObject(expected);
  },
);

test("saving an unedited form changes no price", () => {
  const meter = buildMeter({ hasNightRegister: true });
  const amount = fc
    .nat()
    .map((integer) => Decimal.div(integer, 100_000).toString());
  const tariffs = fc.record({
    unitPrice: amount,
    nightUnitPrice: amount,
    standingChargeYear: amount,
    currency: fc.constantFrom(...CURRENCY_CODES),
  });

  fc.assert(
    fc.property(tariffs, (tariff) => {
      expect(
        parseTariffInput(formatTariffInput(tariff, meter, String), meter, "en"),
      ).toEqual(tariff);
    }),
    { seed: 1 },
  );
});
