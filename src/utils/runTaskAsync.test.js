import { forEachItem, mapTasks } from "../domain/tasks";
import { runTaskAsync, TaskCancelledError } from "./runTaskAsync";

let processedCount;

function createCountingTask(itemCount) {
  return forEachItem(new Array(itemCount).fill(null), () => {
    processedCount += 1;
  });
}

beforeEach(() => {
  processedCount = 0;
  // Each item takes one simulated millisecond.
  jest.spyOn(performance, "now").mockImplementation(() => processedCount);
});

afterEach(() => jest.restoreAllMocks());

test("reports the overall progress of consecutive tasks", async () => {
  const onProgress = jest.fn();

  await runTaskAsync(mapTasks([2000, 1000], createCountingTask), {
    onProgress,
  });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
});

test("reports no progress for a task that fits one time slice", async () => {
  const onProgress = jest.fn();

  await runTaskAsync(createCountingTask(49), { onProgress });

  expect(onProgress).not.toHaveBeenCalled();
});

test("starts no further batch after the signal is aborted", async () => {
  const controller = new AbortController();

  const result = runTaskAsync(createCountingTask(5000), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(processedCount).toBe(1000);
});

test("lets the event loop turn between a long task and its caller", async () => {
  const handleTimeout = jest.fn();
  function* countAndSetTimeout() {
    yield* createCountingTask(50);
    setTimeout(handleTimeout, 0);
  }

  await runTaskAsync(countAndSetTimeout());

  expect(handleTimeout).toHaveBeenCalled();
});
