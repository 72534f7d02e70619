/** A task that maps `items` and yields after each, for items too costly for `forEachItem`'s batches. */
export function* mapItems(items, mapItem) {
  const results = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    yield (index + 1) / items.length;
  }
  return results;
}
