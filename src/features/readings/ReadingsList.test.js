import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  renderReadingScreen,
  submitReading,
} from "../../../testing/renderReadingScreen";
import { pressControl } from "../../../testing/userActions";
import { firstReadingUsed } from "../../redux/entitlementSlice";

async function renderReadingsList(options) {
  const app = await renderReadingScreen("MeterDetail", options);
  await pressControl("Readings", "tab");
  return app;
}

test("lists the newest reading first, with its usage", async () => {
  await renderReadingsList({
    readings: { "2025-04-01": "100", "2025-05-01": "400" },
  });

  const rows = screen.getAllByHintText("Opens edit, share and delete");

  expect(rows[0]).toHaveTextContent(/400.0 kWh\+300 kWh1 May.*10 kWh a day/);
  expect(rows[1]).toHaveTextContent(/100.0 kWh1 Apr.*First reading/);
});

test("edits a reading without a subscription", async () => {
  const { store, getReadings } = await renderReadingsList({
    readings: { "2025-04-01": "100" },
    entitlement: "none",
  });
  await act(async () => store.dispatch(firstReadingUsed()));
  await pressControl(/1 Apr, /);
  await pressControl("Edit reading");

  await submitReading("110");

  expect(getReadings()).toMatchObject([
    { takenAt: "2025-04-01T00:00:00.000Z", value: "110" },
  ]);
});

test("edits a reading that has more digits than the meter has now", async () => {
  const { getReadings } = await renderReadingsList({
    meter: { digits: 4, decimals: 1 },
    readings: { "2025-04-01": "12345" },
  });
  await pressControl(/1 Apr, /);
  await pressControl("Edit reading");

  await submitReading("12346");

  expect(getReadings()[0].value).toBe("12346");
});

test("keeps the usage when a reading with a rollover is deleted", async () => {
  await renderReadingsList({
    meter: { digits: 5 },
    readings: {
      "2025-03-01": "99990",
      "2025-04-01": { value: "10", transition: { kind: "rollover" } },
      "2025-05-01": "25",
    },
  });
  await pressControl(/1 Apr, /);
  await pressControl("Delete reading");

  await pressControl("Delete reading");

  expect(screen.getByText("+35 kWh")).toBeOnTheScreen();
});

test("asks before the swipe action deletes", async () => {
  await renderReadingsList({ readings: { "2025-04-01": "100" } });

  fireEvent.press(screen.getByText("Delete", { includeHiddenElements: true }));

  expect(
    await screen.findByText(
      "100.0 kWh on 1 Apr 2025 will be deleted for good.",
    ),
  ).toBeOnTheScreen();
});

test("leads to a merged reading that needs review", async () => {
  await renderReadingsList({
    readings: { "2025-03-01": "100", "2025-04-01": "90", "2025-05-01": "120" },
  });

  await pressControl("1 reading needs review");

  expect(screen.getByRole("heading", { name: /1 Apr 2025/ })).toBeOnTheScreen();
  expect(screen.getByText("Needs review")).toBeOnTheScreen();
});
