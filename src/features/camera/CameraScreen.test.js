import { act, screen } from "@testing-library/react-native";

import { renderReadingScreen } from "../../../testing/renderReadingScreen";
import { pressControl } from "../../../testing/userActions";

test("explains its purpose during the permission prompt", async () => {
  const { services } = await renderReadingScreen("AddReading");
  services.camera.setPermissionResponse(new Promise(() => {}));

  await pressControl("Scan with camera");

  expect(screen.getByText("Allow camera access")).toBeOnTheScreen();
});

test("opens the system settings after a denial", async () => {
  const { services } = await renderReadingScreen("AddReading");
  services.camera.setPermissionResponse("denied");

  await pressControl("Scan with camera");
  await pressControl("Open settings");

  expect(services.links.getOpenedUrls()).toEqual(["app-settings:"]);
});

test("starts on return from the system settings with the permission", async () => {
  const { services } = await renderReadingScreen("AddReading");
  services.camera.setPermission("denied");
  await pressControl("Scan with camera");

  services.camera.setPermission("granted");
  await act(async () => services.lifecycle.enterForeground());

  expect(screen.getByRole("button", { name: "Read the digits" })).toBeEnabled();
});

test("starts on retry after a start error", async () => {
  const { services } = await renderReadingScreen("AddReading");
  services.camera.setAvailable(false);
  await pressControl("Scan with camera");

  services.camera.setAvailable(true);
  await pressControl("Try again");

  expect(screen.getByRole("button", { name: "Read the digits" })).toBeEnabled();
});

test("keeps the torch and the zoom during confirmation", async () => {
  const { services } = await renderReadingScreen("AddReading");

  await pressControl("Scan with camera");
  await pressControl("Torch", "switch");
  await pressControl("Zoom in");
  await pressControl("Read the digits");

  expect(services.camera.getPreviewProps()).toMatchObject({
    isTorchOn: true,
    zoomLevel: 1,
  });
});

test("stops when it is closed", async () => {
  const { services } = await renderReadingScreen("AddReading");

  await pressControl("Scan with camera");
  await pressControl("Close camera");

  expect(services.camera.getPreviewProps()).toBeNull();
});

test("stops when a link opens another screen", async () => {
  const { services } = await renderReadingScreen("AddReading");
  await pressControl("Scan with camera");

  await act(async () =>
    services.links.receiveUrl("meterblick://meter/unknown"),
  );

  expect(services.camera.getPreviewProps()).toBeNull();
});
