import { createSelector } from "@reduxjs/toolkit";

import {
  compareDateRanges,
  compareReadingPeriods,
  compareYears,
  listMeasuredYears,
} from "../domain/forecast/comparisons";
import {
  calculateHistoryPage,
  calculateRecentMonths,
  estimateCurrentMonth,
} from "../domain/forecast/history";
import {
  findProjectionError,
  projectMonths,
} from "../domain/forecast/projection";
import { calculateTankStatus } from "../domain/forecast/tankStatus";
import { isTank } from "../domain/readings/registers";
import { createUsageModel, toHistoryModel } from "../domain/usage/usageModel";
import { selectIsSouthernHemisphere, selectNow } from "./appSlice";
import { selectMeter, selectReadings, selectTariffs } from "./recordSelectors";

// Every selector takes `(state, meterId, ...)`, and those that calculate usage
// return null until the meter has two readings.

export const selectUsageModel = createSelector(
  [selectMeter, selectReadings, selectIsSouthernHemisphere],
  (meter, readings, isSouthernHemisphere) =>
    meter ? createUsageModel(meter, readings, isSouthernHemisphere) : null,
);

const selectHistoryModel = createSelector(
  [selectUsageModel, selectReadings],
  toHistoryModel,
);

export const selectRecentMonths = createSelector(
  [selectHistoryModel, selectNow],
  (model, now) => model && calculateRecentMonths(model, now),
);

export const selectCurrentMonthEstimate = createSelector(
  [selectHistoryModel, selectTariffs, selectNow],
  (model, tariffs, now) => model && estimateCurrentMonth(model, tariffs, now),
);

export const selectHistoryPage = createSelector(
  [
    selectHistoryModel,
    selectTariffs,
    selectNow,
    (_state, _meterId, pageIndex) => pageIndex,
  ],
  (model, tariffs, now, pageIndex) =>
    model && calculateHistoryPage(model, tariffs, now, pageIndex),
);

export function selectProjectionError(state, meterId) {
  return findProjectionError(selectUsageModel(state, meterId));
}

export const selectMonthlyProjection = createSelector(
  [selectUsageModel, selectTariffs, selectNow],
  (model, tariffs, now) =>
    findProjectionError(model) ? null : projectMonths(model, tariffs, now),
);

export const selectMeasuredYears = createSelector(
  [selectUsageModel],
  (model) => model && listMeasuredYears(model),
);

export const selectYearComparison = createSelector(
  [selectUsageModel, (_state, _meterId, year) => year],
  (model, year) => model && compareYears(model, year),
);

export const selectReadingPeriodComparison = createSelector(
  [
    selectUsageModel,
    selectReadings,
    (_state, _meterId, currentIndex) => currentIndex,
    (_state, _meterId, _currentIndex, previousIndex) => previousIndex,
  ],
  (model, readings, currentIndex, previousIndex) =>
    model &&
    compareReadingPeriods(model, readings, currentIndex, previousIndex),
);

/** `currentDates` and `previousDates` must be referentially stable, such as component state. */
export const selectDateRangeComparison = createSelector(
  [
    selectUsageModel,
    (_state, _meterId, currentDates) => currentDates,
    (_state, _meterId, _currentDates, previousDates) => previousDates,
  ],
  (model, currentDates, previousDates) =>
    model && compareDateRanges(model, currentDates, previousDates),
);

/** Needs one reading only. Returns null for a meter that is not a tank. */
export const selectTankStatus = createSelector(
  [selectMeter, selectReadings, selectIsSouthernHemisphere],
  (meter, readings, isSouthernHemisphere) =>
    meter && isTank(meter)
      ? calculateTankStatus(meter, readings, isSouthernHemisphere)
      : null,
);
