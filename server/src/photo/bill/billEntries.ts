import { findMinimum } from '../../inference/ocr/statistics';
import { computeGap } from '../layout/textSpan';
import { findExactName } from '../names/translateName';
import { isCategory, isStrayCharacter, type BillToken } from './billTokens';

// Lengths are in line heights.
const MAX_ROW_PITCH = 3;
/** A printer can place the first item on or slightly above the form's own headings. */
const MAX_MISREGISTRATION = 1.5;

/** A name or label, with the numbers that follow it. */
export interface BillEntry {
  name: BillToken;
  numbers: BillToken[];
}

/** Splits a row after each run of numbers, so any count of name and amount groups is handled. */
export function splitBillEntries(row: BillToken[]): BillEntry[] {
  const groups: { words: BillToken[]; numbers: BillToken[] }[] = [];
  for (const token of row.filter((candidate) => !isStrayCharacter(candidate))) {
    const group = groups.at(-1);
    if (token.kind === 'number') group?.numbers.push(token);
    else if (group?.numbers.length === 0) group.words.push(token);
    else groups.push({ words: [token], numbers: [] });
  }
  return groups
    .filter(({ numbers }) => numbers.length > 0)
    .map(({ words, numbers }) => ({ name: chooseName(words, numbers), numbers }));
}

/** The other words are blank fields of the form, or columns such as category and manufacturer. */
function chooseName(words: BillToken[], numbers: BillToken[]): BillToken {
  const lastWord = words[words.length - 1];
  if (lastWord.kind !== 'name') return lastWord;
  if (numbers.length === 1 && (isCategory(lastWord.text) || findExactName(lastWord.text)))
    return lastWord;
  // Illegible capital numerals look like a name between the total's label and its digits.
  const totalWord = words.find(({ kind }) => kind === 'totalLabel' || kind === 'capitalAmount');
  if (totalWord && numbers.length === 1) return totalWord;
  const names = words.filter(
    ({ kind, text }) =>
      kind === 'name' &&
      (numbers.length === 1 || !isCategory(text)) &&
      !/(?:科|药业|制药|公司|药房)$/.test(text),
  );
  return findMinimum(names, ({ text }) => -text.length * (findExactName(text) ? 2 : 1)) ?? lastWord;
}

/** Keeps the named entries between the column headings and the total. */
export function selectItemEntries(entries: BillEntry[], tokens: BillToken[]): BillEntry[] {
  const heading = tokens.find(
    ({ kind, text }) => kind === 'label' && /^(?:收费)?项目|^数量|^单价/.test(text),
  );
  const candidates = entries.filter(
    ({ name }) => name.kind === 'name' && name.y > (heading?.y ?? -Infinity) - MAX_MISREGISTRATION,
  );
  const totals = tokens.filter(({ y }) => y > candidates[0]?.name.y);
  const footer =
    totals.find(({ kind, text }) => kind === 'capitalAmount' || text.includes('大写')) ??
    totals.findLast(({ kind }) => kind === 'totalLabel');
  const items: BillEntry[] = [];
  for (const entry of candidates) {
    if (
      !footer ||
      entry.name.y < footer.y - footer.height / 2 ||
      continuesBeside(footer, entry, items)
    )
      items.push(entry);
  }
  // Among amounts with decimals, a lone integer is a year, a counter or a page number.
  const decimalItems = items.filter(({ numbers }) =>
    numbers.some(({ text }) => text.includes('.')),
  );
  return items.filter(
    (item) =>
      decimalItems.includes(item) ||
      decimalItems.length <= items.length / 2 ||
      item.name.text.endsWith('费') ||
      findExactName(item.name.text),
  );
}

/** On some forms the list of details runs on in a panel to the right of the total. */
function continuesBeside(footer: BillToken, { name }: BillEntry, items: BillEntry[]): boolean {
  return (
    name.left > footer.right &&
    items.some(
      (item) =>
        name.y - item.name.y < MAX_ROW_PITCH &&
        computeGap(item.name, name) < 0 &&
        item.numbers.length > 1,
    )
  );
}
