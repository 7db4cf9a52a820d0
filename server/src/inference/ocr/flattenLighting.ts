import sharp from 'sharp';
import type { Bitmap } from './decodeImage';

const BACKGROUND_SAMPLE_COUNT = 90_000;
const MEDIAN_WINDOW = 11;
/** A pixel brighter than the background by this fraction is light text on a dark ground. */
const LIGHT_INK_THRESHOLD = 0.3;
const STRONG_INK_FRACTION = 0.005;
const TARGET_INK_LEVEL = 200;
const MAX_GAIN = 4;

/** Divides by the local background, which turns a shadowed or tinted page into dark ink on white. */
export async function flattenLighting(image: Bitmap): Promise<Bitmap> {
  const background = await estimateBackground(image);
  const { pixels } = image;
  const histogram = new Uint32Array(256);
  const result = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const ratio = (pixels[index] + 1) / (background[index] + 1);
    result[index] =
      255 * (ratio <= 1 ? 1 - ratio : Math.max(0, 1 - 1 / ratio - LIGHT_INK_THRESHOLD));
    histogram[result[index]]++;
  }
  let count = 0;
  const strongInkLevel = histogram.findLastIndex(
    (levelCount) => (count += levelCount) >= STRONG_INK_FRACTION * pixels.length,
  );
  const gain = Math.min(MAX_GAIN, Math.max(1, TARGET_INK_LEVEL / strongInkLevel));
  for (let index = 0; index < result.length; index++) {
    result[index] = Math.max(0, 255 - gain * result[index]);
  }
  return { ...image, pixels: result };
}

/** Text covers less than half of any window, so a median follows the paper, even at a shadow's edge. */
async function estimateBackground({ pixels, width, height }: Bitmap): Promise<Uint8Array> {
  const scale = Math.min(1 / 3, Math.sqrt(BACKGROUND_SAMPLE_COUNT / (width * height)));
  const [sampleWidth, sampleHeight] = [width, height].map((side) =>
    Math.max(MEDIAN_WINDOW, Math.round(side * scale)),
  );
  const sampleFormat = { raw: { width: sampleWidth, height: sampleHeight, channels: 3 as const } };
  // sharp fixes the order of operations within one pipeline, so each step has its own.
  const samples = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .resize(sampleWidth, sampleHeight, { fit: 'fill', kernel: 'nearest' })
    .toBuffer();
  const medians = await sharp(samples, sampleFormat).median(MEDIAN_WINDOW).toBuffer();
  return sharp(medians, sampleFormat)
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .toBuffer();
}
