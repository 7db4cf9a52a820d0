import {
  computeGap,
  getExtent,
  type Extent,
  type PositionedGlyph,
  type TextSpan,
} from './textSpan';

// Lengths are in line heights.
const MAX_ROW_OFFSET = 0.55;
const MIN_STACKED_OFFSET = 0.3;
const MIN_STACKED_OVERLAP = 0.8;
const GAP_COST = 0.01;
const MIN_GLYPH_PITCH = 0.3;

interface Cell extends Extent {
  span: TextSpan;
}

/** Clusters straightened cells into rows, best aligned pairs first, and returns them top down. */
export function groupRows(spans: TextSpan[]): TextSpan[] {
  const cells = spans.map((span) => ({ span, ...getExtent(span) }));
  const rowsByCell = cells.map((cell) => [cell]);
  for (const [firstIndex, secondIndex] of listAlignedPairs(cells)) {
    const [firstRow, secondRow] = [rowsByCell[firstIndex], rowsByCell[secondIndex]];
    if (firstRow === secondRow || !canMergeRows(firstRow, secondRow)) continue;
    firstRow.push(...secondRow);
    for (const cell of secondRow) rowsByCell[cells.indexOf(cell)] = firstRow;
  }
  return [...new Set(rowsByCell)]
    .sort((upper, lower) => getExtent(upper).y - getExtent(lower).y)
    .map(joinCells);
}

function listAlignedPairs(cells: Cell[]): [number, number, number][] {
  const pairs: [firstIndex: number, secondIndex: number, cost: number][] = [];
  cells.forEach((first, firstIndex) => {
    for (let secondIndex = 0; secondIndex < firstIndex; secondIndex++) {
      const offset = Math.abs(first.y - cells[secondIndex].y);
      if (offset >= MAX_ROW_OFFSET) continue;
      pairs.push([
        firstIndex,
        secondIndex,
        offset + GAP_COST * computeGap(first, cells[secondIndex]),
      ]);
    }
  });
  return pairs.sort((left, right) => left[2] - right[2]);
}

function canMergeRows(firstRow: Cell[], secondRow: Cell[]): boolean {
  const isStacked = (first: Cell, second: Cell): boolean =>
    -computeGap(first, second) > MIN_STACKED_OVERLAP &&
    Math.abs(first.y - second.y) > MIN_STACKED_OFFSET;
  return (
    Math.abs(getExtent(firstRow).y - getExtent(secondRow).y) < MAX_ROW_OFFSET &&
    !firstRow.some((first) => secondRow.some((second) => isStacked(first, second)))
  );
}

/** Overlapping boxes both read the characters that they share, so the second copy is dropped. */
function joinCells(cells: Cell[]): TextSpan {
  const getCenter = ({ left, right }: PositionedGlyph): number => (left + right) / 2;
  const [first, ...rest] = cells.toSorted((left, right) => left.left - right.left);
  return rest.reduce((row, { span }) => {
    const last = row[row.length - 1];
    const glyphs = span.filter((glyph) => getCenter(glyph) > getCenter(last) + MIN_GLYPH_PITCH);
    const separator = {
      ...last,
      character: '\t',
      left: last.right,
      isDisputed: false,
      corners: [],
    };
    return glyphs.length > 0 ? [...row, separator, ...glyphs] : row;
  }, first.span);
}
