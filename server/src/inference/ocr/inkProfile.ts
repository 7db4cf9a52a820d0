import { measureLevels, type Crop } from './crop';

/** A half-open interval of pixel indexes. */
export interface Run {
  start: number;
  end: number;
}

/** Rules and neighbouring lines intrude on this fraction of a crop at each edge. */
const EDGE_FRACTION = 0.2;
const INK_THRESHOLD = 0.6;

/** Tells for each column, or each row, of a crop of dark text whether it holds ink. */
export function computeInkProfile(crop: Crop, axis: 'columns' | 'rows'): boolean[] {
  const { dark, light } = measureLevels(crop);
  const threshold = dark + INK_THRESHOLD * (light - dark);
  const [length, depth, stride, depthStride] =
    axis === 'columns'
      ? [crop.width, crop.height, 1, crop.width]
      : [crop.height, crop.width, crop.width, 1];
  const margin = Math.floor(depth * EDGE_FRACTION);
  return Array.from({ length }, (_, index) => {
    for (let offset = margin; offset < depth - margin; offset++) {
      if (crop.planes[0][index * stride + offset * depthStride] < threshold) return true;
    }
    return false;
  });
}

export function findRuns(profile: boolean[], value: boolean): Run[] {
  const runs: Run[] = [];
  profile.forEach((entry, index) => {
    if (entry !== value) return;
    const lastRun = runs.at(-1);
    if (lastRun?.end === index) lastRun.end++;
    else runs.push({ start: index, end: index + 1 });
  });
  return runs;
}
