export function createFakeHaptics() {
  const events = [];

  return {
    notifySuccess: () => events.push("success"),
    notifySelection: () => events.push("selection"),
    getEvents: () => events,
  };
}
