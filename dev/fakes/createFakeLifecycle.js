import { createEmitter } from "./createEmitter";

export function createFakeLifecycle() {
  const { subscribe, emit } = createEmitter();
  return { subscribeToForeground: subscribe, enterForeground: emit };
}
