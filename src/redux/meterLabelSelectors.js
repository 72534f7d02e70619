import { selectMemoizedTranslator } from "./localeSelectors";
import { selectProperties, selectProperty } from "./recordSelectors";

const MAX_NAMED_METER_COUNT = 3;

/** The name of the meter's property when there are several properties, else null. */
export function selectPropertyQualifier(state, meter) {
  const property = selectProperty(state, meter.propertyId);
  return property && selectProperties(state).length > 1 ? property.name : null;
}

/** For example "Gas" or "Gas (Garden flat)". */
export function selectMeterLabel(state, meter) {
  const propertyName = selectPropertyQualifier(state, meter);
  return propertyName ? `${meter.name} (${propertyName})` : meter.name;
}

/** For example "Electricity, Gas, Water and 2 more". */
export function selectMeterListLabel(state, meters) {
  const t = selectMemoizedTranslator(state);
  const names = meters
    .slice(0, MAX_NAMED_METER_COUNT)
    .map((meter) => selectMeterLabel(state, meter))
    .join(", ");
  const count = meters.length - MAX_NAMED_METER_COUNT;
  return count > 0 ? t("reminders.meterList", { names, count }) : names;
}
