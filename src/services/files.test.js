import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createFiles } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = createFiles();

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
  await files.shareTextFile({ name: "log.csv", text: "first" });
  await files.shareTextFile({ name: "log.csv", text: "second" });

  expect(await getLastSharedFile().text()).toBe("second");
});

test("lists the private files that were written and not deleted", async () => {
  await files.writePrivateFile({ name: "a.json", text: "1" });
  await files.writePrivateFile({ name: "b.json", text: "22" });

  files.deletePrivateFile("a.json");

  expect(files.listPrivateFiles()).toMatchObject([{ name: "b.json", size: 2 }]);
});
