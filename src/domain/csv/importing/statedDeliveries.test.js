import {
  buildDailyLines,
  importLines,
  listUsage,
  parseLines,
} from "../../../../testing/csvImport";

function listTankUsage(lines) {
  const { records } = importLines(lines, {
    targetOverrides: { 0: { newMeter: { tankCapacity: "3000" } } },
  });
  return listUsage(records);
}

test.each([
  "Level;Delivered",
  "Litres;Refill",
  "Bestand;Lieferung",
  "Stand;getankt",
  "Value;Delivered",
  "Value;Delivered amount",
])("adds the delivered amount in %s to the usage", (labels) => {
  const lines = buildDailyLines(labels, ["2000;", "2200;500"]);

  expect(listTankUsage(lines)).toEqual(["300"]);
});

test.each([
  ["a level that still falls", ["2000;0", "1900;500"], ["600"]],
  ["rows of their own", ["2000;", ";200", ";300", "2200;"], ["300"]],
  ["the level before it", ["900;", "500;2000", "2300;"], ["400", "200"]],
  ["levels in percent", ["50;", "60;500"], ["200"]],
  ["a thousands separator", ["900;", "2200;1.500"], ["200"]],
  ["an amount below the rise", ["2000;", "2600;500", "2500;"], ["0", "100"]],
])("reads deliveries with %s", (_description, cells, expectedUsage) => {
  const lines = buildDailyLines("Tank;Delivered", cells);

  expect(listTankUsage(lines)).toEqual(expectedUsage);
});

test("counts a delivery once if two rows at one time state it", () => {
  const lines = buildDailyLines("Tank;Delivered", ["2000;", "1700;500"]);

  expect(listTankUsage([...lines, "2025-01-02;2200;500"])).toEqual(["300"]);
});

test("does not take the cost of a delivery for its amount", () => {
  const lines = buildDailyLines("Tank;Delivery cost", ["2000;", "1900;500"]);

  expect(listTankUsage(lines)).toEqual(["100"]);
});

test("reports an amount that is not a number", () => {
  const lines = buildDailyLines("Tank;Refill", ["900;500", "1800;full"]);

  expect(parseLines(lines).errors).toEqual([
    { line: 3, code: "invalidDelivery", text: "full" },
  ]);
});

test("keeps an electricity counter that is labelled as delivered", () => {
  const lines = buildDailyLines("Bezug;Lieferung", ["100;10", "120;25"]);

  expect(parseLines(lines).series).toHaveLength(2);
});
