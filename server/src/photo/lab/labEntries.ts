import { findMinimum } from '../../inference/ocr/statistics';
import { computeGap } from '../layout/textSpan';
import { findTerm, isKnownCode } from '../names/glossaryIndex';
import { findExactName, translateName } from '../names/translateName';
import { selectTokens, type LabToken } from './labTokens';

/** Line heights. */
const MAX_CONTINUATION_PITCH = 2.4;
const INLINE_LABEL = /^(?:结果|单位|正常值|参考.{1,2})$/;

/** A name or label, with the tokens that follow it up to the next one. */
export interface LabEntry {
  name: LabToken;
  tokens: LabToken[];
  /** The lines of a reference range that lie on other rows. */
  continuation: LabToken[];
}

export function selectData(tokens: LabToken[]): LabToken[] {
  return selectTokens(tokens, 'number', 'range', 'qualitative');
}

/** Splits rows at each name, so panels side by side need no column boundary. */
export function splitEntries(rows: LabToken[][]): LabEntry[] {
  const entries: LabEntry[] = [];
  const unassignedTokens: LabToken[] = [];
  for (const row of rows) {
    let entry: LabEntry | undefined;
    row.forEach((token, index) => {
      if (startsEntry(row, index, entry)) {
        const leadingCodes = isLeadingCode(row, index - 1) ? [row[index - 1]] : [];
        entry = { name: token, tokens: leadingCodes, continuation: [] };
        entries.push(entry);
      } else if (!isRowNumber(row, index, entry) && !isLeadingCode(row, index)) {
        (entry?.tokens ?? unassignedTokens).push(token);
      }
    });
  }
  mergeInlineFields(entries);
  const items = entries.filter(
    ({ name, tokens }) => name.kind !== 'label' && selectData(tokens).length > 0,
  );
  unassignedTokens.push(...detachOtherPanels(items));
  return attachContinuations(items, unassignedTokens);
}

function startsEntry(row: LabToken[], index: number, entry: LabEntry | undefined): boolean {
  const { kind, text, span } = row[index];
  if (kind === 'label') return text.length > 1 || !entry;
  if (kind === 'name') {
    // A few unknown characters inside a row are usually part of a stamp.
    const isAwaitingValue =
      entry?.name.kind === 'name' &&
      selectData(entry.tokens).length === 0 &&
      findExactName(entry.name.text) !== undefined;
    const hasOwnData =
      !isAwaitingValue && text.length > 1 && selectData(row.slice(index + 1, index + 5)).length > 1;
    return (
      !entry ||
      text.length > 3 ||
      hasOwnData ||
      findTerm(translateName(span).text)?.category === 'lab'
    );
  }
  if (kind !== 'code' || isLeadingCode(row, index)) return false;
  if (entry?.name.kind === 'code' && !isKnownCode(entry.name.text) && isKnownCode(text))
    return true;
  // After a value, Latin letters are more often a misread unit than the next panel's name.
  return !entry || (selectData(entry.tokens).length > 0 && text.length > 1 && isKnownCode(text));
}

function isLeadingCode(row: LabToken[], index: number): boolean {
  return row[index]?.kind === 'code' && row[index + 1]?.kind === 'name';
}

function isRowNumber(row: LabToken[], index: number, entry: LabEntry | undefined): boolean {
  const [token, next, afterNext] = row.slice(index, index + 3);
  const isBeforeName =
    next?.kind === 'name' ||
    (next?.kind === 'code' && (afterNext?.kind === 'name' || isKnownCode(next.text)));
  const isOnlyData = entry !== undefined && selectData(entry.tokens).length === 0;
  return /^\d\d?$/.test(token.text) && isBeforeName && !isOnlyData;
}

/** Hospital apps label each field beside or below its test: 钾 结果 7.2 参考值 3.5-5.5. */
function mergeInlineFields(entries: LabEntry[]): void {
  let item: LabEntry | undefined;
  for (const entry of entries) {
    if (entry.name.kind !== 'label') item = entry;
    if (!item || !INLINE_LABEL.test(entry.name.text)) continue;
    const distance = entry.name.y - item.name.y;
    if (distance < item.name.height / 2) item.tokens.push(...entry.tokens);
    else if (distance < MAX_CONTINUATION_PITCH) item.continuation.push(...entry.tokens);
  }
}

/** Removes from each entry the tokens of a further panel whose own name was not read. */
function detachOtherPanels(entries: LabEntry[]): LabToken[] {
  const names = entries
    .filter(({ tokens }) => selectData(tokens).length > 1)
    .map(({ name }) => name);
  const columnNames = names.filter(
    (name) => names.filter((other) => computeGap(name, other) < 0).length > 2,
  );
  return entries.flatMap((entry) => {
    const [firstData] = selectData(entry.tokens);
    const panelEnd = Math.min(
      ...columnNames.map(({ left }) => left).filter((left) => left > firstData.right),
    );
    const index = entry.tokens.findIndex(({ left }) => left > panelEnd);
    return index < 0 ? [] : entry.tokens.splice(index);
  });
}

/** Gives each reference line that has no test of its own to the nearest entry in its column. */
function attachContinuations(entries: LabEntry[], unassignedTokens: LabToken[]): LabEntry[] {
  const getReferences = ({ tokens, continuation }: LabEntry): LabToken[] =>
    selectTokens([...tokens, ...continuation], 'range', 'population');
  // An unknown population, such as 糖尿病患者, looks like a name that stands in the range column.
  const ranges = entries.flatMap(getReferences);
  const labelledLines = entries.filter(
    ({ name, tokens }) =>
      selectData(tokens)[0].kind === 'range' &&
      ranges.some((range) => computeGap(range, name) < 0 && getDistance(range, name) < Infinity),
  );
  const items = entries.filter((entry) => !labelledLines.includes(entry));
  // A range beside an unassigned value belongs to a test whose name was not read.
  const hasOwnValue = (token: LabToken): boolean =>
    selectTokens(unassignedTokens, 'number').some(
      (value) =>
        Math.abs(value.y - token.y) < token.height / 2 && token.left - value.right > token.height,
    );
  const references = [
    ...selectTokens(unassignedTokens, 'range', 'population').filter((token) => !hasOwnValue(token)),
    ...labelledLines.flatMap((line): LabToken[] => [
      { ...line.name, kind: 'population' },
      ...getReferences(line),
    ]),
  ];
  for (const token of references.sort((upper, lower) => upper.y - lower.y)) {
    const owner = findMinimum(items, (entry) =>
      Math.min(...getReferences(entry).map((other) => getDistance(other, token))),
    );
    owner?.continuation.push(token);
  }
  return items;
}

/** The vertical distance within one column. A line above counts as further, since lists run down. */
function getDistance(anchor: LabToken, token: LabToken): number {
  const distance = token.y >= anchor.y ? token.y - anchor.y : 2 * (anchor.y - token.y);
  return distance < MAX_CONTINUATION_PITCH && computeGap(anchor, token) < token.height
    ? distance
    : Infinity;
}
