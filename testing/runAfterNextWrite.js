/** Calls `callback` once, as soon as the code that next writes to `storage` awaits. */
export function runAfterNextWrite(storage, callback) {
  const { set } = storage;
  storage.set = (key, value) => {
    storage.set = set;
    set(key, value);
    queueMicrotask(callback);
  };
}
