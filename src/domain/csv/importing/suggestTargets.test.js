import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../../../testing/builders";
import { buildDailyLines, importLines } from "../../../../testing/csvImport";
import { getFileTitle } from "./suggestTargets";

test.each([
  ["Gaszähler (kWh)", { type: "gas", unit: "kWh" }],
  ["Warmwasser", { type: "water", unit: "m3" }],
  ["Wärmepumpe", { type: "electricity", unit: "kWh" }],
  ["Einspeisung", { type: "electricity", isFeedIn: true }],
  [
    "Tank level in %",
    {
      type: "heatingOil",
      measurementMode: "tankLevel",
      tankLevelUnit: "percent",
    },
  ],
])("suggests a new meter for the label %j", (label, expected) => {
  expect(importLines(buildDailyLines(label, [5])).targets).toMatchObject([
    { kind: "new", newMeter: { name: label, ...expected } },
  ]);
});

test("takes the name and the type from the file's name if the label is generic", () => {
  const { targets } = importLines(buildDailyLines("Zählerstand", [5]), {
    fileTitle: "Gas Keller",
  });

  expect(targets[0].newMeter).toMatchObject({
    name: "Gas Keller",
    type: "gas",
  });
});

test.each([
  ["Wasser", "Wasser"],
  ["Created on Monday", "export"],
])(
  "given the title row %j in export.csv, the file's title is %j",
  (title, expected) => {
    expect(getFileTitle({ title }, "export.csv")).toBe(expected);
  },
);

test("suggests an NT column as the night register of its HT column", () => {
  const { targets } = importLines(
    buildDailyLines("Strom NT;Gas;Strom HT", ["1;2;3"]),
  );

  expect(targets[0]).toMatchObject({ kind: "night", dayIndex: 2 });
});

test("names a meter with two registers without the register", () => {
  const { records } = importLines(
    buildDailyLines("Strom (HT);Strom (NT)", ["1;2"]),
  );

  expect(records.meters).toMatchObject([{ name: "Strom" }]);
});

test("matches the meter of the same name in the stated property", () => {
  const stored = {
    properties: [
      buildProperty({ id: "north", name: "North" }),
      buildProperty({ id: "south", name: "South" }),
    ],
    meters: [
      buildMeter({ id: "a", propertyId: "north" }),
      buildMeter({ id: "b", propertyId: "south" }),
    ],
  };

  const { targets } = importLines(
    ["property,meter_name,date,value", "south,ELECTRICITY,2025-01-01,5"],
    { stored },
  );

  expect(targets).toMatchObject([{ kind: "existing", meterId: "b" }]);
});

test("does not match a meter of the same name that counts another unit", () => {
  const stored = { meters: [buildMeter({ unit: "kWh" })] };

  const { targets } = importLines(
    ["meter_name,unit,date,value", "Electricity,MWh,2025-01-01,5"],
    { stored },
  );

  expect(targets[0].kind).toBe("new");
});

test("matches a renamed meter that already holds readings of the file", () => {
  const stored = {
    meters: [buildMeter({ name: "Renamed" })],
    readings: [buildReading({ takenAt: "2025-01-01", value: "100" })],
  };

  const { targets } = importLines(buildDailyLines("Value", [100, 200]), {
    stored,
  });

  expect(targets).toMatchObject([{ kind: "existing", meterId: "meter-1" }]);
});

test("suggests the only meter without readings for a single unnamed series", () => {
  const { targets } = importLines(buildDailyLines("Value", [5]), {
    stored: { meters: [buildMeter()] },
  });

  expect(targets).toMatchObject([{ kind: "existing", meterId: "meter-1" }]);
});

test("leaves out a series of usage", () => {
  expect(importLines(buildDailyLines("Usage", [8, 6, 9])).targets[0].kind).toBe(
    "skip",
  );
});
