import { paginateSections } from "./pagination";

function getPageRowHeights(rowHeightsBySection) {
  const sections = rowHeightsBySection.map((heights) => ({
    headerHeight: 20,
    rows: heights.map((height) => ({ height })),
  }));
  return paginateSections(sections, 100).map((page) =>
    page.map(({ rows }) => rows.map((row) => row.height)),
  );
}

test("keeps sections that fit on one page", () => {
  expect(getPageRowHeights([[30], [10, 20]])).toEqual([[[30], [10, 20]]]);
});

test("reserves the header's height on every page of a section", () => {
  expect(getPageRowHeights([[40, 40, 40, 40, 10]])).toEqual([
    [[40, 40]],
    [[40, 40]],
    [[10]],
  ]);
});

test("moves a section to the next page if fewer than three of its rows fit", () => {
  expect(getPageRowHeights([[40], [10, 10, 10, 10]])).toEqual([
    [[40]],
    [[10, 10, 10, 10]],
  ]);
});

test("gives a row that is taller than a page a page of its own", () => {
  expect(getPageRowHeights([[500, 10]])).toEqual([[[500]], [[10]]]);
});

test("omits a section without rows", () => {
  expect(getPageRowHeights([[], [10]])).toEqual([[[10]]]);
});
