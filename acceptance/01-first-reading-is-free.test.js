import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../dev/fakes/createFakeServices";
import { selectAllRecords } from "../src/redux/recordSelectors";
import { restartApp, startApp } from "../testing/renderApp";
import { submitReading } from "../testing/renderReadingScreen";
import { pressControl } from "../testing/userActions";

test("a fresh install without a subscription saves its first reading", async () => {
  const { services } = await startApp(
    createFakeServices({ entitlement: "none" }),
  );
  await pressControl("Get started");
  await pressControl("Continue");
  await pressControl("Finish setup");

  await pressControl("Add reading: Electricity");
  await submitReading("12345.6");

  expect(
    await screen.findByText("This is your first reading"),
  ).toBeOnTheScreen();
  const { store } = await restartApp(services);
  expect(selectAllRecords(store.getState()).readings).toMatchObject([
    { value: "12345.6" },
  ]);
});
