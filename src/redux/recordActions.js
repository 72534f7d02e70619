import { createAction } from "@reduxjs/toolkit";

/**
 * The only action that changes records. `upserts` and `removals` map a record
 * type to an array of whole records; removals are applied first. `origin` is
 * "local" or "remote".
 */
export const recordsChanged = createAction(
  "records/changed",
  ({ upserts = {}, removals = {}, origin = "local" }) => ({
    payload: { upserts, removals, origin },
  }),
);
