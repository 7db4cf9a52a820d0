import { getGlyphBoundary, type OcrPage } from '../../inference/ocr/ocrPage';
import {
  enclosePoints,
  getCorners,
  getRegionOffset,
  getRegionPoint,
  sliceRegion,
  type Point,
  type Region,
} from '../../inference/ocr/region';
import { computeMedian, findMinimum } from '../../inference/ocr/statistics';
import { fitWarp, type PointPair, type WarpTerm } from './fitWarp';
import type { TextSpan } from './textSpan';

/** Skew, perspective, then curl. */
const ROW_TERMS: WarpTerm[] = [
  [1, 0, 5],
  [1, 1, 2],
  [2, 0, 0.7],
  [2, 1, 0.4],
  [1, 2, 0.4],
  [3, 0, 0.4],
  [4, 0, 0.2],
];
/** Shear and perspective, with the axes swapped. */
const COLUMN_TERMS: WarpTerm[] = [
  [1, 0, 2],
  [1, 1, 2],
];
/** Links between near cells correct the warp before far cells are linked. In line heights. */
const LINK_GAP_LIMITS = [3, 6, 12, Infinity];
const MAX_LINK_OFFSET = 0.45;
const MAX_COLUMN_STEP = 3;
/** The angle of a shorter box is too noisy to show the direction of its row. */
const MIN_DIRECTED_LENGTH = 2.5;

interface Segment {
  start: Point;
  center: Point;
  end: Point;
}

/** Returns each box's glyphs in coordinates where rows are horizontal and columns vertical. */
export function straightenPage(page: OcrPage): TextSpan[] {
  const lineHeight = computeMedian(page.boxes.map(({ height }) => height));
  const frame = enclosePoints(page.boxes.flatMap(getCorners), page.angle);
  const radius = Math.max(frame.width, frame.height) / lineHeight / 2;
  const createSegment = (region: Region): Segment => {
    const [start, center, end] = [-0.5, 0, 0.5].map((fraction) => {
      const { x, y } = getRegionOffset(frame, getRegionPoint(region, fraction * region.width, 0));
      return { x: x / lineHeight, y: y / lineHeight };
    });
    return { start, center, end };
  };
  const segments = page.boxes.map(createSegment);
  const getY = fitRows(segments, radius);
  const getX = fitColumns(segments, radius);

  return page.boxes.map((box, boxIndex) => {
    const y = getY(segments[boxIndex].center);
    return box.glyphs.map((glyph, index) => {
      const region = sliceRegion(
        box,
        getGlyphBoundary(box, index),
        getGlyphBoundary(box, index + 1),
      );
      const { start, end } = createSegment(region);
      const corners = getCorners(region).map((corner) => ({
        x: Math.min(1, Math.max(0, corner.x / page.width)),
        y: Math.min(1, Math.max(0, corner.y / page.height)),
      }));
      return {
        ...glyph,
        left: getX(start),
        right: getX(end),
        y,
        height: box.height / lineHeight,
        corners,
      };
    });
  });
}

function fitRows(segments: Segment[], radius: number): (point: Point) => number {
  const directions = segments
    .filter(({ start, end }) => end.x - start.x >= MIN_DIRECTED_LENGTH)
    .map(({ start, end }): PointPair => [start, end]);
  let getY = fitWarp(directions, ROW_TERMS, radius);
  for (const maxGap of LINK_GAP_LIMITS) {
    const cells = segments.map((segment) => ({ ...segment, y: getY(segment.center) }));
    const links = cells.flatMap((cell): PointPair[] => {
      const neighbor = findMinimum(cells, (other) =>
        other.center.x > cell.end.x && Math.abs(other.y - cell.y) < MAX_LINK_OFFSET
          ? other.start.x
          : Infinity,
      );
      return neighbor && neighbor.start.x - cell.end.x < maxGap
        ? [[cell.center, neighbor.center]]
        : [];
    });
    getY = fitWarp([...directions, ...links], ROW_TERMS, radius);
  }
  return getY;
}

function fitColumns(segments: Segment[], radius: number): (point: Point) => number {
  const starts = segments.map(({ start }) => start);
  const links = starts.flatMap((upper) =>
    starts
      .filter(
        ({ x, y }) =>
          y > upper.y && y - upper.y < MAX_COLUMN_STEP && Math.abs(x - upper.x) < MAX_LINK_OFFSET,
      )
      .map((lower): PointPair => [swapAxes(upper), swapAxes(lower)]),
  );
  const applyWarp = fitWarp(links, COLUMN_TERMS, radius);
  return (point) => applyWarp(swapAxes(point));
}

function swapAxes({ x, y }: Point): Point {
  return { x: y, y: x };
}
