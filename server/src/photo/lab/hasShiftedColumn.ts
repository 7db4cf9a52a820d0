import { computeGap } from '../layout/textSpan';
import { findTerm, isKnownCode } from '../names/glossaryIndex';
import type { RangedRecord } from './selectRange';
import { selectTokens, type LabToken } from './labTokens';

/** Line heights. */
const MAX_ROW_PITCH = 2.6;

/**
 * Detects columns that were joined one row apart, as across a fold: a range is left over at one
 * end of the table, and a test at the other end has none.
 */
export function hasShiftedColumn(records: RangedRecord[], tokens: LabToken[]): boolean {
  const rangedRecords = records
    .filter((record) => selectTokens(record.tokens, 'range').length > 0)
    .sort((upper, lower) => upper.name.y - lower.name.y);
  if (rangedRecords.length < 2) return false;
  const [top, bottom] = [rangedRecords[0], rangedRecords[rangedRecords.length - 1]];
  const testNames = selectTokens(tokens, 'name', 'code').filter(
    ({ text }) => isKnownCode(text) || findTerm(text)?.category === 'lab',
  );

  const namelessRanges = selectTokens(tokens, 'range').filter(
    (range) =>
      !selectTokens(tokens, 'name').some(({ y }) => Math.abs(y - range.y) < range.height / 2),
  );

  const hasExtraRange = (record: RangedRecord, direction: number): boolean =>
    selectTokens([...record.tokens, ...record.continuation], 'population').length === 0 &&
    selectTokens(record.tokens, 'range').some((range) =>
      hasNeighbor(range, namelessRanges, direction),
    );
  return (
    (hasExtraRange(bottom, 1) && hasNeighbor(top.name, testNames, -1)) ||
    (hasExtraRange(top, -1) && hasNeighbor(bottom.name, testNames, 1))
  );
}

/** `direction` is 1 for the row below `anchor`, and -1 for the row above. */
function hasNeighbor(anchor: LabToken, tokens: LabToken[], direction: number): boolean {
  return tokens.some((token) => {
    const distance = direction * (token.y - anchor.y);
    return (
      distance > anchor.height / 2 && distance < MAX_ROW_PITCH && computeGap(token, anchor) < 0
    );
  });
}
