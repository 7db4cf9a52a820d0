import { getExtent, type PositionedGlyph } from '../layout/textSpan';
import { findExactName } from '../names/translateName';
import type { Token } from './tokenizeRow';

// Lengths are in line heights.
const MAX_LINE_PITCH = 2.2;
const MAX_INDENT = 1.5;
const MAX_RAGGED_EDGE = 1.2;
const MIN_WRAPPED_LENGTH = 6;

/** Joins the two lines of a wrapped name in place, on the row that holds the name's numbers. */
export function joinWrappedNames<Kind extends string>(
  rows: Token<Kind | 'name'>[][],
  proseGlyphs: Set<PositionedGlyph>,
): void {
  const names = rows.flatMap((row, rowIndex) =>
    row.flatMap((token, index) => {
      const hasData = startsWithData(row.slice(index + 1));
      const isName = token.kind === 'name' && !proseGlyphs.has(token.span[0]);
      return isName ? [{ token, rowIndex, hasData }] : [];
    }),
  );
  const itemNames = names.filter(({ hasData }) => hasData).map(({ token }) => token);
  for (const upper of names) {
    const lower = names.find(
      ({ token, rowIndex }) => rowIndex > upper.rowIndex && isDirectlyBelow(upper.token, token),
    );
    if (!lower || (upper.hasData && lower.hasData)) continue;
    if (![upper, lower].every(({ token, rowIndex }) => rows[rowIndex].includes(token))) continue;
    // When neither line has data, the numbers are centred on a row between the two.
    const isCentered = !upper.hasData && !lower.hasData;
    if (isCentered && lower.rowIndex - upper.rowIndex < 2) continue;
    if (!isWrappedName(upper.token, lower.token, itemNames)) continue;

    for (const { token, rowIndex } of [upper, lower])
      rows[rowIndex].splice(rows[rowIndex].indexOf(token), 1);
    const row = rows[lower.hasData ? lower.rowIndex : upper.rowIndex + Number(isCentered)];
    const span = [...upper.token.span, ...lower.token.span];
    row.push({ kind: 'name', text: upper.token.text + lower.token.text, span, ...getExtent(span) });
    row.sort((first, second) => first.left - second.left);
  }
}

function startsWithData(tokens: Token<string>[]): boolean {
  const [first, second] = tokens.filter(({ kind, text }) => kind !== 'name' || text.length > 1);
  const isRowNumber = second?.kind === 'name' && /^\d{1,2}$/.test(first.text);
  return first !== undefined && first.kind !== 'name' && !isRowNumber;
}

function isDirectlyBelow(upper: Token<string>, lower: Token<string>): boolean {
  return lower.y - upper.y < MAX_LINE_PITCH && Math.abs(lower.left - upper.left) < MAX_INDENT;
}

/** Unless the glossary confirms the joined name, the upper line must fill the name column. */
function isWrappedName(
  upper: Token<string>,
  lower: Token<string>,
  itemNames: Token<string>[],
): boolean {
  if (findExactName(upper.text + lower.text)) return true;
  if (upper.text.length < MIN_WRAPPED_LENGTH) return false;
  if (findExactName(upper.text) && findExactName(lower.text)) return false;
  return [lower, ...itemNames].every(
    ({ left, right }) =>
      Math.abs(left - upper.left) >= MAX_INDENT || right < upper.right + MAX_RAGGED_EDGE,
  );
}
