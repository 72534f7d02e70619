/*
 * A task is a generator that yields its progress (0 to 1) between batches of
 * work and returns its result. `runTask` runs one synchronously;
 * `runTaskAsync` in src/utils lets the UI render and cancel between batches.
 */

const BATCH_SIZE = 1000;

export function* forEachBatch(items, processBatch) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    processBatch(items.slice(start, start + BATCH_SIZE), start);
    yield Math.min(1, (start + BATCH_SIZE) / items.length);
  }
}

export function forEachItem(items, processItem) {
  return forEachBatch(items, (batch, start) =>
    batch.forEach((item, offset) => processItem(item, start + offset)),
  );
}

/** A task that returns a `Map` from `id` to item. */
export function* indexItemsById(items) {
  const itemsById = new Map();
  yield* forEachItem(items, (item) => itemsById.set(item.id, item));
  return itemsById;
}

/** Yields after each item, for a `mapItem` that is too slow for `forEachItem`. */
export function* mapItems(items, mapItem) {
  const results = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    yield (index + 1) / items.length;
  }
  return results;
}

/** Runs `task` as the part of a parent task from progress `start` to `end`. */
export function* scaleProgress(task, start, end) {
  let step = task.next();
  while (!step.done) {
    yield start + (end - start) * step.value;
    step = task.next();
  }
  return step.value;
}

/** Runs `createTask(item)` for each item in turn and returns the results. */
export function* mapTasks(items, createTask) {
  const results = [];
  for (const [index, item] of items.entries()) {
    const task = createTask(item);
    const start = index / items.length;
    results.push(yield* scaleProgress(task, start, start + 1 / items.length));
  }
  return results;
}

export function runTask(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
