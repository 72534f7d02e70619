import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { mapItems } from "../domain/tasks";
import { createTextWriter } from "../utils/createTextWriter";
import { TaskCancelledError } from "../utils/runTaskAsync";
import { createFiles } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = createFiles();

function createWriter(...texts) {
  return createTextWriter((appendText) => mapItems(texts, appendText));
}

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test("returns a picked file under its original name, with its size", async () => {
  const copy = new File(Paths.cache, "random-name");
  copy.create();
  copy.write("12345");
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "log.csv", uri: copy.uri }],
  });

  expect(await files.pickFile()).toMatchObject({ name: "log.csv", size: 5 });
});

test("returns null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("shares the new text when a name is exported twice", async () => {
  await files.shareTextFile({
    name: "log.csv",
    writeContent: createWriter("first"),
  });
  await files.shareTextFile({
    name: "log.csv",
    writeContent: createWriter("second"),
  });

  expect(await getLastSharedFile().text()).toBe("second");
});

test("writes the appended texts in order", async () => {
  await files.shareTextFile({
    name: "log.csv",
    writeContent: createWriter("Zäh", "ler"),
  });

  expect(await getLastSharedFile().text()).toBe("Zähler");
});

test("leaves no partial file when an export is cancelled", async () => {
  async function writeContent(writeBytes) {
    writeBytes(new Uint8Array([49]));
    throw new TaskCancelledError();
  }

  await expect(
    files.shareTextFile({ name: "log.csv", writeContent }),
  ).rejects.toThrow(TaskCancelledError);

  expect(new Directory(Paths.cache, "exports").list()).toEqual([]);
});

test("lists the private files that were written and not deleted", async () => {
  await files.writePrivateFile({
    name: "a.json",
    writeContent: createWriter("1"),
  });
  await files.writePrivateFile({
    name: "b.json",
    writeContent: createWriter("22"),
  });

  files.deletePrivateFile("a.json");

  expect(files.listPrivateFiles()).toMatchObject([{ name: "b.json", size: 2 }]);
});
