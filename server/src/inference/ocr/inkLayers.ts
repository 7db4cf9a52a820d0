import type { Bitmap } from './decodeImage';

/** JPEG noise tints black print by up to this difference between red and green. */
const REDNESS_TOLERANCE = 12;
const FULL_REDNESS = 150;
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
    const luma = 0.3 * red + 0.59 * green + 0.11 * pixels[3 * index + 2];
    const redness = Math.max(0, red - green - REDNESS_TOLERANCE);
    if (redness > MIN_RED_INK_LEVEL) redPixelCount++;
    allInk.pixels[index] = luma;
    // A product brightens red ink to white but leaves black print under a stamp dark.
    darkInk.pixels[index] = Math.min(255, (luma + 0.7 * redness) * (1 + redness / FULL_REDNESS));
  }
  return {
    allInk,
    darkInk: redPixelCount > MIN_RED_INK_FRACTION * width * height ? darkInk : null,
  };
}
