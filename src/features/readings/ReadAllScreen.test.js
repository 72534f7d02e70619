import { screen } from "@testing-library/react-native";

import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";

function renderReadAll(propertyId = "property-1") {
  return renderApp({
    now: "2025-06-01T00:00:00.000Z",
    records: {
      properties: [buildProperty(), buildProperty({ id: "property-2" })],
      meters: [
        buildMeter({ id: "kitchen", name: "Kitchen", sortIndex: 2 }),
        buildMeter({
          id: "garage",
          name: "Garage",
          sortIndex: 1,
          propertyId: "property-2",
        }),
        buildMeter({ id: "cellar", name: "Cellar", sortIndex: 0 }),
      ],
      readings: [
        buildReading({
          meterId: "cellar",
          takenAt: "2025-05-01",
          value: "100",
        }),
      ],
    },
    route: ["ReadAll", { propertyId }],
  });
}

test("continues with an empty form for the property's next meter", async () => {
  await renderReadAll();
  await fillField("Meter reading", "150");

  await pressControl("Save and next");

  expect(screen.getByText("Meter 2 of 2")).toBeOnTheScreen();
  expect(screen.getByText("Kitchen (Garden flat)")).toBeOnTheScreen();
  expect(screen.getByLabelText("Meter reading")).toHaveDisplayValue("");
});

test("summarises read and skipped meters", async () => {
  await renderReadAll();
  await fillField("Meter reading", "150");
  await pressControl("Save and next");

  await pressControl("Skip");

  expect(screen.getByText("1 of 2 meters read")).toBeOnTheScreen();
  expect(screen.getByText("+50 kWh in 31 days")).toBeOnTheScreen();
  expect(screen.getByText("Skipped")).toBeOnTheScreen();
});

test("returns to a skipped meter from the summary", async () => {
  await renderReadAll();
  await pressControl("Skip");
  await fillField("Meter reading", "20");
  await pressControl("Save and finish");

  await pressControl("Read skipped meters");

  expect(screen.getByText("Meter 1 of 2")).toBeOnTheScreen();
});

test("finishes with the only skipped meter", async () => {
  await renderReadAll();
  await pressControl("Skip");
  await fillField("Meter reading", "20");
  await pressControl("Save and finish");
  await pressControl("Read skipped meters");
  await fillField("Meter reading", "150");

  await pressControl("Save and finish");

  expect(screen.getByText("2 of 2 meters read")).toBeOnTheScreen();
});

test("asks before skipping discards a typed value", async () => {
  await renderReadAll();
  await fillField("Meter reading", "150");

  await pressControl("Skip");
  await pressControl("Keep editing");

  expect(screen.getByLabelText("Meter reading")).toHaveDisplayValue("150");
});

test("carries a picked date over to the next meter", async () => {
  await renderReadAll();
  await pressControl("Date and time");
  await pickDate("2025-05-15 09:00");
  await fillField("Meter reading", "150");

  await pressControl("Save and next");

  expect(screen.getByText("15 May, 09:00")).toBeOnTheScreen();
});

test("explains an unknown property", async () => {
  await renderReadAll("deleted-property");

  expect(
    screen.getByRole("heading", { name: "No meters to read" }),
  ).toBeOnTheScreen();
});
