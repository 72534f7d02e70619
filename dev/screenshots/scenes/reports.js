const GAS_REPORT = {
  sample: "household",
  route: ["MeterReport", { meterId: "gas" }],
};

async function pickDate({ press, fill, t }, label, date) {
  await press(new RegExp(`^${label}`));
  await fill("Date picker", date);
  await press(t("common.done"));
}

module.exports = [
  { name: "report-meter", ...GAS_REPORT },
  {
    name: "report-day-night",
    sample: "house",
    route: ["MeterReport", { meterId: "day-night" }],
    height: 1000,
  },
  {
    name: "report-reversed-dates",
    ...GAS_REPORT,
    run: (driver) =>
      pickDate(driver, driver.t("reports.period.lastDate"), "2010-12-31"),
  },
  {
    name: "report-empty-period",
    ...GAS_REPORT,
    run: async (driver) => {
      await pickDate(
        driver,
        driver.t("reports.period.firstDate"),
        "2010-01-01",
      );
      await pickDate(driver, driver.t("reports.period.lastDate"), "2010-12-31");
    },
  },
  {
    name: "report-no-readings",
    sample: "household",
    records: {
      meters: [
        {
          id: "garage",
          propertyId: "garden-flat",
          name: "Garage",
          type: "electricity",
          unit: "kWh",
          digits: 6,
          decimals: 1,
          sortIndex: 9,
          createdAt: "2026-11-15T12:00:00.000Z",
          billingStart: "2026-01-01",
        },
      ],
    },
    route: ["MeterReport", { meterId: "garage" }],
  },
  {
    name: "report-failed",
    ...GAS_REPORT,
    beforeStart: ({ services }) => services.printer.setFailing(true),
    run: ({ press, t }) => press(t("reports.actions.share")),
  },
  {
    name: "report-property",
    sample: "house",
    route: ["PropertyReport", { propertyId: "farmhouse" }],
    height: 1100,
  },
  {
    name: "report-no-meters",
    records: { properties: [{ id: "loft", name: "Loft" }] },
    route: ["PropertyReport", { propertyId: "loft" }],
  },
  {
    name: "label-meter",
    sample: "household",
    route: ["QrLabel", { meterId: "gas" }],
  },
  {
    name: "label-property",
    sample: "household",
    route: ["QrLabel", { propertyId: "garden-flat" }],
  },
];
