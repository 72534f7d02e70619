import MeterLinkScreen from "../features/camera/MeterLinkScreen";
import QrScanScreen from "../features/camera/QrScanScreen";
import MeterReportScreen from "../features/reports/MeterReportScreen";
import PropertyReportScreen from "../features/reports/PropertyReportScreen";
import QrLabelScreen from "../features/reports/QrLabelScreen";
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
      <Stack.Screen name="MeterReport" component={MeterReportScreen} />
      <Stack.Screen name="PropertyReport" component={PropertyReportScreen} />
      <Stack.Screen name="QrLabel" component={QrLabelScreen} />
    </Stack.Group>
  );
}
