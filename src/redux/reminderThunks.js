import { createAction } from "@reduxjs/toolkit";

import { commitRecords } from "./commitThunks";
import { selectReminderUpserts } from "./reminderEditorSelectors";

export const notificationPermissionRequested = createAction(
  "reminders/notificationPermissionRequested",
);

/** Shows the system prompt if the user can still be asked, and resolves to the permission status. */
export function requestNotificationPermission() {
  return async (dispatch, _getState, { notifier }) => {
    const status = await notifier.permission.request();
    dispatch(notificationPermissionRequested());
    return status;
  };
}

/** Saves the editor's `input`; without `reminderId`, as a new reminder. */
export function saveReminder(input, reminderId) {
  return (dispatch, getState, { clock, random }) => {
    const upserts = selectReminderUpserts(getState(), {
      reminderId: reminderId ?? random.createUuid(),
      input,
      now: clock.getNow(),
    });
    return dispatch(commitRecords({ upserts }));
  };
}

export function deleteReminder(reminder) {
  return commitRecords({ removals: { reminders: [reminder] } });
}
