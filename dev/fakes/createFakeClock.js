/** A clock that stands still until `setNow` moves it. */
export function createFakeClock(initialNow) {
  let now = initialNow;

  return {
    getNow: () => new Date(now),
    setNow(nextNow) {
      now = nextNow;
    },
  };
}
