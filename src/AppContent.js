import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { useSelector, useStore } from "react-redux";

import ErrorBoundary from "../components/ErrorBoundary";
import OverlayProvider from "./context/OverlayProvider";
import { useServices } from "./context/ServicesContext";
import LoadProgressScreen from "./features/recovery/LoadProgressScreen";
import RecoveryScreen from "./features/recovery/RecoveryScreen";
import { useInitialLoad } from "./hooks/useInitialLoad";
import { getI18n } from "./i18n/i18n";
import RootNavigator from "./navigation/RootNavigator";
import { usePendingUrl } from "./navigation/usePendingUrl";
import { selectIsStarted } from "./redux/appSlice";
import { selectLoadStatus } from "./redux/loadSlice";
import { selectSettings } from "./redux/settingsSlice";
import { startListeners } from "./redux/startListeners";
import ThemeProvider from "./theme/ThemeProvider";
import { useAppFonts } from "./theme/useAppFonts";

/** Keeps the splash screen until the fonts and the stored state have loaded, or the load reports progress. */
export default function AppContent({ children }) {
  const services = useServices();
  const store = useStore();
  const { language, theme } = useSelector(selectSettings);
  const loadProgress = useInitialLoad();
  const loadStatus = useSelector(selectLoadStatus);
  const isStarted = useSelector(selectIsStarted);
  const areFontsReady = useAppFonts();
  const pendingUrl = usePendingUrl(areFontsReady && isStarted);
  const hasLoadFailed = loadStatus === "failed";
  const isReady =
    areFontsReady && (isStarted || hasLoadFailed || loadProgress !== null);

  useEffect(() => {
    if (loadStatus === "ready") return startListeners({ store, services });
  }, [loadStatus, services, store]);

  useEffect(() => {
    services.systemUi.setTheme(theme);
  }, [services, theme]);

  useEffect(() => {
    if (isReady) services.systemUi.hideSplashScreen();
  }, [isReady, services]);

  function renderScreen() {
    if (isStarted)
      return <RootNavigator pendingUrl={pendingUrl}>{children}</RootNavigator>;
    if (!hasLoadFailed) return <LoadProgressScreen progress={loadProgress} />;
    return (
      <OverlayProvider>
        <RecoveryScreen />
      </OverlayProvider>
    );
  }

  if (!isReady) return null;

  return (
    <I18nextProvider i18n={getI18n(language)}>
      <ThemeProvider preference={theme}>
        <ErrorBoundary onError={services.crashReporter.captureException}>
          {renderScreen()}
        </ErrorBoundary>
      </ThemeProvider>
    </I18nextProvider>
  );
}
