import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createFiles } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = createFiles();

function toChunks(...texts) {
  return texts.map((text) => new TextEncoder().encode(text));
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
  await files.shareTextFile({ name: "log.csv", chunks: toChunks("first") });
  await files.shareTextFile({ name: "log.csv", chunks: toChunks("second") });

  expect(await getLastSharedFile().text()).toBe("second");
});

test("writes the chunks in order", async () => {
  await files.shareTextFile({
    name: "log.csv",
    chunks: toChunks("Zäh", "ler"),
  });

  expect(await getLastSharedFile().text()).toBe("Zähler");
});

test("lists the private files that were written and not deleted", async () => {
  await files.writePrivateFile({ name: "a.json", chunks: toChunks("1") });
  await files.writePrivateFile({ name: "b.json", chunks: toChunks("22") });

  files.deletePrivateFile("a.json");

  expect(files.listPrivateFiles()).toMatchObject([{ name: "b.json", size: 2 }]);
});
