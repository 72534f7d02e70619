import { screen } from "@testing-library/react-native";

import { renderReadingScreen } from "../../../testing/renderReadingScreen";
import { fillField, pressControl } from "../../../testing/userActions";

async function openReadingForm(options) {
  const app = await renderReadingScreen("AddReading", {
    readings: { "2025-05-01": "48080.4" },
    ...options,
  });
  app.services.digitRecognizer.setText("0482136 kWh");
  return app;
}

async function takePhoto() {
  await pressControl("Scan with camera");
  await pressControl("Read the digits");
}

async function saveProposal(getReadings) {
  await pressControl("Use this reading");
  await pressControl("Save reading");
  return getReadings().at(-1);
}

describe("confirmation", () => {
  test("saves the confirmed value as a camera reading", async () => {
    const { getReadings } = await openReadingForm();

    await takePhoto();

    expect(await saveProposal(getReadings)).toMatchObject({
      value: "48213.6",
      source: "camera",
    });
  });

  test("saves the digits as the user corrected them", async () => {
    const { getReadings } = await openReadingForm();

    await takePhoto();
    await fillField("Recognised reading", "48218,6");

    expect(await saveProposal(getReadings)).toMatchObject({ value: "48218.6" });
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
      readings: { "2025-05-01": { value: "48080.4", nightValue: "6500" } },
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
