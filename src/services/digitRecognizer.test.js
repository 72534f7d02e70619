import { ImageManipulator } from "expo-image-manipulator";
import { recognizeText } from "expo-mlkit-ocr";

import { createDigitRecognizer } from "./digitRecognizer";

const mockFileUris = new Set();

jest.mock("expo-mlkit-ocr", () => ({ recognizeText: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: class {
    constructor(...segments) {
      this.fileUris = [...mockFileUris].filter((uri) =>
        uri.startsWith(`${segments.join("/")}/`),
      );
      this.exists = this.fileUris.length > 0;
    }

    delete() {
      if (!this.exists) throw new Error("The directory does not exist.");
      this.fileUris.forEach((uri) => mockFileUris.delete(uri));
    }
  },
}));

const IMAGE_URI = "file:///cache/ImageManipulator/region.jpg";
const PHOTO = { width: 3000, height: 4000 };
const REGION = { x: 500, y: 1600, width: 2000, height: 800 };

let context;
let image;

function setRecognizedElements(elements) {
  recognizeText.mockImplementation(async (uri) => {
    if (!mockFileUris.has(uri)) throw new Error("IMAGE_LOAD_FAILED");
    return { blocks: [{ lines: [{ elements }] }] };
  });
}

beforeEach(() => {
  mockFileUris.clear();
  image = {
    saveAsync: jest.fn(async () => {
      mockFileUris.add(IMAGE_URI);
      return { uri: IMAGE_URI };
    }),
    release: jest.fn(),
  };
  context = {
    crop: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  setRecognizedElements([]);
});

test("crops the photo to the region", async () => {
  await createDigitRecognizer().recognizeWords(PHOTO, REGION);

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 1600,
    width: 2000,
    height: 800,
  });
});

test("returns boxes in the pixels of the photo", async () => {
  setRecognizedElements([
    { text: "00286", boundingBox: { x: 10, y: 20, width: 600, height: 150 } },
  ]);

  const words = await createDigitRecognizer().recognizeWords(PHOTO, REGION);

  expect(words).toEqual([
    { text: "00286", box: { x: 510, y: 1620, width: 600, height: 150 } },
  ]);
});

test("omits an element without a bounding box", async () => {
  setRecognizedElements([{ text: "00286", boundingBox: {} }]);

  expect(await createDigitRecognizer().recognizeWords(PHOTO, REGION)).toEqual(
    [],
  );
});

test("releases the native images", async () => {
  await createDigitRecognizer().recognizeWords(PHOTO, REGION);

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test("leaves no image file after recognition", async () => {
  await createDigitRecognizer().recognizeWords(PHOTO, REGION);

  expect([...mockFileUris]).toEqual([]);
});

test("leaves no image file after failed recognition", async () => {
  recognizeText.mockRejectedValue(new Error("RECOGNITION_FAILED"));

  await expect(
    createDigitRecognizer().recognizeWords(PHOTO, REGION),
  ).rejects.toThrow("RECOGNITION_FAILED");

  expect([...mockFileUris]).toEqual([]);
});

test("leaves no partly written image file", async () => {
  image.saveAsync.mockImplementation(async () => {
    mockFileUris.add(IMAGE_URI);
    throw new Error("ENOSPC");
  });

  await expect(
    createDigitRecognizer().recognizeWords(PHOTO, REGION),
  ).rejects.toThrow("ENOSPC");

  expect([...mockFileUris]).toEqual([]);
});

test("deletes only leftover images at start", () => {
  mockFileUris.add(IMAGE_URI).add("file:///cache/Print/report.pdf");

  createDigitRecognizer();

  expect([...mockFileUris]).toEqual(["file:///cache/Print/report.pdf"]);
});
