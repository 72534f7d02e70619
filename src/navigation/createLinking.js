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

/** App links arrive from QR labels and widgets (`links`) and from tapped notifications (`notifier`). */
export function createLinking({ links, notifier }) {
  async function getInitialURL() {
    return (await notifier.getInitialUrl()) ?? links.getInitialUrl();
  }

  function subscribe(listener) {
    const unsubscribeFromLinks = links.subscribe(listener);
    const unsubscribeFromNotifier = notifier.subscribeToUrls(listener);
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromNotifier();
    };
  }

  return { prefixes: ["meterblick://"], config, getInitialURL, subscribe };
}
