import { createSelector } from "@reduxjs/toolkit";

import { selectActiveMeters, selectProperties } from "./recordSelectors";

/** `{ property, meters }` for each property, with its active meters in order. */
export const selectPropertyGroups = createSelector(
  [selectProperties, selectActiveMeters],
  (properties, meters) => {
    const groupsById = new Map(
      properties.map((property) => [property.id, { property, meters: [] }]),
    );
    for (const meter of meters)
      groupsById.get(meter.propertyId)?.meters.push(meter);
    return [...groupsById.values()];
  },
);
