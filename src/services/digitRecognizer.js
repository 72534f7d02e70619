import { Directory, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { recognizeText } from "expo-mlkit-ocr";

// Deleting ImageManipulator's output directory also removes a partly written
// file, whose URI a failed `saveAsync` does not return.
function deleteImageFiles() {
  const outputDirectory = new Directory(Paths.cache, "ImageManipulator");
  if (outputDirectory.exists) outputDirectory.delete();
}

async function saveRegion(photo, { x, y, width, height }) {
  const context = ImageManipulator.manipulate(photo);
  let image;
  try {
    image = await context
      .crop({ originX: x, originY: y, width, height })
      .renderAsync();
    return (await image.saveAsync()).uri;
  } finally {
    image?.release();
    context.release();
  }
}

function extractWords({ blocks }, region) {
  return (
    blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => line.elements)
      // Android returns `{}` for an element without a bounding box.
      .filter(({ boundingBox }) => boundingBox.height > 0)
      .map(({ text, boundingBox }) => ({
        text,
        box: {
          ...boundingBox,
          x: region.x + boundingBox.x,
          y: region.y + boundingBox.y,
        },
      }))
  );
}

/** Returns the words in `region` as `[{ text, box }]`, all in the pixels of `photo`. */
async function recognizeWords(photo, region) {
  try {
    // expo-mlkit-ocr accepts only a file URI.
    const uri = await saveRegion(photo, region);
    return extractWords(await recognizeText(uri), region);
  } finally {
    deleteImageFiles();
  }
}

export function createDigitRecognizer() {
  // A process that was killed during recognition leaves its file behind.
  deleteImageFiles();
  return { recognizeWords };
}
