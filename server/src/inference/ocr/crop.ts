import type { Bitmap } from './decodeImage';
import { getRegionPoint, rotatePoint, type Region } from './region';

export interface Crop {
  width: number;
  height: number;
  /** One array for each channel, row by row. */
  planes: Uint8Array[];
}

/** Resamples `region` bilinearly. Points outside the image repeat its border. */
export function cropRegion(image: Bitmap, region: Region, width: number, height: number): Crop {
  const { pixels, channelCount } = image;
  const planes = Array.from({ length: channelCount }, () => new Uint8Array(width * height));
  const [scaleX, scaleY] = [region.width / width, region.height / height];
  const step = rotatePoint({ x: scaleX, y: 0 }, region.angle);
  for (let row = 0; row < height; row++) {
    const start = getRegionPoint(
      region,
      (0.5 - width / 2) * scaleX,
      (row + 0.5 - height / 2) * scaleY,
    );
    for (let column = 0; column < width; column++) {
      const x = Math.min(Math.max(start.x + column * step.x - 0.5, 0), image.width - 1);
      const y = Math.min(Math.max(start.y + column * step.y - 0.5, 0), image.height - 1);
      const fractionX = x - Math.floor(x);
      const fractionY = y - Math.floor(y);
      const topLeft = (Math.floor(y) * image.width + Math.floor(x)) * channelCount;
      const rightStride = fractionX > 0 ? channelCount : 0;
      const downStride = fractionY > 0 ? image.width * channelCount : 0;
      for (let channel = 0; channel < channelCount; channel++) {
        const upper = topLeft + channel;
        const lower = upper + downStride;
        const top = pixels[upper] + (pixels[upper + rightStride] - pixels[upper]) * fractionX;
        const bottom = pixels[lower] + (pixels[lower + rightStride] - pixels[lower]) * fractionX;
        planes[channel][row * width + column] = top + (bottom - top) * fractionY;
      }
    }
  }
  return { width, height, planes };
}

export interface Levels {
  dark: number;
  light: number;
}

const OUTLIER_FRACTION = 0.01;
/** Keeps the noise of blank paper from being stretched into ink. */
const MIN_LEVEL_RANGE = 24;

export function measureLevels({ planes, width, height }: Crop): Levels {
  const histogram = new Uint32Array(256);
  for (const plane of planes) {
    for (let index = 0; index < plane.length; index++) histogram[plane[index]]++;
  }
  const findLevel = (fraction: number): number => {
    let remainingCount = fraction * planes.length * width * height;
    return histogram.findIndex((count) => (remainingCount -= count) <= 0);
  };
  const light = findLevel(1 - OUTLIER_FRACTION);
  return { dark: Math.min(findLevel(OUTLIER_FRACTION), light - MIN_LEVEL_RANGE), light };
}
