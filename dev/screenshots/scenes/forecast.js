const TIMESTAMPS = {
  createdAt: "2026-01-01T00:00:00.000Z",
  updatedAt: "2026-01-01T00:00:00.000Z",
};
const METER = {
  id: "new-meter",
  propertyId: "flat",
  name: "Electricity",
  type: "electricity",
  unit: "kWh",
  digits: 6,
  decimals: 0,
  anomalyThresholdPct: 50,
  billingStart: "2026-01-01",
  qrToken: "token-new-meter",
  sortIndex: 0,
  ...TIMESTAMPS,
};
const RECENT_VALUES = { "2026-10-19": "5000", "2026-11-18": "5300" };
const SPRING_VALUES = { "2026-01-01": "0", "2026-04-11": "1000" };

/** Returns one meter with a reading for each of `valuesByDate`, and prices only with `validFrom`. */
function createRecords(valuesByDate, { validFrom, ...meterFields } = {}) {
  const shared = { meterId: METER.id, ...TIMESTAMPS };
  const prices = validFrom && {
    tariffs: [
      {
        id: "tariff",
        validFrom,
        unitPrice: "0.3",
        standingChargeYear: "120",
        currency: "EUR",
        ...shared,
      },
    ],
    advancePayments: [
      { id: "advance", validFrom, monthlyAmount: "90", ...shared },
    ],
  };
  return {
    properties: [{ id: "flat", name: "Home", ...TIMESTAMPS }],
    meters: [{ ...METER, ...meterFields }],
    readings: Object.entries(valuesByDate).map(([date, value]) => ({
      id: date,
      takenAt: new Date(date).toISOString(),
      value,
      source: "manual",
      ...shared,
    })),
    ...prices,
  };
}

function createRadarRoute(meterId) {
  return ["BillingRadar", { meterId }];
}

function createTariffCheckRoute(meterId) {
  return ["TariffCheck", { meterId }];
}

function expandExplanation({ press, t }) {
  return press(t("forecast.explanation.title"));
}

async function compareOffer({ fill, press, t }) {
  await fill(t("tariffs.unitPrice.label"), "33");
  await fill(t("tariffs.standingCharge.label"), "168");
  await fill(t("forecast.check.bonus"), "150");
  await press(t("forecast.check.compare"));
}

const BILLS_ROUTE = ["Tabs", { screen: "Bills" }];

module.exports = [
  {
    name: "radar-to-pay",
    sample: "household",
    route: createRadarRoute("electricity"),
  },
  { name: "radar-credit", sample: "household", route: createRadarRoute("gas") },
  {
    name: "radar-explained-day-night",
    sample: "house",
    route: createRadarRoute("day-night"),
    height: 2600,
    run: expandExplanation,
  },
  {
    name: "radar-explained-gas",
    sample: "household",
    route: createRadarRoute("gas"),
    height: 2800,
    run: expandExplanation,
  },
  {
    name: "radar-explained-solar",
    sample: "house",
    route: createRadarRoute("solar"),
    height: 2200,
    run: expandExplanation,
  },
  { name: "radar-tank", sample: "house", route: createRadarRoute("tank") },
  {
    name: "radar-allocator",
    sample: "house",
    route: createRadarRoute("allocator"),
  },
  {
    name: "radar-locked",
    sample: "household",
    entitlement: "none",
    route: createRadarRoute("gas"),
  },
  {
    name: "radar-one-reading",
    records: createRecords({ "2026-11-18": "5300" }),
    route: createRadarRoute(METER.id),
  },
  {
    name: "radar-new-solar",
    records: createRecords(RECENT_VALUES, { isFeedIn: true }),
    route: createRadarRoute(METER.id),
  },
  {
    name: "radar-no-tariff",
    records: createRecords(RECENT_VALUES),
    route: createRadarRoute(METER.id),
  },
  {
    name: "radar-too-early",
    records: createRecords(RECENT_VALUES, { validFrom: "2026-10-01" }),
    route: createRadarRoute(METER.id),
    height: 1300,
  },
  {
    name: "radar-stale-reading",
    records: createRecords(SPRING_VALUES, { validFrom: "2026-01-01" }),
    route: createRadarRoute(METER.id),
  },
  ...["history", "projection", "compare"].map((tab) => ({
    name: `new-user-${tab}`,
    records: createRecords(
      { "2026-10-01": "4880", ...RECENT_VALUES },
      { validFrom: "2026-01-01", billingStart: "2026-03-15" },
    ),
    route: ["MeterDetail", { meterId: METER.id, tab }],
    height: 1500,
  })),
  { name: "bills-household", sample: "household", route: BILLS_ROUTE },
  { name: "bills-house", sample: "house", route: BILLS_ROUTE, height: 1300 },
  {
    name: "bills-locked",
    sample: "household",
    entitlement: "none",
    route: BILLS_ROUTE,
  },
  {
    name: "bills-one-reading",
    records: createRecords({ "2026-11-18": "5300" }),
    route: BILLS_ROUTE,
  },
  { name: "bills-empty", route: BILLS_ROUTE },
  {
    name: "tariff-check-form",
    sample: "household",
    route: createTariffCheckRoute("electricity"),
    height: 1100,
  },
  {
    name: "tariff-check-result",
    sample: "household",
    route: createTariffCheckRoute("electricity"),
    run: compareOffer,
  },
  {
    name: "tariff-check-explained",
    sample: "household",
    route: createTariffCheckRoute("gas"),
    height: 2800,
    async run(driver) {
      await compareOffer(driver);
      await driver.page
        .getByRole("button", { expanded: false })
        .first()
        .click();
      await expandExplanation(driver);
    },
  },
  {
    name: "tariff-check-no-tariff",
    records: createRecords(RECENT_VALUES),
    route: createTariffCheckRoute(METER.id),
    run: compareOffer,
  },
  {
    name: "tariff-check-locked",
    sample: "household",
    entitlement: "none",
    route: createTariffCheckRoute("gas"),
  },
];
