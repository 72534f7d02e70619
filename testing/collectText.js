import { runTask } from "../src/domain/tasks";

/** Runs the task `createTask(appendText)` and returns the text that it appends. */
export function collectText(createTask) {
  const texts = [];
  runTask(createTask((text) => texts.push(text)));
  return texts.join("");
}
