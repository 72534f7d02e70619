const ADD_READING = {
  sample: "household",
  route: ["AddReading", { meterId: "electricity" }],
};
const QR_SCAN = { sample: "household", route: ["QrScan"] };

function openCamera({ press, t }) {
  return press(t("readings.form.scan"));
}

async function takePhoto(driver) {
  await openCamera(driver);
  await driver.press(driver.t("camera.capture.shutter"));
}

function denyPermission({ services }) {
  services.camera.setPermission("denied");
}

module.exports = [
  { name: "camera-live", ...ADD_READING, run: openCamera },
  {
    name: "camera-asking",
    ...ADD_READING,
    beforeStart: ({ services }) =>
      services.camera.setPermissionResponse(new Promise(() => {})),
    run: openCamera,
  },
  {
    name: "camera-denied",
    ...ADD_READING,
    beforeStart: denyPermission,
    run: openCamera,
  },
  {
    name: "camera-unavailable",
    ...ADD_READING,
    beforeStart: ({ services }) => services.camera.setAvailable(false),
    run: openCamera,
  },
  {
    name: "camera-recognizing",
    ...ADD_READING,
    beforeStart: ({ services }) =>
      services.digitRecognizer.setText(new Promise(() => {})),
    run: async ({ press, t }) => {
      await openCamera({ press, t });
      await press(t("camera.torch"), "switch");
      await press(t("camera.zoomIn"));
      await press(t("camera.capture.shutter"));
    },
  },
  {
    name: "camera-not-found",
    ...ADD_READING,
    beforeStart: ({ services }) => services.digitRecognizer.setText("230 V"),
    run: takePhoto,
  },
  {
    name: "camera-failed",
    ...ADD_READING,
    beforeStart: ({ services }) => services.digitRecognizer.setFailing(true),
    run: takePhoto,
  },
  { name: "camera-confirm", ...ADD_READING, run: takePhoto },
  { name: "qr-scan", ...QR_SCAN },
  { name: "qr-denied", ...QR_SCAN, beforeStart: denyPermission },
  {
    name: "qr-foreign-code",
    ...QR_SCAN,
    run: async ({ page, evaluate, t }) => {
      await page.getByText(t("camera.scan.hint")).waitFor();
      await evaluate(({ services }) =>
        services.camera.scanCode("https://example.com"),
      );
    },
  },
  {
    name: "qr-not-found",
    sample: "household",
    route: ["MeterLink", { qrToken: "unknown" }],
  },
  {
    name: "qr-binned",
    sample: "household",
    records: {
      meters: [
        {
          id: "garage",
          propertyId: "garden-flat",
          name: "Garage",
          type: "electricity",
          qrToken: "token-garage",
          deletedAt: "2026-11-15T12:00:00.000Z",
        },
      ],
    },
    route: ["MeterLink", { qrToken: "token-garage" }],
  },
];
