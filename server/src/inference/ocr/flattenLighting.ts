import sharp from 'sharp';
import type { Bitmap } from './decodeImage';

const BACKGROUND_SAMPLE_COUNT = 90_000;
const MEDIAN_WINDOW = 11;
/** A pixel brighter than the background by this fraction is light text on a dark ground. */
const LIGHT_INK_THRESHOLD = 0.3;
const STRONG_INK_FRACTION = 0.005;
const TARGET_INK_LEVEL = 200;
const MAX_GAIN = 4;

/** The ink level from 0 to 255, indexed by background × 256 + pixel. */
const INK_LEVELS = Uint8Array.from({ length: 256 * 256 }, (_, index) => {
  const ratio = ((index % 256) + 1) / (Math.floor(index / 256) + 1);
  return 255 * (ratio <= 1 ? 1 - ratio : Math.max(0, 1 - 1 / ratio - LIGHT_INK_THRESHOLD));
});

/** Divides by the local background, which turns a shadowed or tinted page into dark ink on white. */
export async function flattenLighting(image: Bitmap): Promise<Bitmap> {
  const { pixels } = image;
  const histogram = new Uint32Array(256);
  const result = await estimateBackground(image);
  for (let index = 0; index < pixels.length; index++) {
    result[index] = INK_LEVELS[result[index] * 256 + pixels[index]];
    histogram[result[index]]++;
  }
  let count = 0;
  const strongInkLevel = histogram.findLastIndex(
    (levelCount) => (count += levelCount) >= STRONG_INK_FRACTION * pixels.length,
  );
  const gain = Math.min(MAX_GAIN, Math.max(1, TARGET_INK_LEVEL / strongInkLevel));
  const outputLevels = Uint8ClampedArray.from(histogram.keys(), (level) => 255 - gain * level);
  for (let index = 0; index < result.length; index++) result[index] = outputLevels[result[index]];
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
