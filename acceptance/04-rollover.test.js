import { screen } from "@testing-library/react-native";

import {
  renderReadingScreen,
  submitReading,
} from "../testing/renderReadingScreen";
import { pressControl } from "../testing/userActions";

test("10 after 99,990 on a 5-digit meter is a usage of 20 as a rollover", async () => {
  await renderReadingScreen("AddReading", {
    meter: { digits: 5 },
    readings: { "2025-05-01": "99990" },
  });

  await submitReading("10");
  await pressControl("Counter rollover");

  expect(await screen.findByText("Reading saved")).toBeOnTheScreen();
  expect(screen.getByText("20 kWh")).toBeOnTheScreen();
});
