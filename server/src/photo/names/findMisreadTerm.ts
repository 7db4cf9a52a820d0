import { createKey, TERMS, type Term } from './glossaryIndex';
import { isDistinguishing, isKnownMisreading, isOftenOmitted } from './similarCharacters';

const MIN_GUESSED_LENGTH = 4;
const MIN_TRUNCATED_LENGTH = 7;

/**
 * Finds the one term that `name` is a misreading of. A differing character must be a known
 * look-alike, or one of `doubtfulCharacters`, so a legible unknown name never becomes a known one.
 */
export function findMisreadTerm(name: string, doubtfulCharacters: string): Term | undefined {
  const key = createKey(name);
  const doubtfulKey = createKey(doubtfulCharacters);
  return getUniqueTerm(
    TERMS.filter((term) => isSubstitution(term.key, key, doubtfulKey) || isOmission(term.key, key)),
  );
}

/** Finds the one lab test whose name a printer has cut off at the column's edge. */
export function findTruncatedTerm(name: string): Term | undefined {
  const key = createKey(name);
  if (key.length < MIN_TRUNCATED_LENGTH) return undefined;
  const terms = TERMS.filter((term) => term.category === 'lab' && term.key.startsWith(key));
  // 丙型肝炎病毒 alone names neither its antibody nor its antigen.
  return terms.some((term) => /^抗[体原]/.test(term.key.slice(key.length)))
    ? undefined
    : getUniqueTerm(terms);
}

function getUniqueTerm(terms: Term[]): Term | undefined {
  return terms.every(({ kk }) => kk === terms[0].kk) ? terms[0] : undefined;
}

function isSubstitution(printed: string, recognized: string, doubtfulCharacters: string): boolean {
  if (printed.length !== recognized.length) return false;
  const indexes = [...printed].flatMap((character, index) =>
    character === recognized[index] ? [] : [index],
  );
  if (indexes.length !== 1) return false;
  const [expected, actual] = [printed[indexes[0]], recognized[indexes[0]]];
  if (isKnownMisreading(expected, actual)) return true;
  return (
    printed.length >= MIN_GUESSED_LENGTH &&
    doubtfulCharacters.includes(actual) &&
    !isDistinguishing(expected) &&
    !isDistinguishing(actual)
  );
}

function isOmission(printed: string, recognized: string): boolean {
  return (
    printed.length === recognized.length + 1 &&
    [...printed].some(
      (character, index) =>
        isOftenOmitted(character) &&
        printed.slice(0, index) + printed.slice(index + 1) === recognized,
    )
  );
}
