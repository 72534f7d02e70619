import { act, screen } from "@testing-library/react-native";

import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import { fillField, pressControl } from "../../../testing/userActions";
import { selectReadings } from "../../redux/recordSelectors";

async function openReadingForm({ meter, reading } = {}) {
  const app = await renderApp({
    records: {
      properties: [buildProperty()],
      meters: [buildMeter({ digits: 6, decimals: 1, ...meter })],
      readings: [
        buildReading({ takenAt: "2025-05-01", value: "48080.4", ...reading }),
      ],
    },
    route: ["AddReading", { meterId: "meter-1" }],
  });
  app.services.digitRecognizer.setText("0482136 kWh");
  return app;
}

async function takePhoto() {
  await pressControl("Scan with camera");
  await pressControl("Read the digits");
}

async function saveProposal(store) {
  await pressControl("Use this reading");
  await pressControl("Save reading");
  return selectReadings(store.getState(), "meter-1").at(-1);
}

describe("confirmation", () => {
  test("saves the confirmed value as a camera reading", async () => {
    const { store } = await openReadingForm();

    await takePhoto();

    expect(await saveProposal(store)).toMatchObject({
      value: "48213.6",
      source: "camera",
    });
  });

  test("saves the digits as the user corrected them", async () => {
    const { store } = await openReadingForm();

    await takePhoto();
    await fillField("Recognised reading", "48218,6");

    expect(await saveProposal(store)).toMatchObject({ value: "48218.6" });
  });

  test("does not accept a correction that exceeds the counter", async () => {
    await openReadingForm();

    await takePhoto();
    await fillField("Recognised reading", "48213.65");
    await pressControl("Use this reading");

    expect(screen.getByRole("alert")).toBeOnTheScreen();
    expect(screen.getByLabelText("Recognised reading")).toBeOnTheScreen();
  });

  test("proposes the value of a second photo", async () => {
    const { services } = await openReadingForm();
    await takePhoto();
    services.digitRecognizer.setText("0482200");

    await pressControl("Scan again");
    await pressControl("Read the digits");

    expect(screen.getByLabelText("Recognised reading")).toHaveDisplayValue(
      "48220",
    );
  });

  test("judges a night value by the night register", async () => {
    const { services } = await openReadingForm({
      meter: { hasNightRegister: true },
      reading: { nightValue: "6500" },
    });
    services.digitRecognizer.setText("1.8.2 006789 kWh");

    await pressControl(/Scan.*Night/);
    await pressControl("Read the digits");

    expect(screen.getByLabelText("Recognised reading")).toHaveDisplayValue(
      "6789",
    );
  });
});

describe("recognition", () => {
  test("disables the shutter while it runs", async () => {
    const { services } = await openReadingForm();
    services.digitRecognizer.setText(new Promise(() => {}));

    await takePhoto();

    expect(screen.getByText("Reading the digits…")).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Read the digits" }),
    ).toBeDisabled();
  });

  test("says when no number is plausible", async () => {
    const { services } = await openReadingForm();
    services.digitRecognizer.setText("230 V");

    await takePhoto();

    expect(screen.getByText("No plausible reading found")).toBeOnTheScreen();
  });

  test("asks for an upright phone after a sideways photo", async () => {
    const { services } = await openReadingForm();
    services.camera.setPhotoSize({ width: 4032, height: 3024 });

    await takePhoto();

    expect(screen.getByText("Hold your phone upright")).toBeOnTheScreen();
  });

  test("reports a failure", async () => {
    const { services } = await openReadingForm();
    services.digitRecognizer.setFailing(true);

    await takePhoto();

    expect(screen.getByText("The photo could not be read")).toBeOnTheScreen();
  });

  test.each([false, true])(
    "releases the photo when failing is %s",
    async (isFailing) => {
      const { services } = await openReadingForm();
      services.digitRecognizer.setFailing(isFailing);

      await takePhoto();

      expect(services.camera.getUnreleasedPhotoCount()).toBe(0);
    },
  );
});

describe("camera", () => {
  test("explains its purpose during the permission prompt", async () => {
    const { services } = await openReadingForm();
    services.camera.setPermissionResponse(new Promise(() => {}));

    await pressControl("Scan with camera");

    expect(screen.getByText("Allow camera access")).toBeOnTheScreen();
  });

  test("opens the system settings after a denial", async () => {
    const { services } = await openReadingForm();
    services.camera.setPermissionResponse("denied");

    await pressControl("Scan with camera");
    await pressControl("Open settings");

    expect(services.links.getOpenedUrls()).toEqual(["app-settings:"]);
  });

  test("starts on return from the system settings with the permission", async () => {
    const { services } = await openReadingForm();
    services.camera.setPermission("denied");
    await pressControl("Scan with camera");

    services.camera.setPermission("granted");
    await act(async () => services.lifecycle.enterForeground());

    expect(
      screen.getByRole("button", { name: "Read the digits" }),
    ).toBeEnabled();
  });

  test("starts on retry after a start error", async () => {
    const { services } = await openReadingForm();
    services.camera.setAvailable(false);
    await pressControl("Scan with camera");

    services.camera.setAvailable(true);
    await pressControl("Try again");

    expect(
      screen.getByRole("button", { name: "Read the digits" }),
    ).toBeEnabled();
  });

  test("keeps the torch and the zoom during confirmation", async () => {
    const { services } = await openReadingForm();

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
    const { services } = await openReadingForm();

    await pressControl("Scan with camera");
    await pressControl("Close camera");

    expect(services.camera.getPreviewProps()).toBeNull();
  });

  test("stops when a link opens another screen", async () => {
    const { services } = await openReadingForm();
    await pressControl("Scan with camera");

    await act(async () =>
      services.links.receiveUrl("meterblick://meter/unknown"),
    );

    expect(services.camera.getPreviewProps()).toBeNull();
  });
});
