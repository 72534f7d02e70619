const MARGIN = 42;
const A4_PAPER = { width: 595, height: 842, margin: MARGIN };
const LETTER_PAPER = { width: 612, height: 792, margin: MARGIN };
const LETTER_REGION_CODES = ["US", "CA"];

/** Returns the region's usual paper size and the page margin, in points. */
export function getPaper(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER_PAPER : A4_PAPER;
}
