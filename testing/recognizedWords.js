import { MAIN_REGISTER } from "../src/domain/readings/registers";
import { proposeValue } from "../src/domain/recognition/proposeValue";
import { buildMeter, buildReading } from "./builders";

export const FRAME = { x: 0, y: 0, width: 1000, height: 300 };

/** Lays the words of `text` out on one row, as text recognition reports them. */
export function buildWords(
  text,
  { x = 50, centerY = 150, height = 70, slope = 0 } = {},
) {
  const characterWidth = height / 2;
  return [...text.matchAll(/\S+/g)].map((match) => {
    const offset = match.index * characterWidth;
    return {
      text: match[0],
      box: {
        x: x + offset,
        y: centerY - height / 2 + offset * slope,
        width: match[0].length * characterWidth,
        height,
      },
    };
  });
}

/**
 * Returns the proposal on 1 March 2025 for `words`, or for one row of text.
 * `meter` and each of `readings` are overrides for their builders.
 */
export function getProposal(
  words,
  { meter, readings = [], register = MAIN_REGISTER } = {},
) {
  return proposeValue({
    words: typeof words === "string" ? buildWords(words) : words,
    frame: FRAME,
    meter: buildMeter(meter),
    readings: readings.map((reading) => buildReading(reading)),
    register,
    takenAt: new Date("2025-03-01"),
  });
}
