import { cropRegion } from './crop';
import type { Bitmap } from './decodeImage';
import { createMask, findComponents } from './findComponents';
import { enclosePoints, getCorners, getRegionOffset, type Region } from './region';
import { computeMedian, findMinimum } from './statistics';

const INK_LEVEL = 190;
const MAX_STROKE_COUNT = 2000;
const MAX_MARK_COUNT = 100;
// Lengths are in line heights.
const MIN_MARK_SIZE = 0.14;
const MAX_MARK_SIZE = 1.1;
const MAX_ROW_DISTANCE = 20;
const MAX_ROW_OFFSET = 0.45;
const CLEARANCE = 0.2;

/** Finds cells of one character (↑, -, +, 0, %, 氯), which the detector often misses. */
export function findIsolatedMarks(image: Bitmap, regions: Region[]): Region[] {
  if (regions.length === 0) return [];
  const lineHeight = computeMedian(regions.map(({ height }) => height));
  const angle = computeMedian(regions.map((region) => region.angle));
  const maxSize = MAX_MARK_SIZE * lineHeight;
  const strokes = findComponents(createMask(image.pixels, 0, INK_LEVEL), image.width, maxSize ** 2)
    .map((points) => enclosePoints(points, angle))
    .filter((stroke) => getSize(stroke) < maxSize && isBesideText(stroke, regions, lineHeight));
  return mergeStrokes(strokes.slice(0, MAX_STROKE_COUNT), maxSize)
    .filter(
      (mark) =>
        getSize(mark) > MIN_MARK_SIZE * lineHeight &&
        isIsolated(image, mark, CLEARANCE * lineHeight),
    )
    .slice(0, MAX_MARK_COUNT)
    .map((mark) => ({
      ...mark,
      width: mark.width + 3 * CLEARANCE * lineHeight,
      height: Math.max(lineHeight, mark.height + 2 * CLEARANCE * lineHeight),
    }));
}

function getSize({ width, height }: Region): number {
  return Math.max(width, height);
}

/** Joins the separate strokes of one character. */
function mergeStrokes(strokes: Region[], maxSize: number): Region[] {
  const marks: Region[] = [];
  for (const stroke of strokes) {
    const computeUnion = (mark: Region): Region =>
      enclosePoints([mark, stroke].flatMap(getCorners), stroke.angle);
    const index = marks.findIndex(
      (mark) => Math.abs(mark.y - stroke.y) < maxSize && getSize(computeUnion(mark)) < maxSize,
    );
    if (index < 0) marks.push(stroke);
    else marks[index] = computeUnion(marks[index]);
  }
  return marks;
}

function isIsolated(image: Bitmap, mark: Region, clearance: number): boolean {
  const [innerCount, outerCount] = [1, clearance].map((margin) => {
    const [width, height] = [mark.width, mark.height].map(
      (side) => Math.ceil(side) + 2 * Math.ceil(margin),
    );
    const [plane] = cropRegion(image, { ...mark, width, height }, width, height).planes;
    return plane.reduce((count, value) => count + Number(value < INK_LEVEL), 0);
  });
  return outerCount <= 1.1 * innerCount;
}

/** True for a mark that lies outside every region but on the line of one. */
function isBesideText(mark: Region, regions: Region[], lineHeight: number): boolean {
  const offsets = regions.map((region) => {
    const { x, y } = getRegionOffset(region, mark);
    return { gap: Math.abs(x) - region.width / 2, shift: Math.abs(y) / region.height };
  });
  const nearest = findMinimum(offsets, ({ gap, shift }) =>
    shift < (gap < 0 ? 0.6 : MAX_ROW_OFFSET) ? gap : Infinity,
  );
  return nearest !== undefined && nearest.gap > 0 && nearest.gap < MAX_ROW_DISTANCE * lineHeight;
}
