import { createSlice } from "@reduxjs/toolkit";

/** Preferences of this device. Persisted, never synced. */
const settingsSlice = createSlice({
  name: "settings",
  initialState: {
    currency: "EUR",
    language: "en",
    theme: "system",
    trialReminder: false,
    isOnboarded: false,
    lastBackupAt: null,
  },
  reducers: {
    settingsChanged(state, action) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export function selectSettings(state) {
  return state.settings;
}

export default settingsSlice.reducer;
