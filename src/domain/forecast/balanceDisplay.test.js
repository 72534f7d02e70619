import { calculateBalancePositions } from "./balanceDisplay";

test.each([
  [[-25, 25, 75], { low: 0, zero: 0.25, expected: 0.5, high: 1 }],
  [[50, 75, 100], { zero: 0, low: 0.5, expected: 0.75, high: 1 }],
  [[-100, -75, -50], { low: 0, expected: 0.25, high: 0.5, zero: 1 }],
  [[0, 0, 0], { low: 0.5, zero: 0.5, expected: 0.5, high: 0.5 }],
])(
  "positions the balances %j on an axis that includes zero",
  ([low, balance, high], expected) => {
    expect(
      calculateBalancePositions({ balance, balanceRange: { low, high } }),
    ).toEqual(expected);
  },
);
