const NEW_USER = { settings: { isOnboarded: false } };

function chooseType({ press, t }, type) {
  return press(t(`common.meterTypes.${type}`), "radio");
}

function moveMetersToBin({ store }) {
  const { meters } = store.getState();
  const binnedMeters = [
    { ...meters.gas, deletedAt: "2026-11-17T10:00:00.000Z" },
    { ...meters.water, deletedAt: "2026-10-23T10:00:00.000Z" },
  ];
  store.dispatch({
    type: "records/changed",
    payload: {
      upserts: { meters: binnedMeters },
      removals: {},
      origin: "remote",
    },
  });
}

async function emptyBinAfter({ evaluate, press, t }, prepareServices) {
  await evaluate(moveMetersToBin);
  await press(t("bin.purgeAll"));
  await evaluate(prepareServices);
  await press(t("bin.purgeConfirm"));
}

module.exports = [
  { name: "onboarding-welcome", ...NEW_USER },
  {
    name: "onboarding-preferences",
    ...NEW_USER,
    route: ["OnboardingPreferences"],
  },
  {
    name: "onboarding-currency",
    ...NEW_USER,
    route: ["OnboardingPreferences"],
    run: ({ press, t }) => press(t("onboarding.currency")),
  },
  { name: "onboarding-meter", ...NEW_USER, route: ["OnboardingMeter"] },
  {
    name: "meter-editor-prices",
    sample: "household",
    route: ["MeterEditor"],
    height: 1700,
    async run(driver) {
      await chooseType(driver, "water");
      await driver.press(driver.t("meters.prices.title"));
    },
  },
  {
    name: "meter-editor-options",
    sample: "household",
    route: ["MeterEditor"],
    height: 2500,
    run: ({ press, t }) => press(t("common.moreOptions")),
  },
  {
    name: "meter-editor-tank-errors",
    sample: "household",
    route: ["MeterEditor"],
    async run(driver) {
      await chooseType(driver, "heatingOil");
      await driver.press(driver.t("meters.save"));
    },
  },
  {
    name: "meter-editor-gas-change",
    sample: "household",
    route: ["MeterEditor", { meterId: "gas" }],
    height: 1900,
    run: ({ fill, t }) => fill(t("meters.calorificValue.label"), "10"),
  },
  {
    name: "meter-editor-gas-periods",
    sample: "household",
    route: ["MeterEditor", { meterId: "gas" }],
    async run({ page, press, t }) {
      await press(t("meters.previousGasFactors.title"));
      await page
        .getByText(t("meters.previousGasFactors.remove"))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: "meter-editor-contract",
    sample: "house",
    route: ["MeterEditor", { meterId: "day-night" }],
    beforeStart: ({ services }) =>
      services.notifier.setPermission("undetermined"),
    run: ({ page, t }) =>
      page
        .getByText(t("meters.notice.permissionMissing"))
        .scrollIntoViewIfNeeded(),
  },
  {
    name: "meter-editor-missing",
    route: ["MeterEditor", { meterId: "deleted" }],
  },
  { name: "properties-list", sample: "landlord", route: ["Properties"] },
  { name: "properties-empty", route: ["Properties"] },
  {
    name: "properties-menu",
    sample: "household",
    run: ({ press, t }) =>
      press(t("home.propertyMenu", { name: "Garden flat" })),
  },
  {
    name: "properties-order",
    sample: "house",
    route: ["MeterOrder", { propertyId: "farmhouse" }],
  },
  { name: "properties-editor", route: ["PropertyEditor"] },
  {
    name: "bin-list",
    sample: "household",
    route: ["Bin"],
    run: ({ evaluate }) => evaluate(moveMetersToBin),
  },
  {
    name: "bin-confirm",
    sample: "household",
    route: ["Bin"],
    async run({ evaluate, press, t }) {
      await evaluate(moveMetersToBin);
      await press(t("bin.purge"));
    },
  },
  {
    name: "bin-progress",
    sample: "household",
    route: ["Bin"],
    run: (driver) =>
      emptyBinAfter(driver, ({ pauseTask, services }) => {
        pauseTask(services.clock, "getNow");
      }),
  },
  {
    name: "bin-failed",
    sample: "household",
    route: ["Bin"],
    run: (driver) =>
      emptyBinAfter(driver, ({ services }) => services.storage.failWrites()),
  },
  { name: "bin-empty", route: ["Bin"] },
  {
    name: "tariffs-list",
    sample: "household",
    route: ["Tariffs", { meterId: "electricity" }],
  },
  {
    name: "tariffs-empty",
    sample: "house",
    route: ["Tariffs", { meterId: "allocator" }],
  },
  { name: "tariffs-overview", sample: "house", route: ["TariffOverview"] },
  { name: "tariffs-overview-empty", route: ["TariffOverview"] },
  {
    name: "tariffs-editor-day-night",
    sample: "house",
    route: [
      "TariffEditor",
      { meterId: "day-night", tariffId: "day-night-tariff-1" },
    ],
    height: 1100,
  },
  {
    name: "tariffs-editor-warning",
    sample: "household",
    route: ["TariffEditor", { meterId: "electricity" }],
    async run({ fill, t }) {
      await fill(t("tariffs.unitPrice.label"), "0.32");
      await fill(t("tariffs.standingCharge.label"), "12");
    },
  },
  {
    name: "tariffs-advance-editor",
    sample: "household",
    route: [
      "AdvancePaymentEditor",
      { meterId: "gas", advancePaymentId: "gas-advance-1" },
    ],
  },
];
