import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { toLocalDate } from "../domain/dates";
import { listContractNotices } from "../domain/reminders/contractNotice";
import {
  findUpcomingReading,
  getDueStatus,
  listNextReadings,
} from "../domain/reminders/dueStatus";
import { calculateReminderStatus } from "../domain/reminders/reminderStatus";
import {
  calculateSchedule,
  calculateSchedules,
  pairRemindersWithMeters,
} from "../domain/reminders/schedules";
import { selectNow } from "./appSlice";
import {
  selectActiveMeters,
  selectMeter,
  selectReadings,
  selectReminders,
} from "./recordSelectors";

const selectToday = createSelector([selectNow], (now) => toLocalDate(now));

const selectReminderMeterPairs = createSelector(
  [selectReminders, selectActiveMeters],
  pairRemindersWithMeters,
);

// Memoised per pair, so that a saved reading recalculates only its own meter's schedules.
const getSchedule = weakMapMemoize(calculateSchedule);

export const selectSchedules = createSelector(
  [selectReminderMeterPairs, (state) => state.readings],
  (pairs, readingsByMeterId) =>
    pairs.map(({ reminder, meter }) =>
      getSchedule(reminder, meter, readingsByMeterId[meter.id]),
    ),
);

/** `{ dueDate, isDue, isOverdue }`, or null. A change to another meter keeps the reference. */
export const selectMeterDueStatus = createSelector(
  [
    selectMeter,
    selectReadings,
    (state) => selectReminders(state),
    (state) => selectToday(state),
  ],
  (meter, readings, reminders, today) => {
    if (!meter) return null;

    const [nextReading] = listNextReadings(
      calculateSchedules({
        reminders,
        meters: [meter],
        readingsByMeterId: { [meter.id]: readings },
      }),
    );
    return nextReading ? getDueStatus(nextReading.dueDate, today) : null;
  },
);

export const selectNextReadings = createSelector(
  [selectSchedules],
  listNextReadings,
);

export const selectDueReadings = createSelector(
  [selectNextReadings, selectToday],
  (nextReadings, today) =>
    nextReadings
      .map(({ meter, dueDate }) => ({ meter, ...getDueStatus(dueDate, today) }))
      .filter(({ isDue }) => isDue),
);

export const selectUpcomingReading = createSelector(
  [selectNextReadings, selectToday],
  findUpcomingReading,
);

/** The reminders, without those of meters in the bin. */
export const selectActiveReminders = createSelector(
  [selectReminders, selectActiveMeters],
  (reminders, meters) => {
    const meterIds = new Set(meters.map((meter) => meter.id));
    return reminders.filter(({ meterId }) => !meterId || meterIds.has(meterId));
  },
);

/** `{ state, nextDate, readingDay }`. */
export const selectReminderStatus = createSelector(
  [
    (_state, reminder) => reminder,
    (state) => selectSchedules(state),
    (state) => selectNow(state),
  ],
  (reminder, schedules, now) => {
    const ownSchedules = schedules.filter(
      (schedule) => schedule.reminder === reminder,
    );
    return calculateReminderStatus(reminder, ownSchedules, now);
  },
);

export const selectContractNotices = createSelector(
  [selectActiveMeters, selectToday],
  listContractNotices,
);
