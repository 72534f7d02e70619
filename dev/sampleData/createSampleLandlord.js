import { addMinutes } from "date-fns/addMinutes";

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
  scaleProfile,
} from "./usageProfiles";

const ADDRESSES = [
  "Lindenallee 12",
  "Am Mühlbach 3",
  "Hafenstraße 48",
  "Birkenweg 7",
];
const FLOORS = ["ground floor", "first floor", "second floor", "attic"];

const METER_TEMPLATES = [
  {
    type: "electricity",
    name: "Electricity",
    profile: ELECTRICITY_PROFILE,
    lastValue: 26_418.3,
    unitPrice: "0.312",
    monthlyAmount: "90",
  },
  {
    type: "gas",
    name: "Gas",
    profile: GAS_PROFILE,
    lastValue: 9_127.604,
    unitPrice: "0.101",
    monthlyAmount: "110",
  },
  {
    type: "water",
    name: "Water",
    profile: WATER_PROFILE,
    lastValue: 684.217,
    unitPrice: "3.85",
    monthlyAmount: "36",
  },
];

function createFlatRecords(name, flatNumber, now) {
  // Spreads the flats between 60% and 140% of the profiles, in no visible order.
  const usageFactor = 0.6 + ((flatNumber * 7) % 17) / 20;
  const series = METER_TEMPLATES.map((template, index) => {
    const meter = createSampleMeter(
      {
        id: `flat-${flatNumber}-${template.type}`,
        name: template.name,
        type: template.type,
        number: String(40_210_000 + flatNumber * 1_373 + index * 211),
        readingDay: 1,
      },
      now,
    );
    const validFrom = getYearStart(now, 3);
    return {
      meter,
      readings: createCounterReadings(meter, {
        dailyUsageByMonth: scaleProfile(template.profile, usageFactor),
        lastValue: template.lastValue * usageFactor,
        endAt: now,
      }),
      tariffs: [
        { validFrom, unitPrice: template.unitPrice, standingChargeYear: "120" },
      ],
      advancePayments: [{ validFrom, monthlyAmount: template.monthlyAmount }],
    };
  });
  // Properties are listed by `createdAt`, so each flat needs its own.
  return createSampleRecords(
    { id: `flat-${flatNumber}`, name },
    series,
    addMinutes(now, flatNumber),
  );
}

/** Returns 16 flats with three meters each, shaped like the `upserts` of a commit. */
export function createSampleLandlord(now) {
  const flats = ADDRESSES.flatMap((address) =>
    FLOORS.map((floor) => `${address}, ${floor}`),
  ).map((name, index) => createFlatRecords(name, index + 1, now));
  return {
    properties: flats.flatMap((flat) => flat.properties),
    meters: flats.flatMap((flat) => flat.meters),
    readings: flats.flatMap((flat) => flat.readings),
    tariffs: flats.flatMap((flat) => flat.tariffs),
    advancePayments: flats.flatMap((flat) => flat.advancePayments),
    reminders: flats[0].reminders,
  };
}
