import { findQuantities, type Quantity } from '../numbers/findQuantities';
import { matchesPattern, type Sentence } from './sentence';

function areClose(first: number, second: number): boolean {
  return first === second || Math.abs(first - second) <= 1e-15 * Math.abs(first);
}

/** Holds for 0.5 g and 500 mg, and for two equal numbers without units. */
function haveEqualAmount(first: Quantity, second: Quantity): boolean {
  return (
    first.unit?.dimension === second.unit?.dimension &&
    areClose(first.value * (first.unit?.factor ?? 1), second.value * (second.unit?.factor ?? 1))
  );
}

/** Whether `quantity` may correspond to `candidate` of `other` as far as units are concerned. */
function isUnitCompatible({ unit }: Quantity, candidate: Quantity, other: Sentence): boolean {
  if (!unit || unit === candidate.unit) return true;
  return !candidate.unit && (!unit.mentionPatterns || matchesPattern(other, unit.mentionPatterns));
}

function listReadings({ value, alternatives = [], unit }: Quantity): number[][] {
  // Without a unit, "eight and a half" may be the time 8:30.
  const clockReadings = !unit && value > 1 && value % 1 === 0.5 ? [[value - 0.5, 30]] : [];
  return [...alternatives, ...clockReadings];
}

function hasAlternativeMatch(quantity: Quantity, candidates: Quantity[]): boolean {
  const candidateParts = candidates.flatMap(listReadings).flat();
  const candidateValues = [...candidateParts, ...candidates.map(({ value }) => value)];
  return (
    candidateParts.includes(quantity.value) ||
    listReadings(quantity).some((parts) => parts.every((part) => candidateValues.includes(part)))
  );
}

/** Removes the first candidate that satisfies `isMatch`, so that none is used twice. */
function takeCandidate(candidates: Quantity[], isMatch: (candidate: Quantity) => boolean): boolean {
  const index = candidates.findIndex(isMatch);
  if (index >= 0) candidates.splice(index, 1);
  return index >= 0;
}

/** An indefinite number may vanish ("a week"), but its unit may not, nor gain another number. */
function isOptional({ isDefinite, unit }: Quantity, other: Sentence, unused: Quantity[]): boolean {
  if (isDefinite || !unit) return !isDefinite;
  if (unused.some((candidate) => candidate.isDefinite && candidate.unit === unit)) return false;
  return !unit.mentionPatterns || matchesPattern(other, unit.mentionPatterns);
}

/** Returns the quantities of `sentence` that `other` lacks or has with another value or unit. */
export function findMissingQuantities(sentence: Sentence, other: Sentence): Quantity[] {
  const candidates = findQuantities(other.text, other.language);
  const unused = [...candidates];
  return findQuantities(sentence.text, sentence.language)
    .sort((first, second) => Number(second.isDefinite) - Number(first.isDefinite))
    .filter(
      (quantity) =>
        !quantity.unit ||
        !takeCandidate(unused, (candidate) => haveEqualAmount(quantity, candidate)),
    )
    .filter((quantity) => {
      const isCompatible = (candidate: Quantity): boolean =>
        candidate.identifier === quantity.identifier &&
        isUnitCompatible(quantity, candidate, other);
      return !(
        isOptional(quantity, other, unused) ||
        takeCandidate(
          unused,
          (candidate) => candidate.value === quantity.value && isCompatible(candidate),
        ) ||
        hasAlternativeMatch(quantity, candidates.filter(isCompatible))
      );
    });
}
