const SIMULATED_DURATION_MS = 1000;

/**
 * Suspends the task of `runTaskAsync` that makes call number `callNumber` of
 * `service[methodName]`, so that its progress stays visible. That call appears
 * to be slow, and the timer that would continue the task is intercepted.
 * Returns a function that resumes the task.
 */
export function pauseTask(service, methodName, callNumber = 1) {
  const method = service[methodName];
  let callCount = 0;
  let timerCallback;

  function interceptNextTimer() {
    const { setTimeout } = globalThis;
    globalThis.setTimeout = (callback) => {
      globalThis.setTimeout = setTimeout;
      timerCallback = callback;
    };
  }

  service[methodName] = (...args) => {
    callCount += 1;
    if (callCount === callNumber) {
      const getNowMs = performance.now.bind(performance);
      performance.now = () => getNowMs() + SIMULATED_DURATION_MS;
      interceptNextTimer();
    }
    return method(...args);
  };

  return () => timerCallback();
}
