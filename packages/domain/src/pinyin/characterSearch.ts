import { createWordSearchKey, searchItems } from '../study/wordSearch';
import type { CharacterAttributes } from './character';
import { applyTone, getTone, type Tone } from './tones';

/** Indexes each sense separately, so that a query that equals one of them ranks first. */
export function createCharacterSearchKey({ char, pinyin, kk, en }: CharacterAttributes): string {
  const kazakhSenses = kk.kkCyrl.split(', ');
  const englishSenses = en.split('; ');
  return Array.from({ length: Math.max(kazakhSenses.length, englishSenses.length) }, (_, index) =>
    createWordSearchKey({
      ...kk,
      zh: char,
      pinyin,
      kkCyrl: kazakhSenses[index] ?? '',
      en: englishSenses[index] ?? '',
    }),
  ).join('');
}

/** Returns the syllable that `query` spells with a tone (lǜ, lü4, lv4), or null. */
function parseTonedSyllable(query: string): string | null {
  const text = query.normalize('NFKC').trim().toLowerCase().replace('v', 'ü');
  const numbered = /^([a-zü]+)([1-5])$/.exec(text);
  if (numbered) return applyTone(numbered[1], Number(numbered[2]) as Tone);
  return getTone(text) === 5 ? null : text;
}

/**
 * Finds each character of a Chinese query in either form, the exact readings of a syllable with a
 * tone, or else matches of pinyin and meaning. `searchKeys[i]` is the key of `characters[i]`.
 */
export function searchCharacters(
  characters: CharacterAttributes[],
  searchKeys: string[],
  query: string,
): CharacterAttributes[] {
  const glyphs = query.match(/\p{Script=Han}/gu);
  if (glyphs) {
    const matches = [...new Set(glyphs)].flatMap((glyph) =>
      characters.filter(({ char, traditional }) => char === glyph || traditional.includes(glyph)),
    );
    return [...new Set(matches)];
  }
  const syllable = parseTonedSyllable(query);
  if (syllable) return characters.filter(({ pinyin }) => pinyin === syllable);
  return searchItems(characters, searchKeys, query, ({ kk, pinyin }) => [
    kk.kkCyrl,
    kk.kkArab,
    pinyin,
  ]);
}
