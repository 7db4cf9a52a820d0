import { createKey, findTermByCode, TERMS, type Term } from './glossaryIndex';
import { isDistinguishing, isKnownMisreading, isOftenOmitted } from './similarCharacters';

const MIN_SUBSTITUTION_LENGTH = 3;
const MIN_TRUNCATED_LENGTH = 7;

/**
 * Finds the one term that `name` is a misreading of. A differing character must be a known
 * look-alike, or one of `uncertainCharacters`, so a legible unknown name never becomes a known one.
 */
export function findMisreadTerm(name: string, uncertainCharacters: string): Term | undefined {
  const key = createKey(name);
  const terms = TERMS.filter(
    (term) => listUnexplainedIndexes(term.key, key)?.length === 0 || isOmission(term.key, key),
  );
  return terms.length > 0
    ? getUniqueTerm(terms)
    : findSubstitutedTerm(key, createKey(uncertainCharacters));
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

/** Replaces one uncertain character, unless several terms differ from the key in one character. */
function findSubstitutedTerm(key: string, uncertainCharacters: string): Term | undefined {
  if (key.length < MIN_SUBSTITUTION_LENGTH) return undefined;
  const term = getUniqueTerm(
    TERMS.filter((candidate) => listUnexplainedIndexes(candidate.key, key)?.length === 1),
  );
  if (!term) return undefined;
  const [index] = listUnexplainedIndexes(term.key, key) ?? [];
  const isSafe =
    uncertainCharacters.includes(key[index]) &&
    ![key[index], term.key[index]].some(isDistinguishing);
  return isSafe ? term : undefined;
}

/** The differences that are no known misreading, or null when the keys are not mostly equal. */
function listUnexplainedIndexes(printed: string, recognized: string): number[] | null {
  if (printed.length !== recognized.length) return null;
  const indexes = [...printed].flatMap((character, index) =>
    character === recognized[index] ? [] : [index],
  );
  if (indexes.length > printed.length / 2) return null;
  return indexes.filter((index) => !isKnownMisreading(printed[index], recognized[index]));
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
