import { act, screen } from "@testing-library/react-native";

import {
  renderReadingScreen,
  submitReading,
} from "../testing/renderReadingScreen";
import { pressControl } from "../testing/userActions";

test("a second reading without a subscription opens the Paywall and is not saved", async () => {
  const { getReadings, navigation, services } = await renderReadingScreen(
    "AddReading",
    {
      entitlement: "none",
    },
  );
  await submitReading("100");
  await pressControl("Done");
  services.clock.setNow("2025-07-01T00:00:00Z");
  await act(async () =>
    navigation.navigate("AddReading", { meterId: "meter-1" }),
  );

  await submitReading("200");

  expect(
    await screen.findByText("Save this reading with Pro"),
  ).toBeOnTheScreen();
  expect(getReadings()).toMatchObject([{ value: "100" }]);
});
