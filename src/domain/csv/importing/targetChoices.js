import { createCompatibilityCheck } from "./meterMatching";
import { canHaveNightRegister } from "./pairRegisters";

/**
 * Returns where else the series at `index` can go: the stored `meters` that no
 * other series uses, and the `dayIndexes` whose night register it can be.
 */
export function listTargetChoices(
  { series, targets, plan },
  index,
  storedMeters,
) {
  const otherTargets = targets.filter((_, otherIndex) => otherIndex !== index);
  const usedMeterIds = new Set(otherTargets.map(({ meterId }) => meterId));
  const usedDayIndexes = new Set(otherTargets.map(({ dayIndex }) => dayIndex));

  function acceptsNightSeries(dayIndex) {
    const { meter } = plan.entries[dayIndex];
    if (!meter || dayIndex === index || usedDayIndexes.has(dayIndex))
      return false;
    if (
      series[dayIndex].readings[0].nightValue ||
      series[index].readings[0].nightValue
    )
      return false;
    return targets[dayIndex].kind === "new"
      ? canHaveNightRegister(meter)
      : meter.hasNightRegister;
  }

  return {
    meters: storedMeters
      .filter(({ id }) => !usedMeterIds.has(id))
      .filter(createCompatibilityCheck(series[index])),
    dayIndexes: [...targets.keys()].filter(acceptsNightSeries),
  };
}
