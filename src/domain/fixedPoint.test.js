import { fromFixedPoint, toFixedPoint } from "./fixedPoint";

test.each(["0", "42", "-0.5", "123456789.125", "0.000000000001"])(
  "%s survives a round trip",
  (value) => {
    expect(fromFixedPoint(toFixedPoint(value)).toString()).toBe(value);
  },
);

test("truncates the 13th decimal", () => {
  expect(toFixedPoint("0.0000000000019")).toBe(1n);
});
