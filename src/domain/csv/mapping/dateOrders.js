import { DATE_ORDERS, parseDateCell } from "../cells/dateCell";

/** Files are usually sorted by date, in either direction. */
function countUnsortedRows(rows, column, dateOrder) {
  const dates = rows
    .map(({ cells }) => parseDateCell(cells[column], dateOrder))
    .filter(Boolean);
  const countSteps = (sign) =>
    dates.filter((date, index) => Math.sign(date - dates[index - 1]) === sign)
      .length;
  return Math.min(countSteps(1), countSteps(-1));
}

export function guessDateOrder(rows, column, orders) {
  const counts = orders.map((order) => countUnsortedRows(rows, column, order));
  return orders[counts.indexOf(Math.min(...counts))];
}

/**
 * For a `column` with dates such as "24-01-15", returns the `orders` that give
 * the most valid dates up to `now`, and an `ambiguousRow` on which they differ.
 */
export function scanShortDates(rows, column, now) {
  const parseTime = ({ cells }, order) =>
    parseDateCell(cells[column], order)?.getTime();
  const counts = DATE_ORDERS.map(
    (order) => rows.filter((row) => parseTime(row, order) <= now).length,
  );
  const maxCount = Math.max(...counts);
  // One invalid date among several may be a typing error, so it excludes no order.
  const minCount = maxCount > 2 ? maxCount - 1 : maxCount;
  const orders = DATE_ORDERS.filter((_, index) => counts[index] >= minCount);

  const meaningCounts = rows.map(
    (row) =>
      new Set(orders.map((order) => parseTime(row, order)).filter(Boolean))
        .size,
  );
  const index = meaningCounts.indexOf(Math.max(2, ...meaningCounts));
  return { orders, ambiguousRow: rows[index] };
}
