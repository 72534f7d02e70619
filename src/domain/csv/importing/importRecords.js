import { createMeter } from "../../meters/createMeter";
import { forEachItem, mapTasks } from "../../tasks";

/**
 * A task that returns the `upserts` of `plan`: its readings, with the meters and
 * properties that they need. `sortIndex` is that of the first new meter.
 */
export function* createImportRecords(plan, { createId, sortIndex, now }) {
  const propertiesByName = new Map();
  const meters = [];
  const readings = [];

  function getPropertyId(name) {
    if (!propertiesByName.has(name))
      propertiesByName.set(name, { id: createId(), name });
    return propertiesByName.get(name).id;
  }

  function addMeter({ propertyId, propertyName, ...fields }) {
    const identity = {
      id: createId(),
      qrToken: createId(),
      propertyId: propertyId ?? getPropertyId(propertyName),
      sortIndex: sortIndex + meters.length,
    };
    meters.push(createMeter({ ...fields, ...identity }, now));
    return identity.id;
  }

  const entries = plan.entries.filter((entry) => entry.readings.length > 0);
  yield* mapTasks(entries, (entry) => {
    const meterId = entry.meter.id ?? addMeter(entry.meter);
    return forEachItem(entry.readings, ({ line, beforeEvent, ...fields }) => {
      readings.push({ id: createId(), meterId, source: "import", ...fields });
    });
  });
  return { properties: [...propertiesByName.values()], meters, readings };
}
