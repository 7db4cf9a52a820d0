import { translateName } from '../names/translateName';
import type { DocumentTerms } from '../table/documentTerms';
import type { BillEntry } from './billEntries';
import { isCategory, type BillToken } from './billTokens';
import type { Charge } from './readCharge';

/** Two capital numerals also occur inside ordinary words: 大陆分公司, 大陆园林. */
const MIN_CAPITAL_AMOUNT_LENGTH = 3;

interface BillCandidate {
  terms: DocumentTerms;
  tokens: BillToken[];
  entries: BillEntry[];
  charges: Charge[];
}

/** Labels, menus and lab reports also pair names with numbers, so a bill needs more evidence. */
export function isBill({ terms, tokens, entries, charges }: BillCandidate): boolean {
  const hasTotal = entries.some(({ name }) => name.kind === 'totalLabel');
  if (hasTotal || tokens.some(isAmountMarker) || terms.hasBillTerms) return true;
  if (terms.hasReferenceHeading || terms.hasConcentrationUnit) return false;
  return charges.length > 0 && charges.filter(hasChargeEvidence).length >= charges.length / 2;
}

function isAmountMarker({ kind, text }: BillToken): boolean {
  return kind === 'capitalAmount'
    ? text.length >= MIN_CAPITAL_AMOUNT_LENGTH
    : /^金额(?:\(元\)?)?$/.test(text);
}

function hasChargeEvidence({ name, numbers, quantity }: Charge): boolean {
  if (name.text.endsWith('费') || isCategory(name.text)) return true;
  const hasTwoDecimals = numbers.some(({ text }) => /\.\d\d$/.test(text));
  return hasTwoDecimals && (quantity !== null || translateName(name.span).kk !== null);
}
