import { supportsTariffCheck } from "../forecast/tariffCheck";

export const METERS_LINK = "meterblick://meters";
export const REMINDERS_LINK = "meterblick://reminders";

export function buildReadingLink(meter) {
  return `meterblick://reading/${encodeURIComponent(meter.id)}`;
}

/** Returns the link that a tap opens. The Reminders tab lists meters that share no other screen. */
export function buildNotificationLink({ kind, meters }) {
  if (kind === "trialEnd") return "meterblick://pro";

  const [meter] = meters;
  if (kind === "contractNotice") {
    const hasTariffCheck = meters.length === 1 && supportsTariffCheck(meter);
    return hasTariffCheck
      ? `meterblick://tariff-check/${encodeURIComponent(meter.id)}`
      : REMINDERS_LINK;
  }
  if (meters.length === 1) return buildReadingLink(meter);

  const isOneProperty = meters.every(
    ({ propertyId }) => propertyId === meter.propertyId,
  );
  return isOneProperty
    ? `meterblick://read-all/${encodeURIComponent(meter.propertyId)}`
    : REMINDERS_LINK;
}
