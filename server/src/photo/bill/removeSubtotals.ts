import { computeSum } from '../../inference/ocr/statistics';
import { orderByPanel } from '../table/orderByPanel';
import { translateName } from '../names/translateName';
import { isCategory } from './billTokens';
import type { Charge } from './readCharge';

export function sumCharges(charges: Charge[]): number {
  return computeSum(charges.map(({ amountFen }) => amountFen));
}

/** Removes the category rows whose details are listed too, which would double the sum. */
export function removeSubtotals(charges: Charge[], totalsFen: number[]): Charge[] {
  if (totalsFen.includes(sumCharges(charges))) return charges;
  const categories = charges.filter(({ name }) => isCategory(translateName(name.span).text));
  const details = charges.filter((charge) => !categories.includes(charge));
  const chargesByPanel = orderByPanel(charges, ({ numbers }) => numbers[0]);
  const alternatives = [categories, charges].flatMap((candidates) =>
    [charges, chargesByPanel].map((orderedCharges) => {
      const subtotals = findSubtotals(orderedCharges, candidates, categories);
      return charges.filter((charge) => !subtotals.includes(charge));
    }),
  );
  const balancedCharges = [...alternatives, details].find((rows) =>
    totalsFen.includes(sumCharges(rows)),
  );
  if (balancedCharges) return balancedCharges;
  // The categories alone give the total, so a detail is misread, or is no item at all.
  if (totalsFen.includes(sumCharges(categories))) {
    return sumCharges(details) > sumCharges(categories) / 2 || details.length >= categories.length
      ? details
      : categories;
  }
  return alternatives[1];
}

/** A subtotal equals the sum of the rows after it or, for a category, of any run of details. */
function findSubtotals(charges: Charge[], candidates: Charge[], categories: Charge[]): Charge[] {
  const subtotals: Charge[] = [];
  let unusedCharges = charges;
  for (const candidate of charges.filter(
    (charge) => candidates.includes(charge) && charge.amountFen !== 0,
  )) {
    if (!unusedCharges.includes(candidate)) continue;
    const details = unusedCharges.filter((charge) => !categories.includes(charge));
    const sequences = [
      unusedCharges.slice(unusedCharges.indexOf(candidate) + 1),
      ...(categories.includes(candidate) ? details.map((_, index) => details.slice(index)) : []),
    ];
    const run = sequences
      .map((sequence) => findPrefixWithSum(sequence, candidate.amountFen))
      .find((rows) =>
        rows.some((row) => details.includes(row) || row.name.text === candidate.name.text),
      );
    if (!run) continue;
    subtotals.push(candidate);
    unusedCharges = unusedCharges.filter((charge) => charge !== candidate && !run.includes(charge));
  }
  return subtotals;
}

function findPrefixWithSum(charges: Charge[], targetFen: number): Charge[] {
  let sumFen = 0;
  return charges.slice(
    0,
    charges.findIndex(({ amountFen }) => (sumFen += amountFen) === targetFen) + 1,
  );
}
