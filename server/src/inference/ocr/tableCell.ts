import type { Bitmap } from './decodeImage';
import { findRuns } from './inkProfile';
import { enclosePoints, getCorners, getRegionOffset, sliceRegion, type Region } from './region';

const MIN_REMAINDER_ASPECT_RATIO = 1.2;
/** Two cells whose union is taller than this, relative to the lower cell, are not on one line. */
const MAX_MERGED_HEIGHT_RATIO = 1.45;

export interface TableCell {
  region: Region;
  /** The layers in which to try reading it. */
  images: Bitmap[];
}

/** Joins overlapping cells of one line, because the detector can split a number between them. */
export function mergeTouchingCells(cells: TableCell[]): TableCell[] {
  return cells.reduce<TableCell[]>((mergedCells, cell) => {
    const touchingCells = mergedCells.filter(({ region }) => isTouching(region, cell.region));
    return [
      ...mergedCells.filter((other) => !touchingCells.includes(other)),
      touchingCells.reduce(mergeCells, cell),
    ];
  }, []);
}

function isTouching(first: Region, second: Region): boolean {
  const { x, y } = getRegionOffset(first, second);
  const height = Math.min(first.height, second.height);
  return (
    Math.abs(y) < height &&
    Math.abs(x) < (first.width + second.width) / 2 &&
    mergeRegions(first, second).height < MAX_MERGED_HEIGHT_RATIO * height
  );
}

function mergeRegions(first: Region, second: Region): Region {
  return enclosePoints(
    [first, second].flatMap(getCorners),
    (first.width > second.width ? first : second).angle,
  );
}

function mergeCells(first: TableCell, second: TableCell): TableCell {
  return {
    region: mergeRegions(first.region, second.region),
    images: [...new Set([...first.images, ...second.images])],
  };
}

/** Returns the parts of `cell` that none of `otherCells` covers. */
export function subtractCells(cell: TableCell, otherCells: TableCell[]): TableCell[] {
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
