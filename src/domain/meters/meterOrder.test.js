import { getNextSortIndex, reorderMeters } from "./meterOrder";

test("gives the first meter sortIndex 0", () => {
  expect(getNextSortIndex([])).toBe(0);
});

test("puts a new meter after the highest sortIndex", () => {
  expect(getNextSortIndex([{ sortIndex: 7 }, { sortIndex: 2 }])).toBe(8);
});

test("returns only the meters whose sortIndex changes", () => {
  const meters = [
    { id: "a", sortIndex: 0 },
    { id: "b", sortIndex: 1 },
    { id: "c", sortIndex: 2 },
  ];

  expect(reorderMeters(meters, 2, 1)).toEqual([
    { id: "c", sortIndex: 1 },
    { id: "b", sortIndex: 2 },
  ]);
});

test("reorders meters that have the same sortIndex", () => {
  const meters = [
    { id: "a", sortIndex: 0 },
    { id: "b", sortIndex: 0 },
  ];

  expect(reorderMeters(meters, 0, 1)).toEqual([{ id: "a", sortIndex: 1 }]);
});
