import { printAsync, printToFileAsync } from "expo-print";

import { createPrinter } from "./printer";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

const DOCUMENT = {
  html: "<p>Gas</p>",
  fileName: "Gas.pdf",
  paper: { width: 595, height: 842, margin: 42 },
};
const EXPECTED_OPTIONS = {
  html: "<p>Gas</p>",
  width: 595,
  height: 842,
  margins: { top: 42, right: 42, bottom: 42, left: 42 },
  textZoom: 100,
};

const files = { shareFile: jest.fn() };
const printer = createPrinter({ files });

beforeEach(() => {
  jest.resetAllMocks();
  printToFileAsync.mockResolvedValue({
    uri: "file:///cache/Print/1.pdf",
    numberOfPages: 1,
  });
});

test("prints with the paper size and margins", async () => {
  await printer.printDocument(DOCUMENT);

  expect(printAsync).toHaveBeenCalledWith(EXPECTED_OPTIONS);
});

test("resolves when the user closes the iOS print dialog", async () => {
  printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });

  await expect(printer.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test("rejects when the print job fails", async () => {
  printAsync.mockRejectedValue({ code: "ERR_PRINTING_JOB_FAILED" });

  await expect(printer.printDocument(DOCUMENT)).rejects.toEqual({
    code: "ERR_PRINTING_JOB_FAILED",
  });
});

test("creates a PDF with the paper size and margins", async () => {
  await printer.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith(EXPECTED_OPTIONS);
});

test("shares the PDF under the document's file name", async () => {
  await printer.sharePdf(DOCUMENT);

  expect(files.shareFile).toHaveBeenCalledWith({
    uri: "file:///cache/Print/1.pdf",
    name: "Gas.pdf",
    mimeType: "application/pdf",
  });
});
