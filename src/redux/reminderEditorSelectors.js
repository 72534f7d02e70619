import { weakMapMemoize } from "@reduxjs/toolkit";

import {
  createReminderUpserts,
  validateReminderInput,
} from "../domain/reminders/reminderInput";
import { calculateReminderStatus } from "../domain/reminders/reminderStatus";
import { calculateSchedules } from "../domain/reminders/schedules";
import { selectActiveMeters, selectMeter } from "./recordSelectors";

export function selectReminder(state, reminderId) {
  return state.reminders[reminderId];
}

/** The records that saving the editor's `input` as `reminderId` would change. */
export function selectReminderUpserts(state, { reminderId, input, now }) {
  return createReminderUpserts(input, {
    id: reminderId,
    createdAt:
      selectReminder(state, reminderId)?.createdAt ?? now.toISOString(),
    meter: selectMeter(state, input.meterId),
  });
}

function calculateDraftNextDate(state, { reminderId, input, now }) {
  if (validateReminderInput(input, now)) return null;

  const { reminders, meters } = selectReminderUpserts(state, {
    reminderId,
    input,
    now,
  });
  const schedules = calculateSchedules({
    reminders,
    meters: meters.length > 0 ? meters : selectActiveMeters(state),
    readingsByMeterId: state.readings,
  });
  return calculateReminderStatus(reminders[0], schedules, now).nextDate;
}

/**
 * The date of the first notification that the editor's `input` would give, or null.
 * The second argument, `{ reminderId, input, now }`, must be referentially stable.
 */
export const selectDraftNextDate = weakMapMemoize(calculateDraftNextDate);
