import "./testing/mockDeviceModules";

import * as Sentry from "@sentry/react-native";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

import { pressControl } from "./testing/userActions";

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

function launchApp() {
  require("./index");
  const [, getRootComponent] = registerComponent.mock.calls.findLast(
    ([appKey]) => appKey === "main",
  );
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

test("onboards at the first launch and shows the meter at the next, without an error report", async () => {
  launchApp();
  await pressControl("Get started");
  await pressControl("Continue");
  await pressControl("Finish setup");

  screen.unmount();
  launchApp();

  expect(
    await screen.findByRole("button", { name: "Add reading: Electricity" }),
  ).toBeOnTheScreen();
  expect(Sentry.lastEventId()).toBeUndefined();
});
