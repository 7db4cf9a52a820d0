import { hasMissingCurrency } from './currencyCheck';
import { hasImpoliteAddress, hasRepetitionLoop, hasWrongLength, hasWrongScript } from './formCheck';
import { hasMissingNegation, isNegated } from './negationCheck';
import { hasContradiction } from './oppositeCheck';
import { findMissingQuantities } from './quantityCheck';
import type { Sentence } from './sentence';
import { findMissingTerms } from './termCheck';

export type Fault =
  | 'quantity'
  | 'currency'
  | 'negation'
  | 'implicitNegation'
  | 'opposite'
  | 'drug'
  | 'term'
  | 'script'
  | 'length'
  | 'repetition'
  | 'address';

function listFaultIf(hasFault: boolean, fault: Fault): Fault[] {
  return hasFault ? [fault] : [];
}

/** Lists what `sentence` says and `other` does not. */
function findOmissions(sentence: Sentence, other: Sentence): Fault[] {
  return [
    ...findMissingQuantities(sentence, other).map((): Fault => 'quantity'),
    ...listFaultIf(hasMissingCurrency(sentence, other), 'currency'),
    ...listFaultIf(hasMissingNegation(sentence, other), 'negation'),
    ...listFaultIf(hasContradiction(sentence, other), 'opposite'),
    ...findMissingTerms(sentence, other).map(({ category }) =>
      category === 'drug' ? 'drug' : 'term',
    ),
  ];
}

/** What a translation invents is what its source omits, so the comparison runs both ways. */
export function findFaults(source: Sentence, translation: Sentence): Fault[] {
  return [
    ...findOmissions(source, translation),
    // A translation may well use a glossary term for something that its source paraphrases.
    ...findOmissions(translation, source).filter((fault) => fault !== 'term'),
    ...listFaultIf(isNegated(source) && !isNegated(translation), 'implicitNegation'),
    ...listFaultIf(hasWrongScript(source, translation), 'script'),
    ...listFaultIf(hasWrongLength(source, translation), 'length'),
    ...listFaultIf(hasRepetitionLoop(source, translation), 'repetition'),
    ...listFaultIf(hasImpoliteAddress(source, translation), 'address'),
  ];
}

/** A minor fault lowers a hypothesis's rank; any other also marks the result as unverified. */
export function isMinorFault(fault: Fault): boolean {
  return fault === 'term' || fault === 'address' || fault === 'implicitNegation';
}
