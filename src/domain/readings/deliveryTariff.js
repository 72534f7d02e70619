import { roundMoney } from "../costs/money";
import { findTariff } from "../costs/validity";
import { toLocalDate } from "../dates";
import { Decimal } from "../decimal";

// Enough to reproduce the invoice total of a household delivery to the cent.
const UNIT_PRICE_DECIMALS = 6;

function isDelivery(reading) {
  return reading?.transition?.kind === "delivery";
}

/** The price of a delivery is the tariff that starts on its date. */
function findDeliveryTariff(tariffs, reading) {
  if (!isDelivery(reading)) return undefined;
  const deliveryDate = toLocalDate(reading.takenAt);
  return tariffs.find(({ validFrom }) => validFrom === deliveryDate);
}

/** Returns the tariff of the delivery of `reading`, unless another delivery on that date shares it. */
function findExclusiveTariff(tariffs, readings, reading) {
  const tariff = findDeliveryTariff(tariffs, reading);
  if (!tariff) return undefined;

  const isShared = readings.some(
    (other) =>
      other.id !== reading.id && findDeliveryTariff(tariffs, other) === tariff,
  );
  return isShared ? undefined : tariff;
}

/** Returns the total price of the delivery of `reading`, or undefined if it has none. */
export function calculateDeliveryCost(tariffs, reading) {
  const tariff = findDeliveryTariff(tariffs, reading);
  return (
    tariff &&
    roundMoney(
      Decimal.mul(tariff.unitPrice, reading.transition.deliveredAmount),
    )
  );
}

/**
 * Returns the tariffs `{ upserts, removals }` that store `deliveryCost`, a total
 * price, when `storedReading` becomes `reading`. A delivery or price that was
 * removed loses its tariff. `defaults` holds the `id` and `currency` of a new tariff.
 */
export function planDeliveryTariff(
  { tariffs, readings, reading, storedReading, deliveryCost },
  defaults,
) {
  const storedTariff = findExclusiveTariff(tariffs, readings, storedReading);
  if (!isDelivery(reading) || deliveryCost == null) {
    return { upserts: [], removals: storedTariff ? [storedTariff] : [] };
  }

  const updatedTariff = findDeliveryTariff(tariffs, reading) ?? storedTariff;
  const baseTariff = updatedTariff ?? findTariff(tariffs, reading.takenAt);
  const tariff = {
    id: updatedTariff?.id ?? defaults.id,
    meterId: reading.meterId,
    validFrom: toLocalDate(reading.takenAt),
    unitPrice: Decimal.div(deliveryCost, reading.transition.deliveredAmount)
      .toDecimalPlaces(UNIT_PRICE_DECIMALS)
      .toString(),
    standingChargeYear: baseTariff?.standingChargeYear ?? "0",
    currency: baseTariff?.currency ?? defaults.currency,
  };
  const isSuperseded = storedTariff && storedTariff !== updatedTariff;
  return { upserts: [tariff], removals: isSuperseded ? [storedTariff] : [] };
}

/**
 * Returns the tariffs `{ upserts, removals }` for the deletion of a reading.
 * The price follows its delivery: it moves to the next reading, or is deleted if
 * there is none. It keeps its date if a later tariff applies to the next reading.
 */
export function planDeliveryTariffDeletion(tariffs, readings, readingId) {
  const index = readings.findIndex(({ id }) => id === readingId);
  const tariff = findExclusiveTariff(tariffs, readings, readings[index]);
  const next = readings[index + 1];
  if (!tariff) return { upserts: [], removals: [] };
  if (!next) return { upserts: [], removals: [tariff] };

  const canMove = findTariff(tariffs, next.takenAt) === tariff;
  const movedTariff = { ...tariff, validFrom: toLocalDate(next.takenAt) };
  return { upserts: canMove ? [movedTariff] : [], removals: [] };
}
