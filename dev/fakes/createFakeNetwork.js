import { createEmitter } from "./createEmitter";

export function createFakeNetwork() {
  const emitter = createEmitter();
  let isOnline = true;

  return {
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emitter.emit(isOnline);
    },
  };
}
