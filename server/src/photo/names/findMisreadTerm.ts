import { createKey, findTermByCode, TERMS, type Term } from './glossaryIndex';
import { isDistinguishing, isKnownMisreading, isOftenOmitted } from './similarCharacters';

const MIN_MATCHING_LENGTH = 3;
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

/** Accepts the code printed beside an unknown name only when the name resembles the code's test. */
export function findTermByCodeAndName(code: string, name: string): Term | undefined {
  const term = findTermByCode(code);
  const termCharacters = TERMS.filter(({ kk }) => kk === term?.kk)
    .map(({ key }) => key)
    .join('');
  const characters = [...createKey(name.replace(code, ''))];
  const foreignCharacters = characters.filter((character) => !termCharacters.includes(character));
  const isSimilar =
    foreignCharacters.length <= characters.length / 3 && !foreignCharacters.some(isDistinguishing);
  return isSimilar ? term : undefined;
}

function getUniqueTerm(terms: Term[]): Term | undefined {
  return terms.every(({ kk }) => kk === terms[0].kk) ? terms[0] : undefined;
}

function isSubstitution(printed: string, recognized: string, doubtfulCharacters: string): boolean {
  if (printed.length !== recognized.length) return false;
  const differences = Array.from(printed, (expected, index) => [
    expected,
    recognized[index],
  ]).filter(([expected, actual]) => expected !== actual);
  if (differences.length > printed.length / 2) return false;
  const guesses = differences.filter(([expected, actual]) => !isKnownMisreading(expected, actual));
  if (guesses.length === 0) return true;
  const [[expected, actual]] = guesses;
  return (
    guesses.length === 1 &&
    printed.length - differences.length >= MIN_MATCHING_LENGTH &&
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
