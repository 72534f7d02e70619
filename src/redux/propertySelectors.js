import { createSelector } from "@reduxjs/toolkit";

import { getTranslator } from "../i18n/i18n";
import { selectLanguage } from "./localeSelectors";
import {
  selectActiveMeters,
  selectActiveMetersByAge,
  selectProperties,
} from "./recordSelectors";

/** The `property.id` of the group of meters whose property record is missing. */
export const MISSING_PROPERTY_ID = "missing-property";

/** Takes `(state, propertyId)`. The active meters of one property, in order. */
export const selectPropertyMeters = createSelector(
  [selectActiveMeters, (_state, propertyId) => propertyId],
  (meters, propertyId) =>
    meters.filter((meter) => meter.propertyId === propertyId),
);

/** The property to preselect for a new meter: that of the newest meter, else the first. */
export function selectDefaultPropertyId(state) {
  return (
    selectActiveMetersByAge(state).at(-1)?.propertyId ??
    selectProperties(state)[0]?.id
  );
}

/** `{ property, meters }` for each property. Every active meter is in exactly one group. */
export const selectPropertyGroups = createSelector(
  [selectProperties, selectActiveMeters, selectLanguage],
  (properties, meters, language) => {
    const groupsById = new Map(
      properties.map((property) => [property.id, { property, meters: [] }]),
    );
    const fallbackGroup = {
      property: {
        id: MISSING_PROPERTY_ID,
        name: getTranslator(language)("properties.missing"),
      },
      meters: [],
    };
    for (const meter of meters)
      (groupsById.get(meter.propertyId) ?? fallbackGroup).meters.push(meter);

    const groups = [...groupsById.values()];
    return fallbackGroup.meters.length > 0
      ? [...groups, fallbackGroup]
      : groups;
  },
);

/** `{ meter, sectionTitle }` for each active meter. The first meter of a property has its name as the title. */
export const selectMeterListItems = createSelector(
  [selectPropertyGroups],
  (groups) =>
    groups.flatMap(({ property, meters }) =>
      meters.map((meter, index) => ({
        meter,
        sectionTitle: index === 0 ? property.name : null,
      })),
    ),
);
