/** An in-memory stand-in for the MMKV instance. Reuse one instance to simulate a restart. */
export function createFakeStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  let remainingWriteCount = Infinity;

  return {
    contains: (key) => entries.has(key),
    getString: (key) => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    remove: (key) => entries.delete(key),
    set(key, value) {
      if (remainingWriteCount === 0)
        throw new Error(`Failed to set value for key "${key}"!`);
      remainingWriteCount -= 1;
      entries.set(key, value);
    },

    /** Makes `set` throw, after `afterWriteCount` more successful calls. */
    failWrites({ afterWriteCount = 0 } = {}) {
      remainingWriteCount = afterWriteCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
    getEntries: () => Object.fromEntries(entries),
  };
}
