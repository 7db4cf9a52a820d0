import { measureLevels } from './crop';
import type { Bitmap } from './decodeImage';
import { findLoneMarks } from './findLoneMarks';
import { fitRegionToInk } from './fitRegionToInk';
import type { InkLayers } from './inkLayers';
import { findRuns } from './inkProfile';
import {
  enclosePoints,
  getCorners,
  getRegionOffset,
  sliceRegion,
  type Point,
  type Region,
} from './region';
import { computeMedian } from './statistics';
import type { TextDetector } from './textDetector';
import { cropLine } from './textRecognizer';

/** Black print keeps this fraction of its contrast in the dark layer; a trace of red ink does not. */
const MIN_DARK_CONTRAST_RATIO = 0.72;
/** A region that keeps less of its ink in the dark layer is overprinted. */
const MAX_OVERPRINTED_INK_RATIO = 0.9;
const MIN_REMAINDER_ASPECT_RATIO = 1.2;

export interface TableCell {
  region: Region;
  /** The layers in which to try reading it. */
  images: Bitmap[];
}

/** `regions` were detected in all ink. Overprinted text is detected again in the dark layer. */
export async function findTableCells(
  { allInk, darkInk }: InkLayers,
  regions: Region[],
  detectText: TextDetector,
): Promise<TableCell[]> {
  const lineHeight = computeMedian(regions.map(({ height }) => height));
  const createCells = (region: Region, images: Bitmap[]): TableCell[] =>
    fitRegionToInk(images[0], region, lineHeight).map((part) => ({ region: part, images }));

  const darkCells = darkInk
    ? (await detectOverprintedText(allInk, darkInk, regions, detectText)).flatMap((region) =>
        createCells(region, [darkInk, allInk]),
      )
    : [];
  const remainingCells = regions
    .flatMap((region) => createCells(region, [allInk]))
    .flatMap((cell) => subtractCells(cell, darkCells));
  const cells = [...darkCells, ...remainingCells];
  const marks = findLoneMarks(
    allInk,
    cells.map(({ region }) => region),
  );
  return [...cells, ...marks.map((region) => ({ region, images: [allInk] }))];
}

async function detectOverprintedText(
  allInk: Bitmap,
  darkInk: Bitmap,
  regions: Region[],
  detectText: TextDetector,
): Promise<Region[]> {
  const hasDarkInk = (region: Region): boolean =>
    measureContrast(darkInk, region) > MIN_DARK_CONTRAST_RATIO * measureContrast(allInk, region);
  const redRegions = regions.filter(
    (region) =>
      measureInk(darkInk, region) < MAX_OVERPRINTED_INK_RATIO * measureInk(allInk, region),
  );
  if (!redRegions.some(hasDarkInk)) return [];
  const plainRegions = regions.filter((region) => !redRegions.includes(region));
  const frame = enclosePoints(
    redRegions.flatMap((region) =>
      getCorners({ ...region, width: region.width + 4 * region.height, height: 3 * region.height }),
    ),
    computeMedian(regions.map(({ angle }) => angle)),
  );
  return (await detectText(darkInk, frame)).filter(
    (region) =>
      hasDarkInk(region) && !plainRegions.some((plainRegion) => containsPoint(plainRegion, region)),
  );
}

function containsPoint(region: Region, point: Point): boolean {
  const { x, y } = getRegionOffset(region, point);
  return Math.abs(x) < region.width / 2 && Math.abs(y) < region.height / 2;
}

function measureContrast(image: Bitmap, region: Region): number {
  const { dark, light } = measureLevels(cropLine({ image, region }));
  return light - dark;
}

function measureInk(image: Bitmap, region: Region): number {
  return cropLine({ image, region }).planes[0].reduce((sum, value) => sum + 255 - value, 0);
}

/** Returns the parts of `cell` that none of `otherCells` covers. */
function subtractCells(cell: TableCell, otherCells: TableCell[]): TableCell[] {
  const { width, height } = cell.region;
  const coverage = new Array<boolean>(Math.ceil(width)).fill(false);
  for (const { region } of otherCells) {
    const { x, y } = getRegionOffset(cell.region, region);
    if (Math.abs(y) > Math.max(height, region.height) / 2) continue;
    const start = x + (width - region.width) / 2;
    coverage.fill(true, Math.max(0, start), Math.max(0, start + region.width));
  }
  if (!coverage.includes(true)) return [cell];
  return findRuns(coverage, false)
    .filter(({ start, end }) => end - start >= MIN_REMAINDER_ASPECT_RATIO * height)
    .map(({ start, end }) => ({
      ...cell,
      region: sliceRegion(cell.region, start - width / 2, end - width / 2),
    }));
}
