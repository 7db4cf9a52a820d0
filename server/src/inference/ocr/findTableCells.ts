import { measureLevels } from './crop';
import type { Bitmap } from './decodeImage';
import { findIsolatedMarks } from './findIsolatedMarks';
import { fitRegionToInk } from './fitRegionToInk';
import type { InkLayers } from './inkLayers';
import { enclosePoints, getCorners, getRegionOffset, type Point, type Region } from './region';
import { computeMedian } from './statistics';
import { mergeTouchingCells, subtractCells, type TableCell } from './tableCell';
import type { TextDetector } from './textDetector';
import { cropLine } from './textRecognizer';

/** Black print keeps this fraction of its contrast in the dark layer; a trace of red ink does not. */
const MIN_DARK_CONTRAST_RATIO = 0.72;
/** A region that keeps less of its ink in the dark layer is overprinted. */
const MAX_OVERPRINTED_INK_RATIO = 0.9;

/** `regions` were detected in all ink. Overprinted text is detected again in the dark layer. */
export async function findTableCells(
  { allInk, darkInk }: InkLayers,
  regions: Region[],
  detectText: TextDetector,
): Promise<TableCell[]> {
  const lineHeight = computeMedian(regions.map(({ height }) => height));
  const createCells = (parts: Region[], images: Bitmap[]): TableCell[] =>
    parts
      .flatMap((part) => fitRegionToInk(images[0], part, lineHeight))
      .map((region) => ({ region, images }));

  const redRegions = regions.filter(
    (region) =>
      darkInk &&
      measureInk(darkInk, region) < MAX_OVERPRINTED_INK_RATIO * measureInk(allInk, region),
  );
  const plainRegions = regions.filter((region) => !redRegions.includes(region));
  const darkRegions = darkInk
    ? await detectOverprintedText(allInk, darkInk, redRegions, detectText)
    : [];
  const darkCells = mergeTouchingCells([
    ...createCells(plainRegions, [allInk]),
    ...createCells(
      darkRegions.filter((region) => !plainRegions.some((other) => containsPoint(other, region))),
      [darkInk ?? allInk, allInk],
    ),
  ]);
  const cells = [
    ...darkCells,
    ...createCells(redRegions, [allInk]).flatMap((cell) => subtractCells(cell, darkCells)),
  ];
  const marks = findIsolatedMarks(
    allInk,
    cells.map(({ region }) => region),
  );
  return [...cells, ...marks.map((region) => ({ region, images: [allInk] }))];
}

async function detectOverprintedText(
  allInk: Bitmap,
  darkInk: Bitmap,
  redRegions: Region[],
  detectText: TextDetector,
): Promise<Region[]> {
  const hasDarkInk = (region: Region): boolean =>
    measureContrast(darkInk, region) > MIN_DARK_CONTRAST_RATIO * measureContrast(allInk, region);
  if (!redRegions.some(hasDarkInk)) return [];
  const frame = enclosePoints(
    redRegions.flatMap((region) =>
      getCorners({ ...region, width: region.width + 4 * region.height, height: 3 * region.height }),
    ),
    computeMedian(redRegions.map(({ angle }) => angle)),
  );
  return (await detectText(darkInk, frame)).filter(hasDarkInk);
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
