import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";
import { Platform } from "react-native";

import { createCamera } from "./camera";

const camera = createCamera();

afterEach(() => jest.restoreAllMocks());

test("returns the status of the current permission", async () => {
  jest
    .spyOn(Camera, "getCameraPermissionsAsync")
    .mockResolvedValue({ status: "denied", granted: false });

  expect(await camera.getPermission()).toBe("denied");
});

test("returns the status of a permission request", async () => {
  jest
    .spyOn(Camera, "requestCameraPermissionsAsync")
    .mockResolvedValue({ status: "granted", granted: true });

  expect(await camera.requestPermission()).toBe("granted");
});

test("takes the photo in memory", async () => {
  const takePicture = jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({});
  const ref = createRef();
  render(<camera.Preview ref={ref} zoomLevel={0} />);

  await ref.current.takePhoto();

  expect(takePicture).toHaveBeenCalledWith({
    pictureRef: true,
    shutterSound: false,
  });
});

test("passes the torch and the platform's zoom to the native view", () => {
  render(<camera.Preview isTorchOn zoomLevel={1} />);

  expect(screen.root.props).toMatchObject({
    enableTorch: true,
    zoom: Platform.select({ ios: 0.15, android: 0.3 }),
  });
});

test("disables code scanning without onCodeScanned", () => {
  render(<camera.Preview zoomLevel={0} />);

  expect(screen.root.props.barcodeScannerEnabled).toBe(false);
});

test("reports the text of a scanned code", () => {
  const handleCodeScanned = jest.fn();
  render(<camera.Preview zoomLevel={0} onCodeScanned={handleCodeScanned} />);

  fireEvent(screen.root, "barcodeScanned", {
    nativeEvent: { type: "qr", data: "meterblick://meter/a" },
  });

  expect(handleCodeScanned).toHaveBeenCalledWith("meterblick://meter/a");
});
