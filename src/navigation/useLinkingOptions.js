import { getActionFromState } from "@react-navigation/native";
import { useMemo } from "react";

import { useServices } from "../context/ServicesContext";

const LINK_PREFIX = "meterblick://";

const config = {
  // Puts the tabs under a linked screen, so that Back works after a cold start.
  initialRouteName: "Tabs",
  screens: {
    Tabs: {
      screens: {
        Home: "meters",
        Bills: "bills",
        Reminders: "reminders",
        Settings: "settings",
      },
    },
    MeterLink: "meter/:qrToken",
    AddReading: "reading/:meterId",
    ReadAll: "read-all/:propertyId",
    TariffCheck: "tariff-check/:meterId",
    Paywall: "pro",
  },
};

// Without `pop`, a link to a screen that is already open would reorder the stack, which the native stack does not support.
function createLinkAction(state, options) {
  const action = getActionFromState(state, options);
  return { ...action, payload: { ...action.payload, pop: true } };
}

/**
 * Returns the `linking` options. App links arrive from QR labels and widgets
 * (`links`) and from tapped notifications (`notifier`).
 */
export function useLinkingOptions(overlayRef, pendingUrl) {
  const { links, notifier } = useServices();

  return useMemo(() => {
    async function getInitialURL() {
      return (
        (await notifier.getInitialUrl()) ?? pendingUrl ?? links.getInitialUrl()
      );
    }

    function subscribe(listener) {
      function handleUrl(url) {
        if (!url.startsWith(LINK_PREFIX)) return;
        // A sheet's portal would cover the linked screen.
        overlayRef.current?.closeSheets();
        listener(url);
      }

      const unsubscribeFromLinks = links.subscribe(handleUrl);
      const unsubscribeFromNotifier = notifier.subscribeToUrls(handleUrl);
      return () => {
        unsubscribeFromLinks();
        unsubscribeFromNotifier();
      };
    }

    return {
      prefixes: [LINK_PREFIX],
      config,
      getActionFromState: createLinkAction,
      getInitialURL,
      subscribe,
    };
  }, [links, notifier, overlayRef, pendingUrl]);
}
