import { calculateTicks, findMaxValue } from "./chartScale";

test.each([
  [195, [0, 100, 200]],
  [200, [0, 100, 200]],
  [201, [0, 150, 300]],
  [0.9, [0, 0.5, 1]],
  [0, [0, 1, 2]],
])("scales a maximum of %s to the ticks %j", (maxValue, expected) => {
  expect(calculateTicks(maxValue)).toEqual(expected);
});

test("includes markers in the maximum", () => {
  expect(findMaxValue([{ value: 5, markerValue: 9 }, { value: 7 }])).toBe(9);
});
