import { createFakeWidget } from "../../dev/fakes/createFakeWidget";
import {
  buildMeter,
  buildReading,
  buildReminder,
} from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { appStarted } from "./appSlice";
import { recordsChanged } from "./recordActions";
import { settingsChanged } from "./settingsSlice";
import { startWidgetListeners } from "./widgetListeners";

const NOW = "2025-01-13T12:00:00Z";
const GAS = buildMeter({ id: "gas", name: "Gas", type: "gas", readingDay: 15 });
const WATER = buildMeter({
  id: "water",
  name: "Water",
  type: "water",
  readingDay: 20,
});

async function startListeners({
  meters = [GAS, WATER],
  reminders = [buildReminder()],
} = {}) {
  const widget = createFakeWidget();
  const store = await createLoadedStore();
  store.dispatch(recordsChanged({ upserts: { meters, reminders } }));

  startWidgetListeners({ store, services: { widget } });
  store.dispatch(appStarted({ nowMs: Date.parse(NOW) }));
  await jest.runAllTimersAsync();
  return { store, widget };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("shows the meter that is due first, with a link to Add reading", async () => {
  const { widget } = await startListeners();

  expect(widget.getContentAt(NOW)).toStrictEqual({
    title: "Gas",
    caption: "Next reading",
    headline: "15 Jan",
    summary: "15 Jan: Gas",
    badge: "",
    meterType: "gas",
    isFeedIn: false,
    isOverdue: false,
    url: "meterblick://reading/gas",
  });
});

test.each([
  ["2025-01-14", { headline: "Tomorrow" }],
  ["2025-01-15", { headline: "Today" }],
  [
    "2025-01-16",
    { caption: "Overdue since", headline: "15 Jan", isOverdue: true },
  ],
  ["2025-01-20", { title: "Gas", badge: "+1" }],
])(
  "on %s, shows %j without the app being opened",
  async (date, expectedContent) => {
    const { widget } = await startListeners();

    expect(widget.getContentAt(date)).toMatchObject(expectedContent);
  },
);

test("shows the next meter after a reading", async () => {
  const { store, widget } = await startListeners();

  store.dispatch(
    recordsChanged({
      upserts: { readings: [buildReading({ meterId: "gas", takenAt: NOW })] },
    }),
  );
  await jest.runAllTimersAsync();

  expect(widget.getContentAt(NOW).summary).toBe("20 Jan: Water");
});

test("follows the language setting", async () => {
  const { store, widget } = await startListeners();

  store.dispatch(settingsChanged({ language: "de" }));
  await jest.runAllTimersAsync();

  expect(widget.getContentAt(NOW)).toMatchObject({
    caption: "Nächste Ablesung",
    headline: "15. Jan.",
  });
});

test("links to Home without a meter", async () => {
  const { widget } = await startListeners({ meters: [] });

  expect(widget.getContentAt(NOW)).toMatchObject({
    title: "No meters yet",
    url: "meterblick://meters",
  });
});

test("links to the Reminders tab without a reminder", async () => {
  const { widget } = await startListeners({ reminders: [] });

  expect(widget.getContentAt(NOW)).toMatchObject({
    title: "Nothing due",
    url: "meterblick://reminders",
  });
});
