import { METER_TYPES } from "../domain/meters/meterTypes";
import { darkColors, lightColors } from "./colors";

const TONES = [
  "primary",
  "success",
  "warning",
  "error",
  "neutral",
  ...METER_TYPES,
];
const TEXT_PAIRS = [
  ["onPrimary", "primary"],
  ["text", "selectedSegment"],
  ["placeholder", "surface"],
  ["secondaryText", "background"],
  ["counterText", "counterDecimalCell"],
  ...TONES.flatMap((tone) => [
    [tone, "surface"],
    [tone, `${tone}Container`],
    ["secondaryText", `${tone}Container`],
  ]),
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("gives text a contrast of at least 4.5 in the %s theme", (name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    (pair) => calculateContrast(pair.map((token) => colors[token])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
