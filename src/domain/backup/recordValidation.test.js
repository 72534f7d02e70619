import {
  buildMeter,
  buildReading,
  buildReminder,
  buildTariff,
} from "../../../testing/builders";
import { isValidRecord } from "./recordValidation";

test.each([
  { transition: { kind: "rollover", digits: 5, carriedOffset: "-12.5" } },
  { transition: { kind: "reset", finalValue: "900" } },
  { transition: { kind: "delivery", deliveredAmount: "500" } },
  { nightValue: "7", nightTransition: { kind: "rollover" } },
])("accepts a reading with %j", (fields) => {
  expect(isValidRecord("readings", buildReading(fields))).toBe(true);
});

test.each([
  { id: "a/b" },
  { id: "constructor" },
  { value: "-1" },
  { value: "1e3" },
  { takenAt: "2025-01-01" },
  { takenAt: "2025-02-30T00:00:00.000Z" },
  { transition: { kind: "toString" } },
  { transition: { kind: "rollover", newInitialValue: "." } },
  { transition: { kind: "replacement", oldFinalValue: "5" } },
])("rejects a reading with %j", (fields) => {
  expect(isValidRecord("readings", { ...buildReading(), ...fields })).toBe(
    false,
  );
});

test.each([
  { type: "steam" },
  { digits: 10 },
  { billingStart: "2025-02-29" },
  { measurementMode: "tankLevel" },
  { calorificValue: "11.2" },
  { previousGasFactors: [null] },
])("rejects a meter with %j", (fields) => {
  expect(isValidRecord("meters", buildMeter(fields))).toBe(false);
});

test("rejects a tariff in an unsupported currency", () => {
  expect(isValidRecord("tariffs", buildTariff({ currency: "JPY" }))).toBe(
    false,
  );
});

test("rejects a repeating reminder without an interval", () => {
  const reminder = buildReminder({ kind: "repeating", date: "2025-01-01" });

  expect(isValidRecord("reminders", reminder)).toBe(false);
});

test("rejects an unknown record type", () => {
  expect(isValidRecord("entitlement", buildMeter())).toBe(false);
});
