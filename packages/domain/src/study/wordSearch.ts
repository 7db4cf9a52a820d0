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
 * Returns the items that match `query`: whole fields first, then prefixes, then the rest, each in
 * the order of `items`. `searchKeys[i]` is the search key of `items[i]`.
 */
export function searchItems<Item>(
  items: Item[],
  searchKeys: string[],
  query: string,
  listSpellings: (item: Item) => string[],
): Item[] {
  const queryKey = createSearchKey(query.replace(/([a-zü])[1-5]/gi, '$1'));
  if (queryKey === '') return items;
  // A key drops tones and the hamza, so an item spelled exactly as typed precedes its homographs.
  const spelling = query.trim().toLowerCase();
  const prefixKey = SEPARATOR + queryKey;
  const wholeKey = prefixKey + SEPARATOR;

  function getRank(item: Item, key: string): number {
    if (!key.includes(prefixKey)) return 3;
    if (!key.includes(wholeKey)) return 2;
    return listSpellings(item).includes(spelling) ? 0 : 1;
  }

  const matchesByRank: Item[][] = [[], [], [], []];
  searchKeys.forEach((key, index) => {
    if (key.includes(queryKey)) matchesByRank[getRank(items[index], key)].push(items[index]);
  });
  return matchesByRank.flat();
}
