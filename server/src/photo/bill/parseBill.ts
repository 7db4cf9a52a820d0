import { convertFenToYuan } from '@tildes/domain/bill/amount';
import { findProseGlyphs } from '../layout/findProseGlyphs';
import type { PositionedGlyph, TextSpan } from '../layout/textSpan';
import { translateName, type Phrase } from '../names/translateName';
import type { BillRow, PhotoResponse } from '../photoSchema';
import { findDocumentTerms } from '../table/documentTerms';
import { joinWrappedNames } from '../table/joinWrappedNames';
import { findBillEntries, selectItemEntries, type BillEntry } from './billEntries';
import { tokenizeBillRow } from './billTokens';
import { isBill } from './isBill';
import { chooseTotal, listTotalReadings } from './printedTotals';
import { AMOUNT_RULES, readCharge } from './readCharge';
import { removeSubtotals, sumCharges } from './removeSubtotals';

export interface ParsedBillRow extends Pick<BillRow, 'qty' | 'amount' | 'isUncertain'> {
  name: Phrase;
  span: TextSpan;
}

interface ParsedBill extends Pick<PhotoResponse, 'printedTotal' | 'isTotalUncertain'> {
  billRows: ParsedBillRow[];
}

export function parseBill(rows: TextSpan[]): ParsedBill {
  const tokenRows = rows.map(tokenizeBillRow);
  const proseGlyphs = findProseGlyphs(rows);
  joinWrappedNames(tokenRows, proseGlyphs);
  const tokens = tokenRows.flat();
  const labels = tokens.filter(({ kind }) => kind === 'label');
  const entries = removeProseEntries(findBillEntries(tokenRows), proseGlyphs);
  const items = selectItemEntries(entries, tokens);
  const totalReadings = listTotalReadings(entries, tokens);
  const totalsFen = totalReadings.map(({ fen }) => fen);

  const alternatives = AMOUNT_RULES.map((rule) =>
    removeSubtotals(
      items.map((item) => readCharge(item, labels, rule)),
      totalsFen,
    ),
  );
  const balancedCharges = alternatives.find((charges) => totalsFen.includes(sumCharges(charges)));
  const charges = balancedCharges ?? alternatives[0];
  const terms = findDocumentTerms(rows, proseGlyphs);
  if (!isBill({ terms, tokens, entries, charges }))
    return { billRows: [], printedTotal: null, isTotalUncertain: false };
  const total = chooseTotal(totalReadings, sumCharges(charges));
  return {
    billRows: charges.map(({ name, numbers, quantity, amountFen, isUncertain }) => ({
      name: translateName(name.span),
      qty: quantity,
      amount: convertFenToYuan(amountFen),
      // A sum that equals the printed total confirms every amount in it.
      isUncertain: isUncertain && !balancedCharges,
      span: [name, ...numbers].flatMap(({ span }) => span),
    })),
    printedTotal: total ? convertFenToYuan(total.fen) : null,
    isTotalUncertain: total?.isUncertain ?? false,
  };
}

/** A number in a sentence is no charge, though a sentence can state the total with its decimals. */
function removeProseEntries(entries: BillEntry[], proseGlyphs: Set<PositionedGlyph>): BillEntry[] {
  return entries.filter(
    ({ name, numbers }) =>
      !numbers.every(({ span }) => proseGlyphs.has(span[0])) ||
      (name.kind === 'totalLabel' && numbers[0].text.includes('.')),
  );
}
