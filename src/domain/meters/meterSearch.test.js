import { filterPropertyGroups } from "./meterSearch";

const groups = [
  {
    property: { name: "Hafenstraße 48" },
    meters: [{ name: "Küche" }, { name: "Gas", number: "7GMT 0008 204" }],
  },
  { property: { name: "Lindenallee 12" }, meters: [{ name: "Gas cellar" }] },
];

test.each([
  ["KUCHE", ["Küche"]],
  ["hafenstrasse", ["Küche", "Gas"]],
  ["gas linden", ["Gas cellar"]],
  ["0008204", ["Gas"]],
  ["  ", ["Küche", "Gas", "Gas cellar"]],
])("finds the meters for %j", (query, expected) => {
  const names = filterPropertyGroups(groups, query).flatMap(({ meters }) =>
    meters.map((meter) => meter.name),
  );

  expect(names).toEqual(expected);
});

test("omits a property without a match", () => {
  expect(filterPropertyGroups(groups, "sauna")).toEqual([]);
});
