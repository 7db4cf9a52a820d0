import { findMinimum } from '../../inference/ocr/statistics';
import { computeGap } from '../layout/textSpan';
import { selectData, type LabEntry } from './labEntries';
import { selectTokens, type LabToken } from './labTokens';

/** Line heights. */
const COLUMN_TOLERANCE = 0.3;
const MIN_TABLE_ROW_COUNT = 4;
export const RESULT_HEADING = /^(?:检[验测查]|测定|本次|定量)?(?:结果值?|测定值)$/;

export interface LabRecord extends LabEntry {
  value: LabToken | undefined;
  /** The value stands under a result heading or another row's value, or the table is too short to tell. */
  isInValueColumn: boolean;
}

/** Chooses each entry's value: first by the order of its tokens, then by the columns that this gives. */
export function assignValues(entries: LabEntry[], labels: LabToken[]): LabRecord[] {
  const headings = labels.filter(({ text }) => RESULT_HEADING.test(text));
  const initialValues = entries.map((entry) => selectValueByOrder(listCandidates(entry)));
  const otherData = entries
    .flatMap(listCandidates)
    .filter((token) => !initialValues.includes(token));
  return entries.map((entry, index) => {
    const countAligned = (token: LabToken, others: (LabToken | undefined)[]): number =>
      others.filter(
        (other) =>
          other && !entry.tokens.includes(other) && computeGap(token, other) < COLUMN_TOLERANCE,
      ).length;
    const getSupport = (token: LabToken): number => {
      const headingWeight = token.kind === 'number' ? entries.length : 1;
      const conflictCount = token.kind === 'number' ? 0 : countAligned(token, otherData);
      return (
        countAligned(token, initialValues) +
        headingWeight * countAligned(token, headings) -
        conflictCount
      );
    };
    const alignedValue = findMinimum(
      listCandidates(entry).filter((token) => getSupport(token) > 0),
      (token) => -getSupport(token),
    );
    const isShortTable = entries.length < MIN_TABLE_ROW_COUNT;
    const fallbackValue =
      isShortTable || initialValues[index]?.kind === 'number' ? initialValues[index] : undefined;
    return {
      ...entry,
      value: alignedValue ?? fallbackValue,
      isInValueColumn: alignedValue !== undefined || isShortTable,
    };
  });
}

/** Beside another number, a lone 1 is a misread arrow and a lone dash an empty cell. */
function listCandidates({ tokens }: LabEntry): LabToken[] {
  const data = selectData(tokens);
  const plainData = data.filter(
    ({ text, span }) => text !== '1' && text !== '-' && !span[0].possibleArrow,
  );
  return selectTokens(plainData, 'number').length > 0 ? plainData : data;
}

function selectValueByOrder(candidates: LabToken[]): LabToken | undefined {
  const [first, second] = candidates;
  if (first?.kind !== 'range') return first;
  // A range is the value when a reference follows it, and the reference when a number does.
  return second?.kind === 'number' ? second : second && first;
}
