const TIMESTAMP = "2026-01-01T00:00:00.000Z";
const KEYPAD_HEIGHT = 216;

const WIDE_METER = {
  id: "wide",
  propertyId: "garden-flat",
  name: "Workshop and garden house",
  type: "water",
  unit: "m3",
  digits: 9,
  decimals: 3,
  anomalyThresholdPct: 50,
  billingStart: "2026-01-01",
  qrToken: "token-wide",
  sortIndex: 9,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};

const MERGED_READINGS = [
  { value: "510" },
  { value: "516.2", note: "Filled the paddling pool twice" },
  {
    value: "14.5",
    transition: {
      kind: "replacement",
      oldFinalValue: "519",
      newInitialValue: "0",
    },
  },
  { value: "12.75" },
].map((fields, index) => ({
  id: `merged-${index}`,
  meterId: "wide",
  takenAt: new Date(Date.UTC(2026, 7 + index, 1, 9)).toISOString(),
  source: "manual",
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...fields,
}));

function createFormScene(name, meterId, run, sample = "household") {
  return {
    name: `readings-${name}`,
    sample,
    records: { meters: [WIDE_METER] },
    route: ["AddReading", { meterId }],
    run,
  };
}

async function saveValue(
  { t, fill, press },
  text,
  labelKey = "readings.form.value",
) {
  await fill(t(labelKey), text);
  await press(t("readings.form.save"));
}

async function saveIncrease(driver, meterId, increase, labelKey) {
  const { value } = await getLatestReading(driver, meterId);
  await saveValue(
    driver,
    String(Math.round(Number(value) + increase)),
    labelKey,
  );
}

function getLatestReading({ evaluate }, meterId) {
  return evaluate(
    ({ store }, id) => store.getState().readings[id].at(-1),
    meterId,
  );
}

async function fillRegisters(driver) {
  const { value, nightValue } = await getLatestReading(driver, "day-night");
  await driver.fill(
    driver.t("readings.registers.main"),
    String(Math.round(Number(value) + 140)),
  );
  await driver.fill(
    driver.t("readings.registers.night"),
    String(Math.round(Number(nightValue) + 70)),
  );
}

/** Leaves the part of the screen that the decimal keypad does not cover. */
async function simulateKeypad({ page }) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - KEYPAD_HEIGHT });
}

async function typeWithKeypad(driver) {
  await simulateKeypad(driver);
  await driver.fill(driver.t("readings.form.value"), "48213.6");
}

const listScene = {
  sample: "household",
  records: { meters: [WIDE_METER], readings: MERGED_READINGS },
  route: ["MeterDetail", { meterId: "wide", tab: "readings" }],
};
const readAllScene = {
  sample: "household",
  route: ["ReadAll", { propertyId: "garden-flat" }],
};

module.exports = [
  createFormScene("add-empty", "gas"),
  createFormScene("add-typed", "electricity", ({ t, fill }) =>
    fill(t("readings.form.value"), "48213.6"),
  ),
  createFormScene("keypad-add", "electricity", typeWithKeypad),
  createFormScene("keypad-registers", "day-night", simulateKeypad, "house"),
  { name: "readings-keypad-all", ...readAllScene, run: typeWithKeypad },
  createFormScene("add-wide", "wide", ({ t, fill }) =>
    fill(t("readings.form.value"), "123456789.125"),
  ),
  createFormScene("add-invalid", "electricity", ({ t, fill }) =>
    fill(t("readings.form.value"), "48.213"),
  ),
  createFormScene("add-registers", "day-night", fillRegisters, "house"),
  createFormScene("add-unknown", "unknown"),
  createFormScene("prompt-lower", "electricity", (driver) =>
    saveValue(driver, "12"),
  ),
  createFormScene("prompt-shift", "electricity", (driver) =>
    saveValue(driver, "482136"),
  ),
  createFormScene("add-replacement", "electricity", async (driver) => {
    await saveValue(driver, "12");
    await driver.press(driver.t("readings.transitions.replacement"));
  }),
  createFormScene(
    "add-delivery",
    "tank",
    ({ t, press }) => press(t("readings.form.addTransition.delivery")),
    "house",
  ),
  createFormScene("result-usage", "electricity", (driver) =>
    saveValue(driver, "48213.6"),
  ),
  createFormScene("result-first", "wide", (driver) =>
    saveValue(driver, "522.94"),
  ),
  createFormScene("result-unusual", "gas", (driver) =>
    saveIncrease(driver, "gas", 420),
  ),
  createFormScene(
    "result-feed-in",
    "solar",
    (driver) => saveIncrease(driver, "solar", 190),
    "house",
  ),
  createFormScene(
    "result-registers",
    "day-night",
    async (driver) => {
      await fillRegisters(driver);
      await driver.press(driver.t("readings.form.save"));
    },
    "house",
  ),
  {
    name: "readings-replace",
    sample: "household",
    route: ["ReplaceMeter", { meterId: "gas" }],
  },
  { name: "readings-list", ...listScene },
  {
    name: "readings-list-registers",
    sample: "house",
    route: ["MeterDetail", { meterId: "day-night", tab: "readings" }],
  },
  {
    name: "readings-list-tank",
    sample: "house",
    route: ["MeterDetail", { meterId: "tank", tab: "readings" }],
  },
  {
    name: "readings-list-empty",
    ...listScene,
    records: { meters: [WIDE_METER] },
  },
  {
    name: "readings-list-review",
    ...listScene,
    run: ({ t, press }) => press(t("readings.list.reviewCount", { count: 1 })),
  },
  { name: "readings-all-step", ...readAllScene },
  {
    name: "readings-all-summary",
    ...readAllScene,
    async run({ t, fill, press, page }) {
      await fill(t("readings.form.value"), "48213.6");
      await press(t("readings.readAll.saveAndNext"));
      await page
        .getByText(t("readings.readAll.progress", { number: 2, total: 3 }))
        .waitFor();
      await press(t("readings.readAll.skip"));
      await fill(t("readings.form.value"), "534.2");
      await press(t("readings.readAll.saveAndFinish"));
    },
  },
];
