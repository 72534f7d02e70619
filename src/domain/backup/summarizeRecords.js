/** Returns the counts that describe `records`, and the instant of the latest reading or null. */
export function summarizeRecords({
  properties,
  meters,
  readings,
  tariffs,
  reminders,
}) {
  const binnedMeterCount = meters.filter(({ deletedAt }) => deletedAt).length;
  return {
    propertyCount: properties.filter(({ deletedAt }) => !deletedAt).length,
    meterCount: meters.length - binnedMeterCount,
    binnedMeterCount,
    readingCount: readings.length,
    tariffCount: tariffs.length,
    reminderCount: reminders.length,
    latestReadingAt: readings.reduce(
      (latest, { takenAt }) => (latest > takenAt ? latest : takenAt),
      null,
    ),
  };
}
