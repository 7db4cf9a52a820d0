import { findMinimum } from '../../inference/ocr/statistics';
import { computeGap } from '../layout/textSpan';
import { findExactName } from '../names/translateName';
import { isCategory, isNoiseCharacter, type BillToken } from './billTokens';

// Lengths are in line heights.
const MAX_ROW_PITCH = 3;
const GAP_COST = 0.05;
/** A printer can place the first item on or slightly above the form's own headings. */
const MAX_MISREGISTRATION = 1.5;

/** A name or label, with the numbers that follow it. */
export interface BillEntry {
  name: BillToken;
  numbers: BillToken[];
}

interface TokenGroup {
  words: BillToken[];
  numbers: BillToken[];
}

export function findBillEntries(rows: BillToken[][]): BillEntry[] {
  const groups = rows.flatMap(splitGroups);
  const entries = groups.flatMap(({ words, numbers }): BillEntry[] =>
    numbers.length > 0 && words.length > 0
      ? [{ name: chooseName(words, numbers), numbers }]
      : words.map((name) => ({ name, numbers: [] })),
  );
  const blankFields = entries.filter(({ numbers }) => numbers.length === 0);
  const unassignedAmounts = groups
    .flatMap(({ words, numbers }) => (words.length === 0 ? numbers : []))
    .filter(({ text }) => text.includes('.'));
  for (const amount of unassignedAmounts) {
    findMinimum(blankFields, ({ name }) => getFieldDistance(name, amount))?.numbers.push(amount);
  }
  return entries.filter(({ numbers }) => numbers.length > 0);
}

/** Splits a row after each run of numbers, so any count of name and amount groups is handled. */
function splitGroups(row: BillToken[]): TokenGroup[] {
  const groups: TokenGroup[] = [];
  for (const token of row.filter((candidate) => !isNoiseCharacter(candidate))) {
    const isNumber = token.kind === 'number';
    const lastGroup = groups.at(-1);
    if (!lastGroup || (!isNumber && lastGroup.numbers.length > 0))
      groups.push({ words: [], numbers: [] });
    groups[groups.length - 1][isNumber ? 'numbers' : 'words'].push(token);
  }
  return groups;
}

/** On a preprinted form an amount stands under its name, or beside it but off its line. */
function getFieldDistance(name: BillToken, amount: BillToken): number {
  const [gap, offsetY] = [computeGap(name, amount), amount.y - name.y];
  const isBeside = amount.left > name.left && Math.abs(offsetY) < MAX_MISREGISTRATION;
  const isUnder = gap < 0 && offsetY > 0 && offsetY < MAX_ROW_PITCH && name.kind !== 'label';
  return isBeside || isUnder ? Math.abs(offsetY) + GAP_COST * Math.max(0, gap) : Infinity;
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
      continuesSidePanel(footer, entry, items)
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
function continuesSidePanel(footer: BillToken, { name }: BillEntry, items: BillEntry[]): boolean {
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
