import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";

import { toLocalDate } from "../../src/domain/dates";
import {
  createAllocatorSeries,
  createDistrictHeatingSeries,
  createTankSeries,
} from "./createHeatingSeries";
import {
  createCounterReadings,
  createSampleMeter,
  createSampleRecords,
  getYearStart,
} from "./createSampleRecords";
import {
  ELECTRICITY_PROFILE,
  SOLAR_PROFILE,
  WATER_PROFILE,
  scaleProfile,
} from "./usageProfiles";

function createDayNightSeries(now) {
  const meter = createSampleMeter(
    {
      id: "day-night",
      name: "House power",
      type: "electricity",
      number: "1ISK0073550921",
      hasNightRegister: true,
      readingDay: 1,
      contractEnd: toLocalDate(endOfMonth(addMonths(now, 2))),
      noticePeriod: { count: 1, unit: "months" },
    },
    now,
  );
  const dayReadings = createCounterReadings(meter, {
    dailyUsageByMonth: ELECTRICITY_PROFILE,
    lastValue: 31_764.2,
    endAt: now,
  });
  const nightReadings = createCounterReadings(meter, {
    dailyUsageByMonth: scaleProfile(ELECTRICITY_PROFILE, 0.55),
    lastValue: 17_209.8,
    endAt: now,
  });
  return {
    meter,
    readings: dayReadings.map((reading, index) => ({
      ...reading,
      nightValue: nightReadings[index].value,
    })),
    tariffs: [
      {
        validFrom: getYearStart(now, 3),
        unitPrice: "0.329",
        nightUnitPrice: "0.214",
        standingChargeYear: "168",
      },
    ],
    advancePayments: [
      { validFrom: getYearStart(now, 3), monthlyAmount: "125" },
    ],
  };
}

function createSolarSeries(now) {
  const meter = createSampleMeter(
    {
      id: "solar",
      name: "Solar export",
      type: "electricity",
      isFeedIn: true,
      readingDay: 1,
    },
    now,
  );
  return {
    meter,
    readings: createCounterReadings(meter, {
      dailyUsageByMonth: scaleProfile(SOLAR_PROFILE, 24),
      lastValue: 19_452.7,
      endAt: now,
    }),
    tariffs: [
      {
        validFrom: getYearStart(now, 3),
        unitPrice: "0.082",
        standingChargeYear: "0",
      },
    ],
    advancePayments: [{ validFrom: getYearStart(now, 3), monthlyAmount: "30" }],
  };
}

function createSewageSeries(now) {
  const meter = createSampleMeter(
    {
      id: "water-sewage",
      name: "Water and sewage",
      type: "water",
      readingDay: 1,
    },
    now,
  );
  return {
    meter,
    readings: createCounterReadings(meter, {
      dailyUsageByMonth: scaleProfile(WATER_PROFILE, 1.7),
      lastValue: 1_386.512,
      endAt: now,
    }),
    tariffs: [
      {
        validFrom: getYearStart(now, 3),
        unitPrice: "1.65",
        sewageUnitPrice: "2.36",
        standingChargeYear: "120.19",
      },
    ],
    advancePayments: [{ validFrom: getYearStart(now, 3), monthlyAmount: "60" }],
  };
}

/** Returns a house with every special kind of meter, shaped like the `upserts` of a commit. */
export function createSampleHouse(now) {
  const series = [
    createTankSeries(now),
    createDayNightSeries(now),
    createSolarSeries(now),
    createSewageSeries(now),
    createDistrictHeatingSeries(now),
    createAllocatorSeries(now),
  ];
  return createSampleRecords(
    { id: "farmhouse", name: "Old farmhouse" },
    series,
    now,
  );
}
