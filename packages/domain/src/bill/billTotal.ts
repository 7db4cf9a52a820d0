import { convertYuanToFen } from './amount';

const MISMATCH_TOLERANCE_FEN = 1;

export interface BillTotal {
  /** The printed total, else the sum. Null when there are no rows and no printed total. */
  totalFen: number | null;
  sumFen: number;
  hasMismatch: boolean;
}

/** `amount` and `printedTotal` are in yuan. */
export function computeBillTotal(
  rows: readonly { amount: number }[],
  printedTotal: number | null,
): BillTotal {
  const sumFen = rows.reduce((sum, row) => sum + convertYuanToFen(row.amount), 0);
  if (printedTotal === null) {
    return { totalFen: rows.length > 0 ? sumFen : null, sumFen, hasMismatch: false };
  }
  const totalFen = convertYuanToFen(printedTotal);
  return { totalFen, sumFen, hasMismatch: Math.abs(totalFen - sumFen) > MISMATCH_TOLERANCE_FEN };
}
