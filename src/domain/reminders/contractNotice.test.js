import { buildMeter } from "../../../testing/builders";
import {
  calculateLastCancellationDate,
  listContractNotices,
} from "./contractNotice";

test.each([
  ["2025-12-31", 6, "weeks", "2025-11-19"],
  ["2025-12-31", 1, "months", "2025-11-30"],
  ["2025-12-31", 3, "months", "2025-09-30"],
  ["2025-06-30", 1, "months", "2025-05-31"],
  ["2025-02-28", 1, "months", "2025-01-31"],
  ["2025-03-30", 1, "months", "2025-02-28"],
  ["2025-06-14", 1, "months", "2025-05-14"],
])(
  "a contract ending on %s with %i %s of notice can be cancelled until %s",
  (contractEnd, count, unit, expectedDate) => {
    expect(
      calculateLastCancellationDate({
        contractEnd,
        noticePeriod: { count, unit },
      }),
    ).toBe(expectedDate);
  },
);

test("without a notice period, the last day is the contract end", () => {
  expect(calculateLastCancellationDate({ contractEnd: "2025-12-31" })).toBe(
    "2025-12-31",
  );
});

test("lists the open deadlines of meters outside the bin, earliest first", () => {
  const meters = [
    buildMeter({ id: "later", contractEnd: "2025-12-31" }),
    buildMeter({ id: "today", contractEnd: "2025-06-01" }),
    buildMeter({ id: "passed", contractEnd: "2025-05-31" }),
    buildMeter({
      id: "binned",
      contractEnd: "2025-12-31",
      deletedAt: "2025-05-20T00:00:00.000Z",
    }),
    buildMeter({ id: "without-contract" }),
  ];

  expect(
    listContractNotices(meters, "2025-06-01").map(({ meter }) => meter.id),
  ).toEqual(["today", "later"]);
});
