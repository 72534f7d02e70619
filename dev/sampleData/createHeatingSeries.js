import { toLocalDate } from "../../src/domain/dates";
import {
  createCounterReadings,
  createSampleMeter,
  createSampleReading,
  formatCounterValue,
  getYearStart,
  listIntervalUsages,
  listReadingInstants,
} from "./createSampleRecords";
import { HEATING_PROFILE, scaleProfile } from "./usageProfiles";

const REORDER_LEVEL_LITRES = 600;
const DELIVERY_LITRES = 2_000;

export function createTankSeries(now) {
  const meter = createSampleMeter(
    {
      id: "tank",
      name: "Oil tank",
      type: "heatingOil",
      measurementMode: "tankLevel",
      tankCapacity: "3000",
      tankLevelUnit: "l",
      digits: 4,
      readingDay: 1,
    },
    now,
  );
  const instants = listReadingInstants(meter.readingDay, now);
  let level = 2_300;
  const readings = listIntervalUsages(
    instants,
    scaleProfile(HEATING_PROFILE, 12),
  ).map((usage, index) => {
    level -= usage;
    if (level >= REORDER_LEVEL_LITRES)
      return createSampleReading(meter, instants[index], level);

    level += DELIVERY_LITRES;
    const transition = {
      kind: "delivery",
      deliveredAmount: String(DELIVERY_LITRES),
    };
    return {
      ...createSampleReading(meter, instants[index], level),
      transition,
    };
  });
  const lastDelivery = readings.findLast((reading) => reading.transition);
  const tariffs = [
    {
      validFrom: getYearStart(now, 3),
      unitPrice: "1.04",
      standingChargeYear: "0",
    },
    {
      validFrom: toLocalDate(lastDelivery.takenAt),
      unitPrice: "0.968",
      standingChargeYear: "0",
    },
  ];
  return { meter, readings, tariffs };
}

/** It has no price and resets at each turn of the year. */
export function createAllocatorSeries(now) {
  const meter = createSampleMeter(
    {
      id: "allocator",
      name: "Studio radiator",
      type: "heatCostAllocator",
      readingDay: 1,
    },
    now,
  );
  const instants = listReadingInstants(meter.readingDay, now);
  let value = 640;
  const readings = listIntervalUsages(
    instants,
    scaleProfile(HEATING_PROFILE, 5),
  ).map((usage, index) => {
    value += usage;
    const isReset = index > 0 && instants[index].getMonth() === 0;
    if (!isReset) return createSampleReading(meter, instants[index], value);

    const transition = {
      kind: "reset",
      finalValue: formatCounterValue(meter, value),
    };
    value = 2;
    return {
      ...createSampleReading(meter, instants[index], value),
      transition,
    };
  });
  return { meter, readings };
}

export function createDistrictHeatingSeries(now) {
  const meter = createSampleMeter(
    {
      id: "district-heating",
      name: "Workshop heating",
      type: "districtHeating",
      unit: "MWh",
      digits: 4,
      decimals: 3,
      readingDay: 1,
    },
    now,
  );
  return {
    meter,
    readings: createCounterReadings(meter, {
      dailyUsageByMonth: scaleProfile(HEATING_PROFILE, 0.042),
      lastValue: 61.274,
      endAt: now,
    }),
    tariffs: [
      {
        validFrom: getYearStart(now, 3),
        unitPrice: "128.4",
        standingChargeYear: "396",
      },
    ],
    advancePayments: [
      {
        validFrom: getYearStart(now, 3),
        monthlyAmount: "120",
        paymentsPerYear: 11,
      },
    ],
  };
}
