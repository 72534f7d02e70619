import { importLines } from "../../../../testing/csvImport";

function listErrors(label, monthStep, values) {
  const lines = values.map((value, index) => {
    const date = new Date(Date.UTC(2020, 6 + index * monthStep));
    return `${date.toISOString()},${value}`;
  });
  return importLines([`Date,${label}`, ...lines]).plan.errors;
}

test.each([
  ["Gas", 1, [7012, 7190, 73401]],
  ["Water", 12, [100, 200, 3000]],
  ["Strom HT,Strom NT", 1, ["9100,4100", "9300,4180", "9500,42511"]],
])(
  "reports an extra digit in the last row of %s",
  (label, monthStep, values) => {
    expect(listErrors(label, monthStep, values)).toMatchObject([
      { line: 4, code: "implausiblyHigh" },
    ]);
  },
);

test.each([
  ["the first winter of a new meter", 2, [0, 6, 600]],
  ["the winter of a large building", 2, [7000, 7010, 11000]],
  ["a high usage that earlier rows confirm", 1, [0, 2000, 12000]],
])("accepts %s", (_description, monthStep, values) => {
  expect(listErrors("Gas", monthStep, values)).toEqual([]);
});

test("accepts any last value in the app's own export", () => {
  const cells = ["7012,5,0", "7190,5,0", "73401,5,0"];

  expect(listErrors("value,digits,decimals", 1, cells)).toEqual([]);
});
