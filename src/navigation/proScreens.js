import PrivacyScreen from "../features/legal/PrivacyScreen";
import TermsScreen from "../features/legal/TermsScreen";
import PaywallScreen from "../features/pro/PaywallScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export function renderProScreens() {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Group>
  );
}
