import MeterLinkScreen from "../features/camera/MeterLinkScreen";
import QrScanScreen from "../features/camera/QrScanScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export function renderCameraScreens() {
  return (
    <Stack.Group>
      <Stack.Screen
        name="QrScan"
        component={QrScanScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="MeterLink"
        component={MeterLinkScreen}
        options={{ animation: "none" }}
      />
    </Stack.Group>
  );
}
