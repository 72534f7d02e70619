import { readTextFile } from "./readTextFile";

function buildFile(bytes) {
  return { size: bytes.length, readBytes: async () => bytes };
}

test("decodes UTF-8 and drops the byte order mark", async () => {
  const file = buildFile(Buffer.from("\uFEFFZähler", "utf8"));

  expect(await readTextFile(file, 1)).toEqual({ text: "Zähler" });
});

test("decodes characters that span two chunks", async () => {
  const text = "€".repeat(50_000);

  expect(await readTextFile(buildFile(Buffer.from(text)), 1)).toEqual({ text });
});

test("rejects a file that ends within a character", async () => {
  const file = buildFile(Buffer.from("12 €").subarray(0, -1));

  expect(await readTextFile(file, 1)).toEqual({ error: { code: "notUtf8" } });
});

test.each([
  ["latin1", "Zähler"],
  ["utf16le", "\uFEFFdate"],
])("rejects %s", async (encoding, text) => {
  const file = buildFile(Buffer.from(text, encoding));

  expect(await readTextFile(file, 1)).toEqual({ error: { code: "notUtf8" } });
});

test("rejects a file over the limit without reading it", async () => {
  const file = { size: 50_000_001, readBytes: jest.fn() };

  expect(await readTextFile(file, 50)).toEqual({
    error: { code: "tooLarge", maxMegabytes: 50 },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});
