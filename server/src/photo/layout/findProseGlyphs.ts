import { isProse } from './isProse';
import { joinWrappedLines } from './joinWrappedLines';
import { getText, type PositionedGlyph, type TextSpan } from './textSpan';

/** A decimal or a range marks a table's last row, which a note below it can appear to continue. */
const TABLE_VALUE = /\d ?[.~-]+ ?\d/;

/** Returns the glyphs of every cell that is prose, or an unpunctuated line of a prose paragraph. */
export function findProseGlyphs(rows: TextSpan[]): Set<PositionedGlyph> {
  const cellsByRow = rows.map(splitCells);
  const paragraphGlyphs = new Set(joinWrappedLines(cellsByRow.flat()).filter(isProse).flat());
  const isParagraphLine = (cells: TextSpan[]): boolean =>
    cells.every((cell) => paragraphGlyphs.has(cell[0]) && !TABLE_VALUE.test(getText(cell)));
  return new Set(
    cellsByRow.flatMap((cells) => (isParagraphLine(cells) ? cells : cells.filter(isProse))).flat(),
  );
}

function splitCells(row: TextSpan): TextSpan[] {
  return Array.from(getText(row).matchAll(/[^\t]+/g), ({ 0: text, index }) =>
    row.slice(index, index + text.length),
  );
}
