import { CHARACTER_STRUCTURES } from '@tildes/domain/pinyin/character';
import { searchCharacters } from '@tildes/domain/pinyin/characterSearch';

import { findCharacter, loadCharacters, loadCharacterSearchKeys } from './characters';
import { getPinyinSounds } from './syllableAudio';

const characters = loadCharacters().map(({ char }) => findCharacter(char)!);

test('there are exactly 2,000 different characters', () => {
  expect(characters).toHaveLength(2000);
  expect(new Set(characters.map(({ char }) => char)).size).toBe(2000);
});

test.each([
  ['pinyin', /^\p{Script=Latin}+$/u],
  ['radical', /^\p{Script=Han}$/u],
  ['wubi', /^[A-Y]{2,4}$/],
  ['structure', new RegExp(`^(${CHARACTER_STRUCTURES.join('|')})$`)],
  ['traditional', /^\p{Script=Han}( \p{Script=Han})*$/u],
  ['en', /^[\p{Script=Latin}\p{P} ]+$/u],
] as const)('every character has its %s', (attribute, pattern) => {
  expect(characters.filter((character) => !pattern.test(character[attribute] ?? ''))).toEqual([]);
});

test.each([
  ['kkCyrl', /^[\p{Script=Cyrillic}\p{P} ]+$/u],
  ['kkArab', /^[\p{Script=Arabic}\p{P} ]+$/u],
] as const)('every character has its meaning in %s', (spelling, pattern) => {
  expect(characters.filter(({ kk }) => !pattern.test(kk[spelling]))).toEqual([]);
});

test('the attributes of 药 are those of a dictionary', () => {
  expect(findCharacter('药')).toMatchObject({
    pinyin: 'yào',
    radical: '艹',
    strokes: 9,
    wubi: 'AXQY',
    structure: 'topBottom',
    traditional: '藥',
    kk: { kkCyrl: 'дәрі' },
  });
});

test('no meaning is a surname or a cross-reference', () => {
  expect(characters.filter(({ en }) => /surname|variant|abbr/i.test(en))).toEqual([]);
});

test('every stroke count equals the number of drawable strokes', () => {
  const mismatches = characters.filter(
    ({ strokes, strokeData }) =>
      strokeData.filter(
        ({ outlinePath, medianLength }) => /^M.+Z$/.test(outlinePath) && medianLength > 0,
      ).length !== strokes,
  );
  expect(mismatches).toEqual([]);
});

test('every character has two or more example words with a meaning', () => {
  const incompleteCharacters = characters.filter(
    ({ char, words }) =>
      words.filter(({ zh, kkCyrl }) => zh.includes(char) && kkCyrl !== '').length < 2,
  );
  expect(incompleteCharacters).toEqual([]);
});

test.each(['A', 'B'] as const)(
  'every character and example word has audio with voice %s',
  (voice) => {
    const texts = characters.flatMap(({ char, pinyin, words }) => [{ zh: char, pinyin }, ...words]);
    expect(
      texts.filter(({ zh, pinyin }) => getPinyinSounds(pinyin, voice).length !== zh.length),
    ).toEqual([]);
  },
);

describe('searchCharacters', () => {
  const findMatches = (query: string) =>
    searchCharacters(characters, loadCharacterSearchKeys(), query);

  test.each(['药', '藥', ' Medicine ', 'дәрі', 'ءدارى', 'yào', 'yao4'])(
    '"%s" has 药 among its first matches',
    (query) => {
      expect(
        findMatches(query)
          .slice(0, 3)
          .map(({ char }) => char),
      ).toContain('药');
    },
  );

  test.each(['lǜ', 'lü4', 'LV4', 'ｌｖ４'])('"%s" matches only that tone', (query) => {
    expect(new Set(findMatches(query).map(({ pinyin }) => pinyin))).toEqual(new Set(['lǜ']));
  });

  test('pinyin without a tone matches every tone', () => {
    expect(findMatches('ma').map(({ char }) => char)).toEqual(
      expect.arrayContaining([...'妈麻马骂吗']),
    );
  });

  test('a word matches each of its characters in order', () => {
    expect(findMatches('药店').map(({ char }) => char)).toEqual(['药', '店']);
  });
});
