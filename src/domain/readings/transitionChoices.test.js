import { buildMeter, buildReading } from "../../../testing/builders";
import { MAIN_REGISTER } from "./registers";
import { listTransitionChoices } from "./transitionChoices";

function listChoices(meterFields, previousValue, value) {
  const previous = buildReading({ value: previousValue });
  return listTransitionChoices(
    buildMeter(meterFields),
    MAIN_REGISTER,
    previous,
    value,
  ).map(({ kind, quantity }) => [kind, quantity.toString()]);
}

test("offers a rollover and a replacement with their usage", () => {
  expect(listChoices({ digits: 5 }, "99990", "10")).toEqual([
    ["rollover", "20"],
    ["replacement", "10"],
  ]);
});

test("offers the replacement first when the counter was far from its maximum", () => {
  expect(listChoices({ digits: 5 }, "5400", "8")).toEqual([
    ["replacement", "8"],
    ["rollover", "94608"],
  ]);
});

test("offers no rollover when the previous value has more digits than the meter", () => {
  expect(listChoices({ digits: 4 }, "99990", "10")).toEqual([
    ["replacement", "10"],
  ]);
});

test("offers the reset first for a heat cost allocator", () => {
  expect(listChoices({ type: "heatCostAllocator" }, "850", "12")[0]).toEqual([
    "reset",
    "12",
  ]);
});

test("offers a tank only a delivery, with its minimum in litres", () => {
  const tank = {
    measurementMode: "tankLevel",
    tankCapacity: "3000",
    tankLevelUnit: "percent",
  };

  expect(listChoices(tank, "29", "85")).toEqual([["delivery", "1680"]]);
});
