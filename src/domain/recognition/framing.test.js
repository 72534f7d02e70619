import {
  getRecognitionRegion,
  isPhotoSideways,
  mapFrameToPhoto,
} from "./framing";

const PREVIEW_SIZE = { width: 400, height: 800 };
const FRAME_SIZE = { width: 360, height: 100 };

test("maps the frame to a photo that is cropped to the preview", () => {
  expect(
    mapFrameToPhoto(FRAME_SIZE, PREVIEW_SIZE, { width: 2000, height: 4000 }),
  ).toEqual({ x: 100, y: 1750, width: 1800, height: 500 });
});

test("maps the frame to a photo that is wider than the preview", () => {
  expect(
    mapFrameToPhoto(FRAME_SIZE, PREVIEW_SIZE, { width: 3000, height: 4000 }),
  ).toEqual({ x: 600, y: 1750, width: 1800, height: 500 });
});

test("pads the region without exceeding the photo", () => {
  const frame = { x: 100, y: 1750, width: 1800, height: 500 };

  expect(getRecognitionRegion(frame, { width: 2000, height: 4000 })).toEqual({
    x: 0,
    y: 1600,
    width: 2000,
    height: 800,
  });
});

test.each([
  [{ width: 4000, height: 3000 }, true],
  [{ width: 3000, height: 4000 }, false],
])(
  "isPhotoSideways(%j) is %s for a portrait preview",
  (photoSize, expected) => {
    expect(isPhotoSideways(photoSize, PREVIEW_SIZE)).toBe(expected);
  },
);
