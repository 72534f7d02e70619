import { mapItems } from "../domain/tasks";
import { createTextWriter, FileTooLargeError } from "./createTextWriter";

async function writeTexts(texts, maxByteCount) {
  const chunks = [];
  const createTask = (appendText) => mapItems(texts, appendText);
  const writeContent = createTextWriter(createTask, {}, maxByteCount);
  await writeContent((bytes) => chunks.push(bytes));
  return Buffer.concat(chunks).toString();
}

test("writes a text of exactly maxByteCount bytes", async () => {
  expect(await writeTexts(["12 ", "€"], 6)).toBe("12 €");
});

test("rejects a text that is one byte over maxByteCount", async () => {
  await expect(writeTexts(["12 ", "€"], 5)).rejects.toThrow(FileTooLargeError);
});
