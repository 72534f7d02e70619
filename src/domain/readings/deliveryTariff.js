import { roundMoney } from "../costs/money";
import { findTariff } from "../costs/validity";
import { toLocalDate } from "../dates";
import { Decimal } from "../decimal";

// Enough to reproduce the invoice total of a household delivery to the cent.
const UNIT_PRICE_DECIMALS = 6;

/** The price of a delivery is the tariff that starts on its date. */
function findDeliveryTariff(tariffs, reading) {
  if (reading?.transition?.kind !== "delivery") return undefined;
  const deliveryDate = toLocalDate(reading.takenAt);
  return tariffs.find(({ validFrom }) => validFrom === deliveryDate);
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
 * Returns the tariff that stores `deliveryCost`, the total price of the delivery
 * of `reading`. `defaults` holds the `id` and `currency` of a new tariff.
 */
export function createDeliveryTariff(
  { tariffs, reading, storedReading, deliveryCost },
  defaults,
) {
  const storedTariff =
    findDeliveryTariff(tariffs, reading) ??
    findDeliveryTariff(tariffs, storedReading);
  const baseTariff = storedTariff ?? findTariff(tariffs, reading.takenAt);

  return {
    id: storedTariff?.id ?? defaults.id,
    meterId: reading.meterId,
    validFrom: toLocalDate(reading.takenAt),
    unitPrice: Decimal.div(deliveryCost, reading.transition.deliveredAmount)
      .toDecimalPlaces(UNIT_PRICE_DECIMALS)
      .toString(),
    standingChargeYear: baseTariff?.standingChargeYear ?? "0",
    currency: baseTariff?.currency ?? defaults.currency,
  };
}
