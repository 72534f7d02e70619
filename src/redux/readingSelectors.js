import { createSelector } from "@reduxjs/toolkit";

import { summarizeMeasuredRange } from "../domain/costs/rangeSummary";
import { findReadingsToReview } from "../domain/readings/review";
import { summarizeReading } from "../domain/readings/trend";
import { toTimeRange } from "../domain/usage/timeRange";
import { selectIsSouthernHemisphere } from "./appSlice";
import { selectMeter, selectReadings, selectTariffs } from "./recordSelectors";
import { selectUsageModel } from "./usageSelectors";

const selectReadingIndex = createSelector(
  [selectReadings, (_state, _meterId, readingId) => readingId],
  (readings, readingId) => readings.findLastIndex(({ id }) => id === readingId),
);

function selectLatestIndex(state, meterId) {
  return selectReadings(state, meterId).length - 1;
}

export function selectReading(state, meterId, readingId) {
  return selectReadings(state, meterId)[
    selectReadingIndex(state, meterId, readingId)
  ];
}

/** Takes `(state, meterId)`. The summary of the latest reading, or null without readings. */
export const selectLatestUsage = createSelector(
  [selectMeter, selectReadings, selectLatestIndex, selectIsSouthernHemisphere],
  summarizeReading,
);

/** Takes `(state, meterId, readingId)`. Null if there is no such reading. */
export const selectReadingSummary = createSelector(
  [selectMeter, selectReadings, selectReadingIndex, selectIsSouthernHemisphere],
  summarizeReading,
);

/** Takes `(state, meterId, readingId)`. The energy and cost of the interval that the reading ends, or null. */
export const selectIntervalSummary = createSelector(
  [selectUsageModel, selectTariffs, selectReadingSummary],
  (model, tariffs, summary) =>
    summary?.interval
      ? summarizeMeasuredRange(
          model,
          tariffs,
          toTimeRange(summary.interval.startAt, summary.interval.endAt),
        )
      : null,
);

export const selectReadingsNewestFirst = createSelector(
  [selectReadings],
  (readings) => [...readings].reverse(),
);

export const selectReadingsToReview = createSelector(
  [selectMeter, selectReadings],
  findReadingsToReview,
);
