import { addEventListener, configure } from "@react-native-community/netinfo";

export function createNetwork() {
  // By default, NetInfo tests reachability on iOS with requests to a Google server.
  configure({ reachabilityShouldRun: () => false });

  /** Calls `listener(isOnline)` with the current state and after each change. */
  function subscribe(listener) {
    return addEventListener((state) => listener(state.isConnected !== false));
  }

  return { subscribe };
}
