import { act, screen, waitFor } from "@testing-library/react-native";

import {
  buildMeter,
  buildProperty,
  buildReading,
  buildReminder,
} from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";
import { moveMeterToBin } from "../../redux/binThunks";
import { selectMeter, selectReminders } from "../../redux/recordSelectors";

function renderEditor(params, reminders = []) {
  return renderApp({
    now: "2025-06-01T12:00:00.000Z",
    records: {
      properties: [buildProperty()],
      meters: [
        buildMeter({ id: "electricity" }),
        buildMeter({ id: "water", name: "Water", readingDay: 20 }),
      ],
      readings: [
        buildReading({ meterId: "electricity", takenAt: "2025-05-15" }),
      ],
      reminders,
    },
    route: ["ReminderEditor", params],
  });
}

function waitForFirstNotificationAt({ notifier }, instant) {
  return waitFor(() =>
    expect(notifier.getScheduled()[0]?.fireAt).toEqual(new Date(instant)),
  );
}

test("suggests the reading day from the meter's history", async () => {
  await renderEditor({ meterId: "electricity" });

  expect(
    await screen.findByText("Your readings suggest the 15th of the month."),
  ).toBeOnTheScreen();
});

test("previews the next reminder for a chosen day", async () => {
  await renderEditor({ meterId: "water" });

  await pressControl("24", "radio");

  expect(screen.getByText("24 Jun at 18:00")).toBeOnTheScreen();
});

test("stores a fixed day on the meter", async () => {
  const { store } = await renderEditor({ meterId: "electricity" });

  await pressControl("On my usual reading day", "switch");
  await pressControl("24", "radio");
  await pressControl("Save reminder");

  expect(selectMeter(store.getState(), "electricity").readingDay).toBe(24);
});

test("keeps the reading day of a meter that is chosen in the form", async () => {
  const { store } = await renderEditor();

  await pressControl("Meter: All meters");
  await pressControl("Water", "radio");
  await pressControl("Save reminder");

  expect(selectMeter(store.getState(), "water").readingDay).toBe(20);
});

test("schedules a one-off reminder at the chosen date and time", async () => {
  const { services } = await renderEditor();

  await pressControl("Once", "radio");
  await pressControl(/^Date: /);
  await pickDate("2025-12-31");
  await pressControl("Time of day: 18:00");
  await pickDate("09:30");
  await pressControl("Save reminder");

  await waitForFirstNotificationAt(services, "2025-12-31T09:30:00Z");
});

test("saves a repeating reminder without a nudge", async () => {
  const { store } = await renderEditor();

  await pressControl("Repeating", "radio");
  await fillField("Repeat every", "14");
  await pressControl("Nudge after 3 days", "switch");
  await pressControl("Save reminder");

  expect(selectReminders(store.getState())).toMatchObject([
    { kind: "repeating", date: "2025-06-02", intervalDays: 14, nudge: false },
  ]);
});

test("refuses a one-off reminder in the past", async () => {
  await renderEditor();

  await pressControl("Once", "radio");
  await pressControl(/^Date: /);
  await pickDate("2025-05-31");
  await pressControl("Save reminder");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "This time has passed. Choose a later date or time.",
  );
});

test("refuses a meter that was deleted while the form was open", async () => {
  const { store } = await renderEditor({ meterId: "water" });
  await act(() => store.dispatch(moveMeterToBin("water")));

  await pressControl("Save reminder");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "This meter has been deleted. Choose another one.",
  );
});

test("names the limits of the interval", async () => {
  await renderEditor();

  await pressControl("Repeating", "radio");
  await fillField("Repeat every", "0");
  await pressControl("Save reminder");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Enter a whole number of days from 1 to 730.",
  );
});

test("asks for the notification permission after saving", async () => {
  const { services } = await renderEditor();
  services.notifier.setPermission("undetermined");

  await pressControl("Save reminder");

  await waitForFirstNotificationAt(services, "2025-06-15T18:00:00Z");
});

test("keeps the input when the write fails", async () => {
  const { services } = await renderEditor({ meterId: "water" });
  await pressControl("24", "radio");
  services.storage.failWrites();

  await pressControl("Save reminder");

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "24" })).toBeChecked();
});

test("deleting a reminder cancels its notifications", async () => {
  const { services } = await renderEditor({ reminderId: "reminder-1" }, [
    buildReminder(),
  ]);
  await waitForFirstNotificationAt(services, "2025-06-15T18:00:00Z");

  await pressControl("Delete reminder");
  await pressControl("Delete");

  await waitFor(() => expect(services.notifier.getScheduled()).toEqual([]));
});

test("deleting an edited reminder closes the editor without a second question", async () => {
  const { navigation } = await renderEditor({ reminderId: "reminder-1" }, [
    buildReminder(),
  ]);
  await pressControl("Once", "radio");

  await pressControl("Delete reminder");
  await pressControl("Delete");

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Home"));
});
