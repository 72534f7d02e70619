// A share of the frame's height. It keeps digits, units and register codes on
// the frame's edge whole.
const REGION_PADDING = 0.3;

/** The camera rotates a photo with the phone, although the preview stays upright. */
export function isPhotoSideways(photoSize, previewSize) {
  const isPhotoLandscape = photoSize.width > photoSize.height;
  const isPreviewLandscape = previewSize.width > previewSize.height;
  return isPhotoLandscape !== isPreviewLandscape;
}

/**
 * Returns the box in the photo that a frame in the centre of the preview shows.
 * The preview scales the photo to cover it, so this holds both for an iOS photo,
 * which is cropped to the preview, and for an uncropped Android photo.
 */
export function mapFrameToPhoto(frameSize, previewSize, photoSize) {
  const scale = Math.min(
    photoSize.width / previewSize.width,
    photoSize.height / previewSize.height,
  );
  const width = frameSize.width * scale;
  const height = frameSize.height * scale;
  return {
    x: (photoSize.width - width) / 2,
    y: (photoSize.height - height) / 2,
    width,
    height,
  };
}

/** Returns the box to recognise: `frame` with padding, in whole pixels inside the photo. */
export function getRecognitionRegion(frame, photoSize) {
  const padding = frame.height * REGION_PADDING;
  const x = Math.max(0, Math.round(frame.x - padding));
  const y = Math.max(0, Math.round(frame.y - padding));
  const right = Math.min(
    photoSize.width,
    Math.round(frame.x + frame.width + padding),
  );
  const bottom = Math.min(
    photoSize.height,
    Math.round(frame.y + frame.height + padding),
  );
  return { x, y, width: right - x, height: bottom - y };
}
