import { fireEvent, screen } from "@testing-library/react-native";

import { buildReminder } from "../../testing/builders";
import { buildRecords } from "../../testing/buildRecords";
import { renderApp } from "../../testing/renderApp";
import { pressControl } from "../../testing/userActions";
import IosDatePicker from "./IosDatePicker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

async function openPicker(date) {
  const reminder = buildReminder({ kind: "once", date });
  await renderApp({
    now: "2025-06-01T12:00:00.000Z",
    records: buildRecords({ reminders: [reminder] }),
    route: ["ReminderEditor", { reminderId: reminder.id }],
    services: { DatePicker: IosDatePicker },
  });
  await pressControl(/^Date: /);
}

test("confirms the picked date", async () => {
  await openPicker("2025-06-10");

  fireEvent(
    screen.UNSAFE_getByType("DateTimePicker"),
    "valueChange",
    {},
    new Date("2025-06-20"),
  );
  await pressControl("Done");

  expect(screen.getByLabelText("Date: 20 Jun 2025")).toBeOnTheScreen();
});

test("confirms minimumDate when the initial value is earlier", async () => {
  await openPicker("2025-05-10");

  await pressControl("Done");

  expect(screen.getByLabelText("Date: 1 Jun 2025")).toBeOnTheScreen();
});
