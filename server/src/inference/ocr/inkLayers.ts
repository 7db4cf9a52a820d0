import type { Bitmap } from './decodeImage';

/** JPEG noise tints black print red by up to this many levels. */
const REDNESS_TOLERANCE = 12;
/** Red and brown ink are brightened by a factor that grows to this limit at `FULL_REDNESS`. */
const MAX_RED_GAIN = 1.6;
const FULL_REDNESS = 30;
const MIN_RED_INK_LEVEL = 40;
const MIN_RED_INK_FRACTION = 0.0015;

/** Grey images of one page. */
export interface InkLayers {
  allInk: Bitmap;
  /** Without stamps and the red or brown print of a form. Null when the page has neither. */
  darkInk: Bitmap | null;
}

/** `image` is the RGB result of `flattenLighting`. */
export function separateInkLayers({ pixels, width, height }: Bitmap): InkLayers {
  const [allInk, darkInk] = [0, 1].map((): Bitmap => ({
    pixels: new Uint8Array(width * height),
    width,
    height,
    channelCount: 1,
  }));
  let redPixelCount = 0;
  for (let index = 0; index < width * height; index++) {
    const red = pixels[3 * index];
    const green = pixels[3 * index + 1];
    const blue = pixels[3 * index + 2];
    const luma = 0.3 * red + 0.59 * green + 0.11 * blue;
    const redness = Math.max(0, red - (green + blue) / 2 - REDNESS_TOLERANCE);
    const gain = 1 + (MAX_RED_GAIN - 1) * Math.min(1, redness / FULL_REDNESS);
    if (red - green > MIN_RED_INK_LEVEL) redPixelCount++;
    allInk.pixels[index] = luma;
    // A product brightens red ink to white but leaves black print under a stamp dark.
    darkInk.pixels[index] = Math.min(255, (luma + 0.7 * redness) * gain);
  }
  return {
    allInk,
    darkInk: redPixelCount > MIN_RED_INK_FRACTION * width * height ? darkInk : null,
  };
}
