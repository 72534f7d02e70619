import {
  buildMeter,
  buildReading,
  buildReminder,
} from "../../../testing/builders";
import { calculateNotifications } from "./notifications";
import { calculateSchedules } from "./schedules";

const DAILY_REMINDER = buildReminder({
  kind: "repeating",
  date: "2025-01-01",
  intervalDays: 1,
});
const TRIAL = { status: "trial", expiresAt: "2025-02-10T14:30:00.000Z" };

/** By default, one meter has a reminder on the 15th at 18:00, with a nudge. */
function calculateWithDefaults({
  now = "2025-01-10",
  reminders = [buildReminder({ timeOfDay: "18:00", nudge: true })],
  meters = [buildMeter({ readingDay: 15 })],
  readings = [],
  ...overrides
} = {}) {
  return calculateNotifications({
    schedules: calculateSchedules({
      reminders,
      meters,
      readingsByMeterId: { "meter-1": readings },
    }),
    meters,
    entitlement: { status: "none" },
    isTrialReminderEnabled: false,
    now: new Date(now),
    ...overrides,
  });
}

function formatNotifications(notifications) {
  return notifications.map(
    ({ kind, fireAt }) => `${kind} ${fireAt.toISOString().slice(0, 16)}`,
  );
}

describe("reading reminders", () => {
  test("follows each reminder with one nudge three days later", () => {
    expect(formatNotifications(calculateWithDefaults()).slice(0, 4)).toEqual([
      "reading 2025-01-15T18:00",
      "nudge 2025-01-18T18:00",
      "reading 2025-02-15T18:00",
      "nudge 2025-02-18T18:00",
    ]);
  });

  test("keeps the nudge, under the same id, after the reminder has fired", () => {
    const [, nudge] = calculateWithDefaults({ now: "2025-01-10" });

    expect(calculateWithDefaults({ now: "2025-01-18T17:59:00Z" })[0]).toEqual(
      nudge,
    );
  });

  test("does not repeat a nudge that has fired", () => {
    const notifications = calculateWithDefaults({
      now: "2025-01-18T18:00:00Z",
    });

    expect(formatNotifications(notifications)[0]).toBe(
      "reading 2025-02-15T18:00",
    );
  });

  test("drops the nudge after a reading", () => {
    const readings = [buildReading({ takenAt: "2025-01-16" })];

    const notifications = calculateWithDefaults({
      readings,
      now: "2025-01-16",
    });

    expect(formatNotifications(notifications)[0]).toBe(
      "reading 2025-02-15T18:00",
    );
  });

  test("sends a one-off reminder without a nudge once", () => {
    const reminders = [
      buildReminder({
        kind: "once",
        date: "2025-03-01",
        timeOfDay: "07:30",
        nudge: false,
      }),
    ];

    expect(formatNotifications(calculateWithDefaults({ reminders }))).toEqual([
      "reading 2025-03-01T07:30",
    ]);
  });

  test("sends no nudge for a daily reminder", () => {
    const notifications = calculateWithDefaults({
      reminders: [DAILY_REMINDER],
    });

    expect(new Set(notifications.map(({ kind }) => kind))).toEqual(
      new Set(["reading"]),
    );
  });

  test("lists each meter that is due at one instant once, in one notification", () => {
    const [notification] = calculateWithDefaults({
      meters: [
        buildMeter({ id: "gas", readingDay: 15 }),
        buildMeter({ id: "water", readingDay: 15 }),
      ],
      reminders: [
        buildReminder(),
        buildReminder({
          id: "once",
          meterId: "gas",
          kind: "once",
          date: "2025-01-15",
        }),
      ],
    });

    expect(notification.meters.map(({ id }) => id)).toEqual(["gas", "water"]);
  });

  test("keeps the local time of day across a daylight-saving change", () => {
    setTimeZone("Europe/Berlin");
    const reminders = [
      buildReminder({ kind: "once", date: "2025-03-28", timeOfDay: "18:00" }),
    ];

    expect(formatNotifications(calculateWithDefaults({ reminders }))).toEqual([
      "reading 2025-03-28T17:00",
      "nudge 2025-03-31T16:00",
    ]);
  });

  test("moves a time that daylight saving skips one hour later", () => {
    setTimeZone("Europe/Berlin");
    const reminders = [
      buildReminder({ kind: "once", date: "2025-03-30", timeOfDay: "02:30" }),
    ];

    const [{ fireAt }] = calculateWithDefaults({ reminders });

    expect([fireAt.getHours(), fireAt.getMinutes()]).toEqual([3, 30]);
  });
});

describe("the trial reminder", () => {
  test("fires two days before the trial ends", () => {
    const notifications = calculateWithDefaults({
      reminders: [],
      entitlement: TRIAL,
      isTrialReminderEnabled: true,
    });

    expect(formatNotifications(notifications)).toEqual([
      "trialEnd 2025-02-08T14:30",
    ]);
  });

  test.each([
    ["without the opt-in", { isTrialReminderEnabled: false }],
    [
      "for a paid subscription",
      { entitlement: { ...TRIAL, status: "active" } },
    ],
    ["in the last two days", { now: "2025-02-09" }],
  ])("is absent %s", (_title, overrides) => {
    expect(
      calculateWithDefaults({
        reminders: [],
        entitlement: TRIAL,
        isTrialReminderEnabled: true,
        ...overrides,
      }),
    ).toEqual([]);
  });
});

describe("contract reminders", () => {
  const contract = {
    contractEnd: "2025-12-31",
    noticePeriod: { count: 1, unit: "months" },
  };

  test("fire 30 and 3 days before the last day to cancel", () => {
    const notifications = calculateWithDefaults({
      reminders: [],
      meters: [buildMeter(contract)],
    });

    expect(formatNotifications(notifications)).toEqual([
      "contractNotice 2025-10-31T10:00",
      "contractNotice 2025-11-27T10:00",
    ]);
  });

  test("are shared by meters with the same deadline", () => {
    const meters = [
      buildMeter({ id: "gas", ...contract }),
      buildMeter({ id: "electricity", ...contract }),
    ];

    const notifications = calculateWithDefaults({
      reminders: [],
      meters,
      now: "2025-11-01",
    });

    expect(notifications).toMatchObject([{ deadline: "2025-11-30", meters }]);
  });

  test("are not displaced by a daily reminder", () => {
    const notifications = calculateWithDefaults({
      reminders: [DAILY_REMINDER],
      meters: [buildMeter(contract)],
    });

    expect(formatNotifications(notifications)[59]).toBe(
      "contractNotice 2025-11-27T10:00",
    );
  });
});
