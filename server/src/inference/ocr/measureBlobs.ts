import { measureLevels, type Crop } from './crop';
import { computeInkProfile, findRuns, type Run } from './inkProfile';
import type { Glyph } from './ocrPage';
import type { Region } from './region';
import { computeSum, findMinimum } from './statistics';

const STROKE_INK_LEVEL = 0.3;
/** The head end of an arrow holds at least this much more ink than its tail. */
const MIN_HEAD_INK_RATIO = 1.35;

/** A run of inked columns. Lengths are image pixels. */
export interface Blob {
  offset: number;
  width: number;
  height: number;
  arrow: Glyph['possibleArrow'];
}

export function measureBlobs(crop: Crop, region: Region): Blob[] {
  const { dark, light } = measureLevels(crop);
  const ink = new Float32Array(crop.planes[0]).map((value) =>
    Math.max(0, (light - value) / (light - dark)),
  );
  return findRuns(computeInkProfile(crop, 'columns'), true).map(({ start, end }) => {
    const rows = Array.from({ length: crop.height }, (_, row) =>
      ink.subarray(row * crop.width + start, row * crop.width + end),
    );
    const inkedRuns = findRuns(
      rows.map((row) => row.some((value) => value > STROKE_INK_LEVEL)),
      true,
    );
    const extent: Run = findMinimum(inkedRuns, (run) => run.start - run.end) ?? {
      start: 0,
      end: crop.height,
    };
    const rowInk = rows.slice(extent.start, extent.end).map((row) => computeSum([...row]));
    return {
      offset: ((start + end) / 2 / crop.width - 0.5) * region.width,
      width: ((end - start) / crop.width) * region.width,
      height: (rowInk.length / crop.height) * region.height,
      arrow: findArrowDirection(rowInk),
    };
  });
}

function findArrowDirection(rowInk: number[]): Glyph['possibleArrow'] {
  const endLength = Math.ceil(rowInk.length * 0.4);
  const ratio = computeSum(rowInk.slice(0, endLength)) / computeSum(rowInk.slice(-endLength));
  if (ratio >= MIN_HEAD_INK_RATIO) return '↑';
  return ratio <= 1 / MIN_HEAD_INK_RATIO ? '↓' : undefined;
}
