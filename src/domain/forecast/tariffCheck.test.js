import { buildMeter, buildTariff } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { createUsageModel } from "../usage/usageModel";
import {
  createEmptyOfferInput,
  createTariffCheckBasis,
  evaluateOffer,
  supportsTariffCheck,
} from "./tariffCheck";

const OFFER = {
  unitPrice: "0.28",
  standingChargeYear: "150",
  bonus: "100",
  currency: "EUR",
};

/** The readings cover 73 days, a fifth of the year. */
function createBasis(meterFields, latestReading, tariffs = []) {
  const readings = buildReadingSeries({
    "2025-01-01": { value: "0", nightValue: "0" },
    "2025-03-15": latestReading,
  });
  return createTariffCheckBasis(
    createUsageModel(buildMeter(meterFields), readings),
    tariffs.map(buildTariff),
    new Date("2025-04-20"),
  );
}

test("subtracts the bonus in the first year only", () => {
  const { firstYear, laterYears } = evaluateOffer(
    createBasis({}, "730"),
    OFFER,
  );

  expect([firstYear.cost, laterYears.cost].map(String)).toEqual([
    "1072",
    "1172",
  ]);
});

test("gives the saving against the current tariff", () => {
  const basis = createBasis({}, "730", [
    { unitPrice: "0.3", standingChargeYear: "120" },
  ]);

  const { firstYear, laterYears } = evaluateOffer(basis, OFFER);

  expect([firstYear.saving, laterYears.saving].map(String)).toEqual([
    "143",
    "43",
  ]);
});

test("takes the saving from costs in whole currency units", () => {
  const basis = createBasis({}, "730", [
    { unitPrice: "0.3", standingChargeYear: "120.4" },
  ]);

  const { laterYears } = evaluateOffer(basis, {
    ...OFFER,
    standingChargeYear: "149.6",
  });

  expect(laterYears.saving.toString()).toBe("43");
});

test("applies today's tariff to the whole year", () => {
  const { current } = createBasis({}, "730", [
    { validFrom: "2025-01-01", unitPrice: "0.2" },
    { validFrom: "2025-04-01", unitPrice: "0.4", standingChargeYear: "120" },
    { validFrom: "2025-07-01", unitPrice: "0.9" },
  ]);

  expect(current.total.toString()).toBe("1580");
});

test("prices a gas offer per kWh", () => {
  const basis = createBasis(
    {
      type: "gas",
      unit: "m3",
      calorificValue: "11.2",
      correctionFactor: "0.95",
    },
    "200",
  );

  expect(
    evaluateOffer(basis, {
      ...OFFER,
      unitPrice: "0.1",
    }).laterYears.cost.toString(),
  ).toBe("1214");
});

test("prices an offer's day and night usage separately", () => {
  const basis = createBasis(
    { hasNightRegister: true },
    { value: "400", nightValue: "200" },
  );
  const offer = {
    ...OFFER,
    unitPrice: "0.3",
    nightUnitPrice: "0.14",
    standingChargeYear: "120",
  };

  expect(evaluateOffer(basis, offer).laterYears.cost.toString()).toBe("860");
});

test("has no basis for a gas volume without factors", () => {
  expect(createBasis({ type: "gas", unit: "m3" }, "200")).toBeNull();
});

test.each([
  [{ type: "electricity" }, true],
  [{ type: "gas" }, true],
  [{ type: "water" }, false],
  [{ type: "electricity", isFeedIn: true }, false],
])("supportsTariffCheck of %j is %s", (meterFields, expected) => {
  expect(supportsTariffCheck(buildMeter(meterFields))).toBe(expected);
});

test.each([
  ["EUR", "year"],
  ["GBP", "day"],
])("asks for the standing charge in %s per %s", (currency, expected) => {
  expect(createEmptyOfferInput(buildMeter(), currency).chargePeriod).toBe(
    expected,
  );
});
