import { buildMeter, buildTariff } from "../../../testing/builders";
import {
  alignFirstRecord,
  getDefaultValidFrom,
  listValidityPeriods,
} from "./validity";

const NOW = new Date("2025-04-20T12:00:00Z");

test("starts a meter's first record with the current billing period", () => {
  expect(
    getDefaultValidFrom(buildMeter({ billingStart: "2022-09-15" }), [], NOW),
  ).toBe("2024-09-15");
});

test("starts a later record today", () => {
  expect(getDefaultValidFrom(buildMeter(), [buildTariff()], NOW)).toBe(
    "2025-04-20",
  );
});

test("ends each period on the day before the next one", () => {
  const tariffs = ["2024-01-01", "2024-03-01"].map((validFrom) =>
    buildTariff({ validFrom }),
  );

  expect(
    listValidityPeriods(tariffs, NOW).map(({ lastDate }) => lastDate),
  ).toEqual([null, "2024-02-29"]);
});

test("marks the upcoming and the current period", () => {
  const tariffs = ["2024-01-01", "2025-04-20", "2025-04-21"].map((validFrom) =>
    buildTariff({ validFrom }),
  );

  expect(listValidityPeriods(tariffs, NOW)).toMatchObject([
    { isUpcoming: true, isCurrent: false },
    { isUpcoming: false, isCurrent: true },
    { isUpcoming: false, isCurrent: false },
  ]);
});

describe("after a billing start of 1 January is corrected", () => {
  function alignTariff(validFrom, billingStart) {
    return alignFirstRecord([buildTariff({ validFrom })], {
      meter: buildMeter({ billingStart: "2025-01-01" }),
      updatedMeter: buildMeter({ billingStart }),
      now: NOW,
    });
  }

  test("a record from 1 January moves to the earlier start", () => {
    expect(alignTariff("2025-01-01", "2024-10-01")).toMatchObject([
      { validFrom: "2024-10-01" },
    ]);
  });

  test("a record that covers the new period stays", () => {
    expect(alignTariff("2025-01-01", "2025-03-01")).toEqual([]);
  });

  test("a record with a date of the user's choice stays", () => {
    expect(alignTariff("2025-02-15", "2024-10-01")).toEqual([]);
  });
});
