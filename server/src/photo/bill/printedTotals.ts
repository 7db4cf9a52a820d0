import { computeGap, isDisputed } from '../layout/textSpan';
import type { BillEntry } from './billEntries';
import type { BillToken } from './billTokens';
import { parseCapitalAmount } from './capitalAmount';
import { parseFen } from './readCharge';

/** One printing of the bill's total. */
interface TotalReading {
  fen: number;
  isDisputed: boolean;
}

/** Lists the readings by reliability: capital numerals, then digits from the bottom up. */
export function listTotalReadings(entries: BillEntry[], tokens: BillToken[]): TotalReading[] {
  const capitalReadings = tokens.flatMap((token) => {
    const fen = token.kind === 'capitalAmount' ? parseCapitalAmount(token.text) : null;
    return fen === null ? [] : [{ fen, isDisputed: isIncomplete(token, tokens) }];
  });
  const totalEntries = entries.filter(
    ({ name }) => name.kind === 'totalLabel' || name.kind === 'capitalAmount',
  );
  // 应收 is what remains to pay after insurance, so it counts only on a bill with no other total.
  const plainEntries = totalEntries.filter(({ name }) => !name.text.includes('应'));
  const digitEntries =
    plainEntries.length + capitalReadings.length > 0 ? plainEntries : totalEntries;
  const digitReadings = digitEntries.toReversed().map(({ numbers }) => {
    const token = numbers.find(({ text }) => text.includes('.')) ?? numbers[0];
    return { fen: parseFen(token), isDisputed: isDisputed(token.span) };
  });
  return [...capitalReadings, ...digitReadings];
}

/** A misread numeral splits the amount, and the remainder looks like a name that touches it. */
function isIncomplete(amount: BillToken, tokens: BillToken[]): boolean {
  return tokens.some(
    (token) =>
      token.kind === 'name' &&
      Math.abs(token.y - amount.y) < amount.height / 2 &&
      computeGap(token, amount) < amount.height / 2,
  );
}

/** A total is certain when the rows add up to it, or when no other printing contradicts it. */
export function chooseTotal(
  readings: TotalReading[],
  sumFen: number,
): { fen: number; isUncertain: boolean } | undefined {
  if (readings.some(({ fen }) => fen === sumFen)) return { fen: sumFen, isUncertain: false };
  const repeatedReading = readings.find((reading) =>
    readings.some((other) => other !== reading && other.fen === reading.fen),
  );
  if (repeatedReading) return { fen: repeatedReading.fen, isUncertain: false };
  const reading = readings.find((candidate) => !candidate.isDisputed) ?? readings.at(0);
  return reading && { fen: reading.fen, isUncertain: reading.isDisputed || readings.length > 1 };
}
