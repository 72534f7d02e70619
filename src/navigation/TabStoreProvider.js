import { useMemo } from "react";
import { Provider, useStore } from "react-redux";

function createTabStore(store, navigation, routeKey) {
  let state = store.getState();

  function subscribe(listener) {
    function updateState() {
      const { routes, index } = navigation.getState();
      if (routes[index].key !== routeKey) return;
      state = store.getState();
      listener();
    }

    const unsubscribeFromStore = store.subscribe(updateState);
    const unsubscribeFromFocus = navigation.addListener("focus", updateState);
    updateState();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }

  return { ...store, getState: () => state, subscribe };
}

/**
 * Passes state changes to a tab only while it is the selected one. A visited tab
 * stays mounted, and would otherwise calculate and render its cards after every save.
 */
export default function TabStoreProvider({ navigation, route, children }) {
  const store = useStore();
  const tabStore = useMemo(
    () => createTabStore(store, navigation, route.key),
    [navigation, route.key, store],
  );

  return <Provider store={tabStore}>{children}</Provider>;
}
