import { NavigationContainer } from "@react-navigation/native";
import { useRef } from "react";
import { useTheme } from "react-native-paper";
import { useSelector } from "react-redux";

import OverlayProvider from "../context/OverlayProvider";
import MeterDetailScreen from "../features/detail/MeterDetailScreen";
import OnboardingScreen from "../features/onboarding/OnboardingScreen";
import { selectSettings } from "../redux/settingsSlice";
import { darkThemes, lightThemes } from "../theme/themes";
import { renderAccountScreens } from "./accountScreens";
import { renderCameraScreens } from "./cameraScreens";
import { renderFileScreens } from "./fileScreens";
import { renderForecastScreens } from "./forecastScreens";
import { renderMeterScreens } from "./meterScreens";
import { renderProScreens } from "./proScreens";
import { renderReadingScreens } from "./readingScreens";
import { renderReminderScreens } from "./reminderScreens";
import { Stack } from "./stack";
import TabNavigator from "./TabNavigator";
import { useLinkingOptions } from "./useLinkingOptions";

export default function RootNavigator({ pendingUrl, children }) {
  const { dark } = useTheme();
  const { isOnboarded } = useSelector(selectSettings);
  const overlayRef = useRef(null);
  const linking = useLinkingOptions(overlayRef, pendingUrl);

  return (
    <NavigationContainer
      linking={{ ...linking, enabled: isOnboarded }}
      theme={dark ? darkThemes.navigation : lightThemes.navigation}
    >
      <OverlayProvider ref={overlayRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboarded ? (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          {/* The key closes the screens that onboarding opened when it ends. */}
          <Stack.Group navigationKey={isOnboarded ? "main" : "onboarding"}>
            <Stack.Screen name="MeterDetail" component={MeterDetailScreen} />
            {renderMeterScreens()}
            {renderReadingScreens()}
            {renderForecastScreens()}
            {renderFileScreens()}
            {renderCameraScreens()}
            {renderReminderScreens()}
            {renderAccountScreens()}
            {renderProScreens()}
          </Stack.Group>
        </Stack.Navigator>
        {children}
      </OverlayProvider>
    </NavigationContainer>
  );
}
