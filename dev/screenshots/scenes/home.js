const TIMESTAMPS = {
  createdAt: "2026-11-19T08:00:00.000Z",
  updatedAt: "2026-11-19T08:00:00.000Z",
};
const property = {
  id: "home",
  name: "Holiday apartment on the Baltic coast, upper floor",
  ...TIMESTAMPS,
};
const meter = {
  id: "new",
  propertyId: "home",
  name: "Hot water in the upstairs guest bathroom",
  type: "water",
  unit: "m3",
  digits: 9,
  decimals: 3,
  anomalyThresholdPct: 50,
  billingStart: "2026-01-01",
  qrToken: "token-new",
  sortIndex: 0,
  ...TIMESTAMPS,
};

function createReading(takenAt, value) {
  return {
    id: takenAt,
    meterId: "new",
    takenAt,
    value,
    source: "manual",
    ...TIMESTAMPS,
  };
}

const readings = [
  createReading("2026-10-12T08:00:00.000Z", "412.07"),
  createReading("2026-11-09T08:00:00.000Z", "416.385"),
];

function createRecords(readingCount) {
  return {
    properties: [property],
    meters: [meter],
    readings: readings.slice(0, readingCount),
  };
}

function createDetailScene(name, meterId, tab, options) {
  return {
    name: `detail-${name}`,
    sample: "household",
    route: ["MeterDetail", { meterId, tab }],
    ...options,
  };
}

async function selectComparison({ press, t }, kind) {
  await press(t("history.compare.kinds.years"));
  await press(t(`history.compare.kinds.${kind}`), "radio");
}

module.exports = [
  { name: "home-household", sample: "household" },
  { name: "home-house", sample: "house", height: 1450 },
  { name: "home-empty", entitlement: "none" },
  { name: "home-landlord", sample: "landlord" },
  { name: "home-no-reading", records: createRecords(0), entitlement: "none" },
  {
    name: "home-two-readings",
    records: createRecords(2),
    entitlement: "expired",
  },
  {
    name: "home-percent-tank",
    records: {
      properties: [property],
      meters: [
        {
          ...meter,
          name: "Oil tank",
          type: "heatingOil",
          unit: "l",
          digits: 4,
          decimals: 0,
          measurementMode: "tankLevel",
          tankCapacity: "3000",
          tankLevelUnit: "percent",
        },
      ],
      readings: [createReading("2026-11-09T08:00:00.000Z", "15")],
    },
  },
  {
    name: "home-search",
    sample: "landlord",
    run: ({ fill, t }) => fill(t("home.search"), "gas"),
  },
  {
    name: "home-search-no-match",
    sample: "landlord",
    run: ({ fill, t }) => fill(t("home.search"), "sauna"),
  },
  createDetailScene("history", "gas", "history", { height: 1050 }),
  createDetailScene("history-earnings", "solar", "history", {
    sample: "house",
    run: ({ press, t }) => press(t("history.earnings"), "radio"),
  }),
  createDetailScene("history-tank", "tank", "history", { sample: "house" }),
  createDetailScene("history-no-tariff", "new", "history", {
    records: createRecords(2),
  }),
  createDetailScene("history-one-reading", "new", "history", {
    records: createRecords(1),
  }),
  createDetailScene("projection", "gas", "projection", {
    height: 1200,
    now: "2026-06-19T17:05:00.000Z",
  }),
  createDetailScene("compare-years", "gas", "compare"),
  createDetailScene("compare-uncovered", "new", "compare", {
    records: createRecords(2),
    async run({ press, t }) {
      await press(t("history.compare.kinds.readingPeriods"));
      await press(t("history.compare.kinds.years"), "radio");
    },
  }),
  createDetailScene("compare-periods", "electricity", "compare", {
    run: (driver) => selectComparison(driver, "readingPeriods"),
  }),
  createDetailScene("compare-period-list", "electricity", "compare", {
    async run(driver) {
      await selectComparison(driver, "readingPeriods");
      await driver.press(driver.t("history.compare.periodB"));
    },
  }),
  createDetailScene("compare-dates", "water", "compare", {
    height: 1000,
    run: (driver) => selectComparison(driver, "dateRanges"),
  }),
  createDetailScene("menu", "gas", "history", {
    run: ({ press, t }) => press(t("detail.menu")),
  }),
  {
    name: "settings",
    sample: "household",
    route: ["Tabs", { screen: "Settings" }],
  },
  {
    name: "settings-currency",
    route: ["Tabs", { screen: "Settings" }],
    run: ({ press }) => press(/EUR|Euro/),
  },
  {
    name: "settings-currency-change",
    sample: "household",
    route: ["Tabs", { screen: "Settings" }],
    async run({ press }) {
      await press("EUR");
      await press("CHF", "radio");
    },
  },
];
