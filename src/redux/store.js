import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import { createPersistence } from "../storage/createPersistence";
import { PERSISTED_SLICES, rootReducer } from "./rootReducer";

/**
 * Returns an empty store; `await store.dispatch(loadStoredState())` fills it.
 * Thunks receive `services`, with `persistence` added, as their extra argument.
 */
export function createStore(services) {
  const persistence = createPersistence({
    storage: services.storage,
    reducer: rootReducer,
    sliceNames: PERSISTED_SLICES,
  });

  const store = configureStore({
    reducer: persistence.reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, persistence } },
        // Both checks would traverse every reading on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: services }).middleware),
  });
  persistence.attachStore(store);

  return store;
}
