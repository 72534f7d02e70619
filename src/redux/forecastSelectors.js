import { createSelector } from "@reduxjs/toolkit";

import { forecastBillFromModel } from "../domain/forecast/forecastBill";
import { findProjectionError } from "../domain/forecast/projection";
import { describeProjection } from "../domain/forecast/projectionBasis";
import {
  createTariffCheckBasis,
  supportsTariffCheck,
} from "../domain/forecast/tariffCheck";
import { selectIsSouthernHemisphere, selectNow } from "./appSlice";
import { selectIsPro } from "./entitlementSelectors";
import {
  selectActiveMeters,
  selectAdvancePayments,
  selectMeter,
  selectReadings,
  selectTariffs,
} from "./recordSelectors";
import { selectProjectionError, selectUsageModel } from "./usageSelectors";

const selectForecast = createSelector(
  [selectUsageModel, selectTariffs, selectAdvancePayments, selectNow],
  forecastBillFromModel,
);

function selectProForecast(state, meterId) {
  return selectIsPro(state) ? selectForecast(state, meterId) : null;
}

/** A missing reading is reported before the Pro gate. */
function selectBillStatus(state, meterId) {
  const forecast = selectProForecast(state, meterId);
  if (!forecast) return selectProjectionError(state, meterId) ?? "locked";
  return (
    forecast.summary.costError ??
    (forecast.advances.paymentCount > 0 ? "ready" : "noAdvance")
  );
}

/**
 * Returns `{ meter, status, forecast }`. There is no forecast with the status
 * "needsReading", "needsFullYear" or "locked", and no cost with "noTariff",
 * "noGasFactors" or "mixedCurrencies". The others are "noAdvance" and "ready".
 */
export const selectBill = createSelector(
  [selectMeter, selectBillStatus, selectProForecast],
  (meter, status, forecast) => ({ meter, status, forecast }),
);

export function selectAreBillsLocked(state) {
  return (
    !selectIsPro(state) &&
    selectActiveMeters(state).some(
      ({ id }) => selectBillStatus(state, id) === "locked",
    )
  );
}

/** Changes its identity whenever the bill of any active meter may have changed. */
export const selectBillInputs = createSelector(
  [
    selectActiveMeters,
    (state) => state.readings,
    (state) => state.tariffs,
    (state) => state.advancePayments,
    selectNow,
    selectIsSouthernHemisphere,
    selectIsPro,
  ],
  (meters) => ({ meters }),
);

export const selectProjectionBasis = createSelector(
  [selectUsageModel, selectReadings, selectNow, selectIsSouthernHemisphere],
  (model, readings, now, isSouthernHemisphere) =>
    findProjectionError(model)
      ? null
      : describeProjection({ model, readings, now, isSouthernHemisphere }),
);

export const selectTariffCheckBasis = createSelector(
  [selectUsageModel, selectTariffs, selectNow],
  (model, tariffs, now) =>
    findProjectionError(model)
      ? null
      : createTariffCheckBasis(model, tariffs, now),
);

/** Returns why a meter has no tariff check, or null if it has one. */
export function selectTariffCheckError(state, meterId) {
  const meter = selectMeter(state, meterId);
  if (!meter || meter.deletedAt) return "missingMeter";
  if (!supportsTariffCheck(meter)) return "unsupported";
  const projectionError = selectProjectionError(state, meterId);
  if (projectionError) return projectionError;
  if (!selectIsPro(state)) return "locked";
  return selectTariffCheckBasis(state, meterId) ? null : "noGasFactors";
}
