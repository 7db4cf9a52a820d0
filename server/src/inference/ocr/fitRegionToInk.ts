import { cropRegion } from './crop';
import type { Bitmap } from './decodeImage';
import { computeInkProfile, findRuns } from './inkProfile';
import { getRegionPoint, sliceRegion, type Region } from './region';

// Lengths are in line heights.
const MIN_STACK_HEIGHT = 1.7;
const MIN_CELL_INK_HEIGHT = 0.3;
const MAX_EXTENSION = 0.6;
const MAX_STROKE_GAP = 0.12;
const SIDE_MARGIN = 0.22;
/** Ink fills this fraction of the height of the crops that the recognizer reads best. */
const INK_HEIGHT_FRACTION = 0.66;
const MAX_HEIGHT_GROWTH = 1.3;

/** Adjusts a detected region to the ink of a flattened page, so that no character is cut. */
export function fitRegionToInk(image: Bitmap, region: Region, lineHeight: number): Region[] {
  return splitStackedCells(image, region, lineHeight).map((cell) =>
    fitHeight(image, fitWidth(image, cell)),
  );
}

function getInkProfile(image: Bitmap, region: Region, axis: 'columns' | 'rows'): boolean[] {
  return computeInkProfile(
    cropRegion(image, region, Math.ceil(region.width), Math.ceil(region.height)),
    axis,
  );
}

/** The detector joins a column of one-character cells (钾, 钠, 氯) into one vertical line. */
function splitStackedCells(image: Bitmap, region: Region, lineHeight: number): Region[] {
  if (region.height < Math.max(MIN_STACK_HEIGHT * lineHeight, region.width)) return [region];
  return findRuns(getInkProfile(image, region, 'rows'), true)
    .filter(({ start, end }) => end - start >= MIN_CELL_INK_HEIGHT * lineHeight)
    .map(({ start, end }) => ({
      ...region,
      ...getRegionPoint(region, 0, (start + end - region.height) / 2),
      height: Math.max(lineHeight, end - start),
    }));
}

/** Moves each side outwards into the first blank gap that reaches past it. */
function fitWidth(image: Bitmap, region: Region): Region {
  const extension = MAX_EXTENSION * region.height;
  const profile = getInkProfile(
    image,
    { ...region, width: region.width + 2 * extension },
    'columns',
  );
  const [left, right] = [profile.toReversed(), profile].map((outwardProfile) => {
    const edge = profile.length - extension;
    const gap = findRuns(outwardProfile, false).find(
      ({ start, end }) => end >= edge && end - start >= MAX_STROKE_GAP * region.height,
    );
    const fittedEdge = gap ? Math.min(gap.start + SIDE_MARGIN * region.height, gap.end - 1) : edge;
    return region.width / 2 + Math.max(0, fittedEdge - edge);
  });
  return sliceRegion(region, -left, right);
}

function fitHeight(image: Bitmap, region: Region): Region {
  const inkHeight = getInkProfile(image, region, 'rows').filter(Boolean).length;
  const height = Math.min(inkHeight / INK_HEIGHT_FRACTION, MAX_HEIGHT_GROWTH * region.height);
  return { ...region, height: Math.max(region.height, height) };
}
