import { act, screen, waitFor } from "@testing-library/react-native";

import {
  buildMeter,
  buildProperty,
  buildReading,
  buildReminder,
} from "../testing/builders";
import { renderApp } from "../testing/renderApp";
import { submitReading } from "../testing/renderReadingScreen";

async function renderAppWithReminder() {
  const { services } = await renderApp({
    now: "2025-06-01T12:00:00.000Z",
    records: {
      properties: [buildProperty()],
      meters: [buildMeter({ readingDay: 15 })],
      readings: [buildReading({ takenAt: "2025-05-15", value: "1000" })],
      reminders: [
        buildReminder({ kind: "auto", timeOfDay: "18:00", nudge: true }),
      ],
    },
  });
  await waitFor(() => expect(services.notifier.getScheduled()).not.toEqual([]));
  return services;
}

test("one nudge appears three days after an ignored reminder, with the app closed", async () => {
  const { notifier } = await renderAppWithReminder();

  screen.unmount();

  expect(notifier.deliverUntil("2025-07-14")).toMatchObject([
    {
      title: "Time to read your meter",
      fireAt: new Date("2025-06-15T18:00:00Z"),
    },
    {
      title: "A reading is still missing",
      fireAt: new Date("2025-06-18T18:00:00Z"),
    },
  ]);
});

test("entering a reading from the reminder stops the nudge", async () => {
  const { clock, notifier } = await renderAppWithReminder();
  clock.setNow("2025-06-16T09:00:00.000Z");
  const [reminderNotification] = notifier.deliverUntil(clock.getNow());

  await act(async () => notifier.tapNotification(reminderNotification));
  await submitReading("1200");

  await waitFor(() =>
    expect(notifier.getScheduled()[0].fireAt).toEqual(
      new Date("2025-07-15T18:00:00Z"),
    ),
  );
});
