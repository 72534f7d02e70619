/** Makes every batch of a task fill a time slice, until `jest.restoreAllMocks()`. */
export function simulateSlowTasks() {
  let nowMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (nowMs += 1000));
}
