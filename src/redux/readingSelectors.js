import { createSelector } from "@reduxjs/toolkit";

import { summarizeReading } from "../domain/readings/trend";
import { selectIsSouthernHemisphere } from "./appSlice";
import { selectMeter, selectReadings } from "./recordSelectors";

/** `summarizeReading` of a meter's latest reading, or null without readings. */
export const selectLatestUsage = createSelector(
  [selectMeter, selectReadings, selectIsSouthernHemisphere],
  (meter, readings, isSouthernHemisphere) =>
    readings.length === 0
      ? null
      : summarizeReading(
          meter,
          readings,
          readings.length - 1,
          isSouthernHemisphere,
        ),
);
