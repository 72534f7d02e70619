import BinScreen from "../features/bin/BinScreen";
import MeterEditorScreen from "../features/meters/MeterEditorScreen";
import FirstMeterScreen from "../features/onboarding/FirstMeterScreen";
import PreferencesScreen from "../features/onboarding/PreferencesScreen";
import MeterOrderScreen from "../features/properties/MeterOrderScreen";
import PropertiesScreen from "../features/properties/PropertiesScreen";
import PropertyEditorScreen from "../features/properties/PropertyEditorScreen";
import AdvancePaymentEditorScreen from "../features/tariffs/AdvancePaymentEditorScreen";
import TariffEditorScreen from "../features/tariffs/TariffEditorScreen";
import TariffOverviewScreen from "../features/tariffs/TariffOverviewScreen";
import TariffsScreen from "../features/tariffs/TariffsScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export function renderMeterScreens() {
  return (
    <Stack.Group>
      <Stack.Screen
        name="OnboardingPreferences"
        component={PreferencesScreen}
      />
      <Stack.Screen name="OnboardingMeter" component={FirstMeterScreen} />
      <Stack.Screen name="Properties" component={PropertiesScreen} />
      <Stack.Screen name="MeterOrder" component={MeterOrderScreen} />
      <Stack.Screen name="Bin" component={BinScreen} />
      <Stack.Screen name="Tariffs" component={TariffsScreen} />
      <Stack.Screen name="TariffOverview" component={TariffOverviewScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="MeterEditor" component={MeterEditorScreen} />
        <Stack.Screen name="PropertyEditor" component={PropertyEditorScreen} />
        <Stack.Screen name="TariffEditor" component={TariffEditorScreen} />
        <Stack.Screen
          name="AdvancePaymentEditor"
          component={AdvancePaymentEditorScreen}
        />
      </Stack.Group>
    </Stack.Group>
  );
}
