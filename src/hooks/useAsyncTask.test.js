import { act, renderHook } from "@testing-library/react-native";

import { createFakeCrashReporter } from "../../dev/fakes/createFakeCrashReporter";
import { ServicesContext } from "../context/ServicesContext";
import { TaskCancelledError } from "../utils/runTaskAsync";
import { useAsyncTask } from "./useAsyncTask";

function waitUntilCancelled({ signal, onProgress }) {
  onProgress(0.4);
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new TaskCancelledError()));
  });
}

function renderRunningTask() {
  const services = { crashReporter: createFakeCrashReporter() };
  const { result, unmount } = renderHook(useAsyncTask, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  let outcome;
  act(() => {
    outcome = result.current.run(waitUntilCancelled, "readFailed");
  });
  return { result, unmount, outcome };
}

test("exposes the progress of the operation", () => {
  const { result } = renderRunningTask();

  expect(result.current).toMatchObject({ isRunning: true, progress: 0.4 });
});

test("ends without an error when it is cancelled", async () => {
  const { result } = renderRunningTask();

  await act(async () => result.current.cancel());

  expect(result.current).toMatchObject({
    isRunning: false,
    progress: null,
    error: null,
  });
});

test("cancels the operation on unmount", async () => {
  const { unmount, outcome } = renderRunningTask();

  unmount();

  expect(await outcome).toBeNull();
});

test("ignores a second operation, as from a double tap", async () => {
  const { result } = renderRunningTask();
  const operation = jest.fn();

  await result.current.run(operation);

  expect(operation).not.toHaveBeenCalled();
});
