import { createSelector } from "@reduxjs/toolkit";

import { toLocalDate } from "../domain/dates";
import { listContractNotices } from "../domain/reminders/contractNotice";
import {
  findUpcomingReading,
  getDueStatus,
  listNextReadings,
} from "../domain/reminders/dueStatus";
import { calculateReminderStatus } from "../domain/reminders/reminderStatus";
import { calculateSchedules } from "../domain/reminders/schedules";
import { selectNow } from "./appSlice";
import {
  selectActiveMeters,
  selectMeter,
  selectReadings,
  selectReminders,
} from "./recordSelectors";

const selectToday = createSelector([selectNow], (now) => toLocalDate(now));

/** The stored state from which every due date follows. */
export const selectScheduleInput = createSelector(
  [selectReminders, selectActiveMeters, (state) => state.readings],
  (reminders, meters, readingsByMeterId) => ({
    reminders,
    meters,
    readingsByMeterId,
  }),
);

const selectSchedules = createSelector(
  [selectScheduleInput],
  calculateSchedules,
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
