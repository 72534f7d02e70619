import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildRecords } from "../../../testing/buildRecords";
import { renderApp } from "../../../testing/renderApp";
import { saveForm } from "../../../testing/saveForm";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";

function openEditor(meterFields) {
  return renderApp({
    records: buildRecords({
      meter: {
        type: "gas",
        unit: "m3",
        calorificValue: "11.4",
        correctionFactor: "0.95",
        ...meterFields,
      },
      values: { "2025-01-01": "50" },
    }),
    route: ["MeterEditor", { meterId: "meter-1" }],
  });
}

test("asks from which date changed factors apply", async () => {
  const { store } = await openEditor({ calorificValue: "11.4" });

  await fillField("Calorific value", "10.5");
  await pressControl(/^Valid from/);
  await pickDate("2025-03-01");
  const { meters } = await saveForm(store, "Save meter");

  expect(meters[0]).toMatchObject({
    calorificValue: "10.5",
    previousGasFactors: [{ validUntil: "2025-03-01", calorificValue: "11.4" }],
  });
});

test("replaces the factors on a correction", async () => {
  const { store } = await openEditor();

  await fillField("Calorific value", "10.5");
  await pressControl("As a correction", "radio");
  const { meters } = await saveForm(store, "Save meter");

  expect(meters[0].calorificValue).toBe("10.5");
  expect(meters[0]).not.toHaveProperty("previousGasFactors");
});

test("preselects a correction while the factors are the presets", async () => {
  await openEditor({ calorificValue: "11.2", correctionFactor: "0.95" });

  await fillField("Calorific value", "10.5");

  expect(screen.getByRole("radio", { name: "As a correction" })).toBeChecked();
});

describe("with earlier factors", () => {
  async function openEarlierFactors(dates = ["2024-01-01"]) {
    const app = await openEditor({
      previousGasFactors: dates.map((validUntil) => ({
        validUntil,
        calorificValue: "12.1",
        correctionFactor: "0.96",
      })),
    });
    await pressControl("Earlier conversion values");
    return app;
  }

  function fillEarlierValue(text) {
    return act(async () =>
      fireEvent.changeText(screen.getByDisplayValue("12.1"), text),
    );
  }

  test("corrects an earlier value without changing the current one", async () => {
    const { store } = await openEarlierFactors();

    await fillEarlierValue("11.1");
    const { meters } = await saveForm(store, "Save meter");

    expect(meters[0]).toMatchObject({
      calorificValue: "11.4",
      previousGasFactors: [
        { validUntil: "2024-01-01", calorificValue: "11.1" },
      ],
    });
  });

  test("refuses an earlier value outside the range", async () => {
    await openEarlierFactors();

    await fillEarlierValue("111");
    await pressControl("Save meter");

    expect(await screen.findByRole("alert")).toHaveTextContent(/from 8 to 13/);
  });

  test("removes an earlier period", async () => {
    const { store } = await openEarlierFactors();

    await pressControl("Remove these values");
    const { meters } = await saveForm(store, "Save meter");

    expect(meters[0]).not.toHaveProperty("previousGasFactors");
  });

  test("refuses two periods that end on the same day", async () => {
    await openEarlierFactors(["2023-01-01", "2024-01-01"]);

    await pressControl(/^Used before.*2023/);
    await pickDate("2024-01-01");
    await pressControl("Save meter");

    expect(await screen.findAllByText(/^Two periods end/)).toHaveLength(2);
  });
});
