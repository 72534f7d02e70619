import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import { appForegrounded, appStarted, dayChanged } from "./appSlice";

/** Dispatches `appStarted` at once, then `appForegrounded` and `dayChanged` as they occur. */
export function startAppListeners({ store, services }) {
  const { clock, lifecycle, locale } = services;
  let midnightTimer;

  function dispatchDeviceState(createAction) {
    const now = clock.getNow();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(
      () => dispatchDeviceState(dayChanged),
      startOfDay(addDays(now, 1)) - now,
    );
    store.dispatch(
      createAction({
        nowMs: now.getTime(),
        regionCode: locale.getLocale().regionCode,
      }),
    );
  }

  const unsubscribe = lifecycle.subscribeToForeground(() =>
    dispatchDeviceState(appForegrounded),
  );
  dispatchDeviceState(appStarted);

  return () => {
    unsubscribe();
    clearTimeout(midnightTimer);
  };
}
