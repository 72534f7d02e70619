import { commitActions } from "../src/redux/commitThunks";
import { firstReadingUsed } from "../src/redux/entitlementSlice";
import { loadStoredState } from "../src/redux/loadThunks";
import { recordsChanged } from "../src/redux/recordActions";
import { settingsChanged } from "../src/redux/settingsSlice";
import { createStore } from "../src/redux/store";

/** Writes the state of an onboarded user to `services.storage`. Any reading in `records` uses up the free one. */
export async function seedStorage(services, { records = {}, settings }) {
  const actions = [
    recordsChanged({ upserts: records }),
    settingsChanged({ isOnboarded: true, ...settings }),
  ];
  if (records.readings?.length > 0) actions.push(firstReadingUsed());

  const store = createStore(services);
  await store.dispatch(loadStoredState());
  await store.dispatch(commitActions(actions));
}
