import { screen } from "@testing-library/react-native";

import { renderReadingScreen } from "../../../testing/renderReadingScreen";
import { fillField, pressControl } from "../../../testing/userActions";
import { selectMeter } from "../../redux/recordSelectors";

function renderReplaceMeter() {
  return renderReadingScreen("ReplaceMeter", {
    meter: { number: "A1" },
    readings: { "2025-05-01": "100" },
  });
}

test("stores the replacement on a reading of the new meter's initial value", async () => {
  const { getReadings } = await renderReplaceMeter();
  await fillField("Old meter's final reading", "110");
  await fillField("New meter's starting reading", "5000");
  await fillField("New meter number", "B2");

  await pressControl("Save replacement");

  expect(getReadings()[1]).toMatchObject({
    value: "5000",
    transition: {
      kind: "replacement",
      oldFinalValue: "110",
      newInitialValue: "5000",
      oldNumber: "A1",
      newNumber: "B2",
    },
  });
});

test("gives the meter its new number", async () => {
  const { store } = await renderReplaceMeter();
  await fillField("Old meter's final reading", "110");
  await fillField("New meter number", "B2");

  await pressControl("Save replacement");

  expect(selectMeter(store.getState(), "meter-1").number).toBe("B2");
});

test("refuses a final value below the last reading", async () => {
  await renderReplaceMeter();
  await fillField("Old meter's final reading", "90");

  await pressControl("Save replacement");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Enter at least 100.0 kWh, your reading on 1 May.",
  );
});

test("starts the new meter at 0 unless a value is typed", async () => {
  const { getReadings } = await renderReplaceMeter();
  await fillField("Old meter's final reading", "110");

  await pressControl("Save replacement");

  expect(getReadings()[1]).toMatchObject({
    value: "0",
    transition: { newInitialValue: "0" },
  });
});

test("refuses a replacement that is already saved", async () => {
  await renderReadingScreen("ReplaceMeter", {
    readings: {
      "2025-04-01": "100",
      "2025-05-01": {
        value: "8",
        transition: {
          kind: "replacement",
          oldFinalValue: "110",
          newInitialValue: "0",
        },
      },
    },
  });
  await fillField("Old meter's final reading", "110");

  await pressControl("Save replacement");

  expect(screen.getByRole("alert")).toHaveTextContent(/already saved/);
});

test("leads to the meter editor when there are no readings", async () => {
  await renderReadingScreen("ReplaceMeter");

  expect(screen.getByRole("button", { name: "Edit meter" })).toBeOnTheScreen();
});
