import { createMeter } from "./createMeter";

const NOW = new Date("2025-04-20T12:00:00Z");

test("gives a gas meter a volume counter, gas factors and the heating flag", () => {
  expect(createMeter({ type: "gas" }, NOW)).toMatchObject({
    unit: "m3",
    digits: 5,
    decimals: 3,
    calorificValue: "11.2",
    correctionFactor: "0.95",
    isUsedForHeating: true,
  });
});

test("gives no gas factors to a gas meter that counts kWh", () => {
  expect(createMeter({ type: "gas", unit: "kWh" }, NOW)).not.toHaveProperty(
    "calorificValue",
  );
});

test("prefers a passed field to the default of the type", () => {
  expect(createMeter({ type: "water", digits: 8 }, NOW).digits).toBe(8);
});

test("starts the billing year on 1 January in the device's time zone", () => {
  setTimeZone("Australia/Sydney");

  const meter = createMeter(
    { type: "water" },
    new Date("2025-12-31T14:00:00Z"),
  );

  expect(meter.billingStart).toBe("2026-01-01");
});
