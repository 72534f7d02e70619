import { screen } from "@testing-library/react-native";

import {
  renderReadingScreen,
  submitReading,
} from "../../../testing/renderReadingScreen";
import { fillField, pressControl } from "../../../testing/userActions";

describe("a lower value", () => {
  test("shows the usage of each choice", async () => {
    await renderReadingScreen("AddReading", {
      meter: { digits: 5 },
      readings: { "2025-05-01": "99990" },
    });

    await submitReading("10");

    expect(
      screen.getByRole("button", { name: "Counter rollover" }),
    ).toHaveTextContent(/\+20 kWh/);
    expect(
      screen.getByRole("button", { name: "Meter replacement" }),
    ).toHaveTextContent(/\+10 kWh/);
  });

  test("stays unsaved in the form for correction", async () => {
    const { getReadings } = await renderReadingScreen("AddReading", {
      readings: { "2025-05-01": "5400" },
    });
    await submitReading("540");

    await pressControl("Correct the value");

    expect(screen.getByLabelText("Meter reading")).toHaveDisplayValue("540");
    expect(getReadings()).toHaveLength(1);
  });

  test("saves after the earlier reading is corrected", async () => {
    const { getReadings } = await renderReadingScreen("AddReading", {
      readings: { "2025-05-01": "54000" },
    });
    await submitReading("5500");

    await pressControl("The earlier reading is wrong");
    await submitReading("5400");
    await pressControl("Save reading");

    expect(getReadings()).toMatchObject([{ value: "5400" }, { value: "5500" }]);
  });

  test("counts both meters after a replacement", async () => {
    await renderReadingScreen("AddReading", {
      readings: { "2025-05-01": "5400" },
    });
    await submitReading("8");

    await pressControl("Meter replacement");
    await submitReading("5422", "Old meter's final reading");

    expect(await screen.findByText("30 kWh")).toBeOnTheScreen();
  });

  test("asks a heat cost allocator for the year-end value", async () => {
    await renderReadingScreen("AddReading", {
      meter: { type: "heatCostAllocator", unit: "units" },
      readings: { "2024-12-01": "850" },
    });
    await submitReading("12");

    await pressControl("Yearly reset");
    await submitReading("900", "Year-end value");

    expect(await screen.findByText("62 units")).toBeOnTheScreen();
  });

  test("rolls over only the night register", async () => {
    const { getReadings } = await renderReadingScreen("AddReading", {
      meter: { hasNightRegister: true, digits: 5 },
      readings: { "2025-05-01": { value: "100", nightValue: "99990" } },
    });
    await fillField("Day", "150");
    await submitReading("10", "Night");

    await pressControl("Counter rollover");

    expect(getReadings()[1].nightTransition).toEqual({
      kind: "rollover",
      digits: 5,
    });
    expect(getReadings()[1]).not.toHaveProperty("transition");
  });
});

test.each([
  [/Save 48,213.6/, "48213.6"],
  [/Keep 482,136/, "482136"],
])(
  "a value without its decimal mark: %s stores %s",
  async (answer, expected) => {
    const { getReadings } = await renderReadingScreen("AddReading", {
      readings: { "2025-05-14": "48080.4" },
    });
    await submitReading("482136");

    await pressControl(answer);

    expect(getReadings()[1].value).toBe(expected);
  },
);
