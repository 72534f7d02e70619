import { screen } from "@testing-library/react-native";

import {
  renderReadingScreen,
  submitReading,
} from "../testing/renderReadingScreen";

test("100 m³ at a calorific value of 11.2 and a factor of 0.95 show as 1,064 kWh", async () => {
  await renderReadingScreen("AddReading", {
    meter: {
      type: "gas",
      unit: "m3",
      calorificValue: "11.2",
      correctionFactor: "0.95",
    },
    readings: { "2025-05-01": "5000" },
  });

  await submitReading("5100");

  expect(await screen.findByText("100 m³")).toBeOnTheScreen();
  expect(screen.getByText("1,064 kWh")).toBeOnTheScreen();
});
