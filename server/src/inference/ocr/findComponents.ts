import type { Point } from './region';

const MIN_PIXEL_COUNT = 5;

/** Returns the 4-connected components of a row-major mask, without noise, and clears the mask. */
export function findComponents(
  mask: Uint8Array,
  maskWidth: number,
  maxPixelCount: number = Infinity,
): Point[][] {
  const queue = new Int32Array(mask.length);
  let queueLength = 0;
  const visitPixel = (index: number): void => {
    if (!mask[index]) return;
    mask[index] = 0;
    queue[queueLength++] = index;
  };
  const components: Point[][] = [];
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
    queueLength = 0;
    visitPixel(seed);
    for (let head = 0; head < queueLength; head++) {
      const index = queue[head];
      if (index % maskWidth > 0) visitPixel(index - 1);
      if (index % maskWidth < maskWidth - 1) visitPixel(index + 1);
      if (index >= maskWidth) visitPixel(index - maskWidth);
      if (index + maskWidth < mask.length) visitPixel(index + maskWidth);
    }
    if (queueLength < MIN_PIXEL_COUNT || queueLength > maxPixelCount) continue;
    components.push(
      Array.from(queue.subarray(0, queueLength), (index) => ({
        x: index % maskWidth,
        y: Math.floor(index / maskWidth),
      })),
    );
  }
  return components;
}

/** The mask is 1 where a value lies in the closed interval from `min` to `max`. */
export function createMask(
  values: Float32Array | Uint8Array,
  min: number,
  max: number,
): Uint8Array {
  const mask = new Uint8Array(values.length);
  for (let index = 0; index < values.length; index++) {
    if (values[index] >= min && values[index] <= max) mask[index] = 1;
  }
  return mask;
}
