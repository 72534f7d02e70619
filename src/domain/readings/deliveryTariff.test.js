import { buildReading, buildTariff } from "../../../testing/builders";
import {
  planDeliveryTariff,
  planDeliveryTariffDeletion,
} from "./deliveryTariff";

const TRANSITION = { kind: "delivery", deliveredAmount: "500" };
const DELIVERY = buildReading({
  takenAt: "2025-04-01",
  transition: TRANSITION,
});
const DELIVERY_TARIFF = buildTariff({ validFrom: "2025-04-01" });
const NO_CHANGES = { upserts: [], removals: [] };

test("leaves one tariff when a delivery moves to the date of another tariff", () => {
  const changes = planDeliveryTariff({
    tariffs: [
      DELIVERY_TARIFF,
      buildTariff({ id: "later", validFrom: "2025-04-03" }),
    ],
    readings: [DELIVERY],
    storedReading: DELIVERY,
    reading: { ...DELIVERY, takenAt: "2025-04-03T00:00:00.000Z" },
    deliveryCost: "540",
  });

  expect(changes).toMatchObject({
    upserts: [{ id: "later", unitPrice: "1.08" }],
    removals: [DELIVERY_TARIFF],
  });
});

test("keeps the tariff of that date for a new delivery without a price", () => {
  expect(
    planDeliveryTariff({
      tariffs: [DELIVERY_TARIFF],
      readings: [],
      reading: DELIVERY,
    }),
  ).toEqual(NO_CHANGES);
});

describe("deleting a delivery's reading", () => {
  const next = buildReading({ takenAt: "2025-05-01" });

  test("moves the price to the next reading", () => {
    const { upserts } = planDeliveryTariffDeletion(
      [DELIVERY_TARIFF],
      [DELIVERY, next],
      DELIVERY.id,
    );

    expect(upserts).toEqual([{ ...DELIVERY_TARIFF, validFrom: "2025-05-01" }]);
  });

  test("does not move the price past a later tariff", () => {
    const tariffs = [DELIVERY_TARIFF, buildTariff({ validFrom: "2025-04-15" })];

    expect(
      planDeliveryTariffDeletion(tariffs, [DELIVERY, next], DELIVERY.id),
    ).toEqual(NO_CHANGES);
  });

  test("keeps a price that another delivery on that date shares", () => {
    const second = buildReading({
      takenAt: "2025-04-01T12:00:00Z",
      transition: TRANSITION,
    });

    expect(
      planDeliveryTariffDeletion(
        [DELIVERY_TARIFF],
        [DELIVERY, second],
        second.id,
      ),
    ).toEqual(NO_CHANGES);
  });
});
