/** Lays the words of `text` out on one line through the centre of `region`. */
function layOutWords(text, region) {
  const characterWidth = region.width / Math.max(16, text.length * 1.5);
  const height = characterWidth * 1.6;
  const left = region.x + (region.width - text.length * characterWidth) / 2;

  return [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    box: {
      x: left + match.index * characterWidth,
      y: region.y + (region.height - height) / 2,
      width: match[0].length * characterWidth,
      height,
    },
  }));
}

export function createFakeDigitRecognizer() {
  let text = "0482136 kWh";
  let isFailing = false;

  return {
    async recognizeWords(photo, region) {
      if (isFailing) throw new Error("Simulated recognition failure.");
      return layOutWords(await text, region);
    },

    /** A pending promise as `value` keeps the recognition running. */
    setText(value) {
      text = value;
    },
    setFailing(value) {
      isFailing = value;
    },
  };
}
