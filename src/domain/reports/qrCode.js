import { create } from "qrcode";

import { html } from "./html";

/** Level Q recovers from 25% damage, which suits a label in a cellar. */
export const QR_ERROR_CORRECTION_LEVEL = "Q";

// Every mask is valid. Scoring all eight takes 90% of the encoding time, and
// this one scores best most often on meter links.
const MASK_PATTERN = 2;

// The blank border that the QR standard requires, in modules.
const QUIET_ZONE = 4;

/** Returns an SVG of the QR code for `text`, with one stroke per run of dark modules. */
export function renderQrCode(text) {
  const { size, data } = create(text, {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
    maskPattern: MASK_PATTERN,
  }).modules;
  const strokes = Array.from({ length: size }, (_, y) => {
    const row = data.subarray(y * size, (y + 1) * size).join("");
    return [...row.matchAll(/1+/g)]
      .map((run) => `M${run.index} ${y + 0.5}h${run[0].length}`)
      .join("");
  });

  const side = size + 2 * QUIET_ZONE;
  return html`<svg
    role="img"
    aria-label="${text}"
    viewBox="${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}"
    shape-rendering="crispEdges"
  >
    <path d="${strokes}" stroke="black" />
  </svg>`;
}
