import { createSelector } from "@reduxjs/toolkit";

import { summarizeMeterPeriod } from "../domain/reports/meterPeriod";
import { selectMeter, selectReadings, selectTariffs } from "./recordSelectors";

/** Finds a meter in the bin too. */
export function selectMeterByQrToken(state, qrToken) {
  return Object.values(state.meters).find((meter) => meter.qrToken === qrToken);
}

/** The records of one meter that a report is built from. */
export const selectMeterSource = createSelector(
  [selectMeter, selectReadings, selectTariffs],
  (meter, readings, tariffs) => ({ meter, readings, tariffs }),
);

/** `dates` must be referentially stable, such as component state. */
export const selectMeterPeriod = createSelector(
  [selectMeterSource, (_state, _meterId, dates) => dates],
  summarizeMeterPeriod,
);
