import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";

import AppContent from "./AppContent";
import { ServicesContext } from "./context/ServicesContext";
import { getDeviceSettings } from "./domain/deviceSettings";
import { LANGUAGES } from "./i18n/i18n";
import { settingsChanged } from "./redux/settingsSlice";
import { createStore } from "./redux/store";

// Stored settings replace the device's once they are loaded.
function createStoreWithDeviceSettings(services) {
  const store = createStore(services);
  store.dispatch(
    settingsChanged(getDeviceSettings(services.locale.getLocale(), LANGUAGES)),
  );
  return store;
}

/** `children` render above the screens, inside every provider. */
export default function App({ services, children }) {
  const [store] = useState(() => createStoreWithDeviceSettings(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppContent>{children}</AppContent>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
