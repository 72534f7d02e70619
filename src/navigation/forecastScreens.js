import BillingRadarScreen from "../features/forecast/BillingRadarScreen";
import TariffCheckScreen from "../features/forecast/TariffCheckScreen";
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
    </Stack.Group>
  );
}
