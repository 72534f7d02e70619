import { buildMeter } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { calculateTankStatus } from "./tankStatus";

const TEN_A_DAY = { "2025-03-01": "2000", "2025-03-31": "1700" };

function getStatus(levelsByTakenAt, meterFields) {
  const meter = buildMeter({
    type: "heatingOil",
    unit: "l",
    measurementMode: "tankLevel",
    tankCapacity: "3025",
    ...meterFields,
  });
  return calculateTankStatus(meter, buildReadingSeries(levelsByTakenAt));
}

test("converts a level in percent to litres", () => {
  const { level, fillRatio } = getStatus(
    { "2025-03-01": "40" },
    { tankLevelUnit: "percent" },
  );

  expect([level, fillRatio].map(String)).toEqual(["1210", "0.4"]);
});

test("finds the date on which a fifth of the capacity is left", () => {
  expect(getStatus(TEN_A_DAY).runLowDate).toBe("2025-07-18");
});

test("lasts through the summer when used for heating", () => {
  expect(getStatus(TEN_A_DAY, { isUsedForHeating: true }).runLowDate).toBe(
    "2025-12-05",
  );
});

test("has no date with one reading", () => {
  expect(getStatus({ "2025-03-01": "2000" }).runLowDate).toBeNull();
});

test("has no date without usage", () => {
  expect(
    getStatus({ "2025-03-01": "2000", "2025-03-31": "2000" }).runLowDate,
  ).toBeNull();
});

test("is low at a fifth of the capacity", () => {
  expect(
    getStatus({ "2025-03-01": "2000", "2025-03-31": "605" }),
  ).toMatchObject({ isLow: true, runLowDate: null });
});
