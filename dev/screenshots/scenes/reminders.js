const TAB_ROUTE = ["Tabs", { screen: "Reminders" }];
const TIMESTAMPS = {
  createdAt: "2026-11-01T00:00:00.000Z",
  updatedAt: "2026-11-01T00:00:00.000Z",
};
const PROPERTY = { id: "flat", name: "Garden flat", ...TIMESTAMPS };
const METER = {
  id: "gas",
  propertyId: "flat",
  name: "Gas",
  type: "gas",
  unit: "kWh",
  digits: 5,
  decimals: 0,
  anomalyThresholdPct: 50,
  billingStart: "2026-01-01",
  qrToken: "token-gas",
  sortIndex: 0,
  ...TIMESTAMPS,
};
const METER_REMINDERS = [
  {
    id: "once",
    meterId: "water",
    kind: "once",
    date: "2026-12-31",
    timeOfDay: "10:00",
    nudge: true,
    ...TIMESTAMPS,
  },
  {
    id: "repeating",
    meterId: "electricity",
    kind: "repeating",
    date: "2026-11-19",
    intervalDays: 14,
    timeOfDay: "19:30",
    nudge: false,
    ...TIMESTAMPS,
  },
];

module.exports = [
  {
    name: "reminders-list",
    sample: "household",
    records: { reminders: METER_REMINDERS },
    route: TAB_ROUTE,
    height: 1100,
  },
  {
    name: "reminders-contract",
    sample: "house",
    route: TAB_ROUTE,
    height: 1100,
    beforeStart: ({ services }) =>
      services.notifier.setPermission("undetermined"),
  },
  {
    name: "reminders-denied",
    sample: "landlord",
    records: {
      reminders: [
        { ...METER_REMINDERS[0], meterId: undefined, date: "2026-11-18" },
      ],
    },
    route: TAB_ROUTE,
    beforeStart: ({ services }) => services.notifier.setPermission("denied"),
  },
  {
    name: "reminders-empty",
    records: { properties: [PROPERTY], meters: [METER] },
    route: TAB_ROUTE,
  },
  { name: "reminders-no-meter", route: TAB_ROUTE },
  {
    name: "reminders-editor-automatic",
    sample: "household",
    route: ["ReminderEditor"],
  },
  {
    name: "reminders-editor-fixed-day",
    records: { properties: [PROPERTY], meters: [{ ...METER, readingDay: 24 }] },
    route: ["ReminderEditor", { meterId: "gas" }],
    height: 950,
  },
  {
    name: "reminders-editor-once",
    sample: "household",
    records: { reminders: METER_REMINDERS },
    route: ["ReminderEditor", { reminderId: "once" }],
  },
  {
    name: "reminders-editor-discard",
    sample: "household",
    route: ["ReminderEditor"],
    run: async ({ t, press }) => {
      await press(t("reminders.editor.kinds.once"), "radio");
      await press(t("common.close"));
    },
  },
  {
    name: "reminders-editor-invalid-interval",
    sample: "household",
    records: { reminders: METER_REMINDERS },
    route: ["ReminderEditor", { reminderId: "repeating" }],
    run: async ({ t, fill, press }) => {
      await fill(t("reminders.editor.interval"), "0");
      await press(t("reminders.editor.save"));
    },
  },
];
