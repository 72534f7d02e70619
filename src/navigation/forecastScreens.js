import BillingRadarScreen from "../features/forecast/BillingRadarScreen";
import TariffCheckScreen from "../features/forecast/TariffCheckScreen";
import MeterReportScreen from "../features/reports/MeterReportScreen";
import PropertyReportScreen from "../features/reports/PropertyReportScreen";
import QrLabelScreen from "../features/reports/QrLabelScreen";
import { Stack } from "./stack";

export function renderForecastScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="BillingRadar" component={BillingRadarScreen} />
      <Stack.Screen
        name="TariffCheck"
        component={TariffCheckScreen}
        getId={({ params }) => params.meterId}
      />
      <Stack.Screen name="MeterReport" component={MeterReportScreen} />
      <Stack.Screen name="PropertyReport" component={PropertyReportScreen} />
      <Stack.Screen name="QrLabel" component={QrLabelScreen} />
    </Stack.Group>
  );
}
