import jsQR from "jsqr";

const PIXELS_PER_MODULE = 4;
const BYTES_PER_PIXEL = 4;

/** Rasterises an SVG of `renderQrCode`, whose path consists of horizontal strokes. */
function rasterizeQrCode(svg) {
  const [origin, , side] = /viewBox="([^"]+)"/
    .exec(svg)[1]
    .split(" ")
    .map(Number);
  const size = side * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(size * size * BYTES_PER_PIXEL).fill(255);

  for (const stroke of svg.matchAll(/M(\d+) (\d+)\.5h(\d+)/g)) {
    const [x, y, length] = stroke.slice(1).map(Number);
    const left = (x - origin) * PIXELS_PER_MODULE;
    const top = (y - origin) * PIXELS_PER_MODULE;
    for (let row = top; row < top + PIXELS_PER_MODULE; row += 1) {
      const start = (row * size + left) * BYTES_PER_PIXEL;
      pixels.fill(
        0,
        start,
        start + length * PIXELS_PER_MODULE * BYTES_PER_PIXEL,
      );
    }
  }
  return { pixels, size };
}

/** Returns the text of each QR code on a label sheet, as a scanner reads it. */
export function decodeQrCodes({ html }) {
  return html.match(/<svg[^]*?<\/svg>/g).map((svg) => {
    const { pixels, size } = rasterizeQrCode(svg);
    return jsQR(pixels, size, size).data;
  });
}
