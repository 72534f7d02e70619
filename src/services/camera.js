import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet } from "react-native";

// The magnification is maximum^zoom on iOS and maximum * zoom on Android.
// On common phones these values give about 1x, 2x and 4x.
const ZOOM_BY_LEVEL = Platform.select({
  ios: [0, 0.15, 0.3],
  android: [0, 0.3, 0.5],
});
const QR_SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/**
 * Fills its parent with the back camera's image. `zoomLevel` is 0, 1 or 2.
 * After `onReady`, `ref.takePhoto()` resolves with an in-memory photo,
 * `{ width, height, release() }`, which the caller must release.
 */
function Preview({
  ref,
  isTorchOn,
  zoomLevel,
  onReady,
  onError,
  onCodeScanned,
}) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    // `pictureRef` avoids a cache file. `skipProcessing` would write one on Android.
    takePhoto: () =>
      cameraRef.current.takePictureAsync({
        pictureRef: true,
        shutterSound: false,
      }),
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      zoom={ZOOM_BY_LEVEL[zoomLevel]}
      barcodeScannerSettings={QR_SCANNER_SETTINGS}
      onBarcodeScanned={onCodeScanned && (({ data }) => onCodeScanned(data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

/** A permission is "undetermined", "granted" or "denied". */
export function createCamera() {
  return {
    Preview,
    getPermission: async () =>
      (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () =>
      (await Camera.requestCameraPermissionsAsync()).status,
  };
}
