import { subDays } from "date-fns/subDays";

import { READING_DAY_RANGE } from "../../src/domain/meters/limits";
import {
  createCounterReadings,
  createSampleMeter,
  createSampleRecords,
  getYearStart,
} from "./createSampleRecords";
import {
  ELECTRICITY_PROFILE,
  GAS_PROFILE,
  WATER_PROFILE,
} from "./usageProfiles";

/** Its advance is too low, so the balance is an amount to pay. */
function createElectricitySeries(now) {
  const meter = createSampleMeter(
    {
      id: "electricity",
      name: "Electricity",
      type: "electricity",
      number: "1EMH0047112358",
      readingDay: 1,
    },
    now,
  );
  return {
    meter,
    readings: createCounterReadings(meter, {
      dailyUsageByMonth: ELECTRICITY_PROFILE,
      lastValue: 48_080.4,
      endAt: now,
    }),
    tariffs: [
      {
        validFrom: getYearStart(now, 3),
        unitPrice: "0.2845",
        standingChargeYear: "132",
      },
      {
        validFrom: getYearStart(now, 0),
        unitPrice: "0.312",
        standingChargeYear: "142.8",
      },
    ],
    advancePayments: [
      { validFrom: getYearStart(now, 3), monthlyAmount: "78" },
      { validFrom: getYearStart(now, 0), monthlyAmount: "80" },
    ],
  };
}

/** Its reading was due about four days ago, and its balance is a credit. */
function createGasSeries(now) {
  const readingDay = Math.min(subDays(now, 4).getDate(), READING_DAY_RANGE.max);
  const meter = createSampleMeter(
    {
      id: "gas",
      name: "Gas",
      type: "gas",
      number: "7GMT0008204417",
      previousGasFactors: [
        {
          validUntil: getYearStart(now, 1),
          calorificValue: "11.316",
          correctionFactor: "0.9524",
          calorificUnit: "kWh",
        },
      ],
      readingDay,
    },
    now,
  );
  return {
    meter,
    readings: createCounterReadings(meter, {
      dailyUsageByMonth: GAS_PROFILE,
      lastValue: 7_412.385,
      endAt: subDays(now, 14),
    }),
    tariffs: [
      {
        validFrom: getYearStart(now, 3),
        unitPrice: "0.101",
        standingChargeYear: "156",
      },
    ],
    advancePayments: [
      { validFrom: getYearStart(now, 3), monthlyAmount: "120" },
    ],
  };
}

function createWaterSeries(now) {
  const meter = createSampleMeter(
    {
      id: "water",
      name: "Water",
      type: "water",
      number: "21-604713",
      readingDay: 1,
    },
    now,
  );
  return {
    meter,
    readings: createCounterReadings(meter, {
      dailyUsageByMonth: WATER_PROFILE,
      lastValue: 522.94,
      endAt: now,
    }),
    tariffs: [
      {
        validFrom: getYearStart(now, 3),
        unitPrice: "3.85",
        standingChargeYear: "84",
      },
    ],
    advancePayments: [{ validFrom: getYearStart(now, 3), monthlyAmount: "33" }],
  };
}

/** Returns a flat with electricity, gas and water, shaped like the `upserts` of a commit. */
export function createSampleHousehold(now) {
  const series = [
    createElectricitySeries(now),
    createGasSeries(now),
    createWaterSeries(now),
  ];
  return createSampleRecords(
    { id: "garden-flat", name: "Garden flat" },
    series,
    now,
  );
}
