import glossary from '../../translation/generated/glossary.json';
import { foldSpelling } from './similarCharacters';

export interface Term {
  /** One printed form of the name. */
  zh: string;
  kk: string;
  category: string;
  key: string;
}

/** Codes that name different tests on different panels: PCT is 血小板压积 and 降钙素原. */
const AMBIGUOUS_CODES = [
  'PCT',
  'TG',
  'NSE',
  'P',
  'TP',
  'TT',
  'PA',
  'HP',
  'MP',
  'CG',
  'AG',
  'PRO',
  'LPS',
];

/** Removes what varies between prints of one name: case, width, punctuation and spelling. */
export function createKey(name: string): string {
  return Array.from(name.normalize('NFKC').replace(/[^\p{L}\p{N}%#/]/gu, ''), foldSpelling).join(
    '',
  );
}

export const TERMS: Term[] = glossary.flatMap(({ names, category }) =>
  names.zh.map((zh) => ({ zh, kk: names.kk[0], category, key: createKey(zh) })),
);

const TERMS_BY_KEY = new Map(TERMS.toReversed().map((term) => [term.key, term]));

const NAMES_BY_CODE = new Map(
  glossary.flatMap(({ codes, names }) =>
    codes.map((code) => [createKey(code), names.zh[0]] as const),
  ),
);

export function findTerm(name: string): Term | undefined {
  return TERMS_BY_KEY.get(createKey(name));
}

export function isKnownCode(code: string): boolean {
  return NAMES_BY_CODE.has(createKey(code));
}

export function findTermByCode(code: string): Term | undefined {
  const name = NAMES_BY_CODE.get(createKey(code));
  return name && !AMBIGUOUS_CODES.includes(code.toUpperCase()) ? findTerm(name) : undefined;
}
