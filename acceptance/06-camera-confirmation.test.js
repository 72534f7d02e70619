import { screen } from "@testing-library/react-native";

import { selectReadings } from "../src/redux/recordSelectors";
import { buildRecords } from "../testing/buildRecords";
import { renderApp } from "../testing/renderApp";
import { fillField, pressControl } from "../testing/userActions";

test("explains a denied camera and continues with manual entry", async () => {
  const { services, store } = await renderApp({
    records: buildRecords(),
  });
  services.camera.setPermission("denied");

  await pressControl("Add reading: Electricity");
  await pressControl("Scan with camera");
  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  expect(
    screen.getByText(/needs the camera to read the digits/),
  ).toBeOnTheScreen();

  await pressControl("Enter manually");
  await fillField("Meter reading", "1234.5");
  await pressControl("Save reading");

  expect(selectReadings(store.getState(), "meter-1")).toMatchObject([
    { value: "1234.5", source: "manual" },
  ]);
});
