import { applyRegionalTerms } from '../script/regionalTerms';
import { createSearchKey } from '../searchKey';
import type { LessonText } from './word';

/** A search key has no punctuation, so a query cannot match across this separator. */
const SEPARATOR = '/';

/** Returns the searchable fields of `word`, each between two separators. */
export function createWordSearchKey({ kkCyrl, zh, pinyin, en }: LessonText): string {
  // Keyboards type ü as v.
  const typedPinyin = pinyin.replace(/[üǖǘǚǜ]/g, 'v');
  const fields = [
    kkCyrl,
    applyRegionalTerms(kkCyrl),
    zh,
    pinyin,
    typedPinyin,
    en,
    en.replace(/^to /, ''),
  ];
  return ['', ...new Set(fields.map(createSearchKey)), ''].join(SEPARATOR);
}

/**
 * Returns the words that match `query`: whole fields first, then prefixes, then the rest, each in
 * the order of `words`. `searchKeys[i]` is the search key of `words[i]`.
 */
export function searchWords<Item extends LessonText>(
  words: Item[],
  searchKeys: string[],
  query: string,
): Item[] {
  const queryKey = createSearchKey(query.replace(/([a-zü])[1-5]/gi, '$1'));
  if (queryKey === '') return words;
  // A key drops tones and the hamza, so a word spelled exactly as typed precedes its homographs.
  const spelling = query.trim().toLowerCase();
  const prefixKey = SEPARATOR + queryKey;
  const wholeKey = prefixKey + SEPARATOR;

  function getRank({ kkCyrl, kkArab, pinyin }: Item, key: string): number {
    if (!key.includes(prefixKey)) return 3;
    if (!key.includes(wholeKey)) return 2;
    return [kkCyrl, kkArab, pinyin].includes(spelling) ? 0 : 1;
  }

  const matchesByRank: Item[][] = [[], [], [], []];
  searchKeys.forEach((key, index) => {
    if (key.includes(queryKey)) matchesByRank[getRank(words[index], key)].push(words[index]);
  });
  return matchesByRank.flat();
}
