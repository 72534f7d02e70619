import { MAIN_REGISTER, NIGHT_REGISTER } from "../readings/registers";

/*
 * The columns of the app's own CSV format. `field` is the record field and
 * `type` is "text", "decimal", "integer" or "boolean". A column's name is also
 * its role in an import mapping.
 */

export const BASE_COLUMN_NAMES = [
  "meter_name",
  "meter_type",
  "date",
  "value",
  "note",
];

export const METER_COLUMNS = [
  { name: "property", field: "propertyName", type: "text" },
  { name: "meter_number", field: "number", type: "text" },
  { name: "unit", field: "unit", type: "text" },
  { name: "digits", field: "digits", type: "integer" },
  { name: "decimals", field: "decimals", type: "integer" },
  { name: "meter_id", field: "id", type: "text" },
];

/** Exported only if a meter in the file has the field. */
export const OPTIONAL_METER_COLUMNS = [
  { name: "used_for_heating", field: "isUsedForHeating", type: "boolean" },
  { name: "feed_in", field: "isFeedIn", type: "boolean" },
  { name: "calorific_value", field: "calorificValue", type: "decimal" },
  { name: "calorific_unit", field: "calorificUnit", type: "text" },
  { name: "correction_factor", field: "correctionFactor", type: "decimal" },
  { name: "tank_capacity", field: "tankCapacity", type: "decimal" },
  { name: "tank_level_unit", field: "tankLevelUnit", type: "text" },
];

const MAIN_TRANSITION_COLUMNS = [
  { name: "transition", field: "kind", type: "text" },
  { name: "rollover_digits", field: "digits", type: "integer" },
  { name: "old_final_value", field: "oldFinalValue", type: "decimal" },
  { name: "new_initial_value", field: "newInitialValue", type: "decimal" },
  { name: "old_meter_number", field: "oldNumber", type: "text" },
  { name: "new_meter_number", field: "newNumber", type: "text" },
  { name: "reset_final_value", field: "finalValue", type: "decimal" },
  { name: "delivered_amount", field: "deliveredAmount", type: "decimal" },
  { name: "carried_offset", field: "carriedOffset", type: "decimal" },
];

/** Keyed by the reading field that holds the transition. The first column is its kind. */
export const TRANSITION_COLUMNS = {
  [MAIN_REGISTER.transitionKey]: MAIN_TRANSITION_COLUMNS,
  [NIGHT_REGISTER.transitionKey]: MAIN_TRANSITION_COLUMNS.map((column) => ({
    ...column,
    name: `night_${column.name}`,
  })),
};

export const NIGHT_VALUE_COLUMN = {
  name: "night_value",
  field: "nightValue",
  type: "decimal",
};

export const COLUMN_NAMES = [
  ...BASE_COLUMN_NAMES,
  ...[
    ...METER_COLUMNS,
    ...OPTIONAL_METER_COLUMNS,
    NIGHT_VALUE_COLUMN,
    ...Object.values(TRANSITION_COLUMNS).flat(),
  ].map(({ name }) => name),
];
