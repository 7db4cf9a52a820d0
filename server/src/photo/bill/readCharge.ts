import { convertYuanToFen, parseAmountInFen } from '@tildes/domain/bill/amount';
import { findMinimum } from '../../inference/ocr/statistics';
import { computeGap, isDisputed } from '../layout/textSpan';
import type { BillEntry } from './billEntries';
import type { BillToken } from './billTokens';

/** Line heights. */
const MAX_HEADING_GAP = 3;
const HEADING_PATTERN = /^(?:金额|数量|单价|自[付负费理]|比例)/;

export interface Charge extends BillEntry {
  quantity: number | null;
  amountFen: number;
  isUncertain: boolean;
}

/** How to choose the amount among several numbers that do not multiply out. */
export const AMOUNT_RULES = ['heading', 'last', 'largest'] as const;
type AmountRule = (typeof AMOUNT_RULES)[number];

/** Unlike a printed amount, a unit price can have four decimals, and a comma is read as a point. */
function parseNumber({ text }: BillToken): number {
  return Number(text.replace(/[¥,]|\.(?=.*\.)/g, ''));
}

export function parseFen(token: BillToken): number {
  return parseAmountInFen(token.text) ?? convertYuanToFen(parseNumber(token));
}

export function readCharge(entry: BillEntry, labels: BillToken[], rule: AmountRule): Charge {
  const headings = labels.filter(
    ({ text, y }) => HEADING_PATTERN.test(text) && y < entry.name.y + 1,
  );
  const findColumn = (title: string): BillToken | undefined =>
    entry.numbers.findLast((token) => findHeading(token, headings)?.text.startsWith(title));

  const product = findProduct(entry.numbers);
  if (product) {
    const quantity =
      product.factors.find((token) => token === findColumn('数量')) ??
      chooseQuantity(product.factors);
    return {
      ...entry,
      quantity: parseNumber(quantity ?? product.factors[0]),
      amountFen: parseFen(product.amount),
      isUncertain: false,
    };
  }
  const decimals = entry.numbers.filter(({ text }) => text.includes('.'));
  const candidates = decimals.length > 0 ? decimals : entry.numbers;
  const amount =
    {
      heading: candidates.find((token) => token === findColumn('金额')),
      last: undefined,
      largest: findMinimum(candidates, (token) => -Math.abs(parseNumber(token))),
    }[rule] ?? candidates[candidates.length - 1];
  const precedingNumbers = entry.numbers.slice(0, entry.numbers.indexOf(amount));
  const quantity =
    precedingNumbers.find((token) => token === findColumn('数量')) ??
    chooseQuantity(
      precedingNumbers.filter(
        (token) => token !== findColumn('单价') && parseNumber(token) !== parseNumber(amount),
      ),
    );
  return {
    ...entry,
    quantity: quantity ? parseNumber(quantity) : null,
    amountFen: parseFen(amount),
    isUncertain: isDisputed(amount.span),
  };
}

function findHeading(token: BillToken, headings: BillToken[]): BillToken | undefined {
  return findMinimum(
    headings.filter((heading) => computeGap(heading, token) < MAX_HEADING_GAP),
    (heading) => computeGap(heading, token),
  );
}

/** Finds a quantity and a unit price, in either order, followed by their product. */
function findProduct(
  numbers: BillToken[],
): { factors: BillToken[]; amount: BillToken } | undefined {
  for (let index = 2; index < numbers.length; index++) {
    const [first, second, amount] = numbers.slice(index - 2, index + 1);
    const productFen = convertYuanToFen(parseNumber(first) * parseNumber(second));
    if (productFen !== 0 && Math.abs(productFen - parseFen(amount)) <= 1)
      return { factors: [first, second], amount };
  }
  return undefined;
}

/** A quantity is a whole number, preferably one printed without decimals, and else the smaller. */
function chooseQuantity(numbers: BillToken[]): BillToken | undefined {
  const wholeNumbers = numbers.filter((token) => Number.isInteger(parseNumber(token)));
  return (
    wholeNumbers.findLast(({ text }) => !text.includes('.')) ??
    findMinimum(wholeNumbers, (token) => Math.abs(parseNumber(token)))
  );
}
