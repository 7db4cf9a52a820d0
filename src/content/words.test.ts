import { findSentenceWords } from '@tildes/domain/study/sentenceWords';
import { WORD_CATEGORIES } from '@tildes/domain/study/word';

import { loadWords, searchWordBank } from './words';

const words = loadWords();

describe('the word bank', () => {
  test('has at least 5,200 words', () => {
    expect(words.length).toBeGreaterThanOrEqual(5200);
  });

  test.each(['id', 'kkCyrl'] as const)('has no repeated %s', (field) => {
    expect(new Set(words.map((word) => word[field])).size).toBe(words.length);
  });

  test('has exactly the listed categories', () => {
    expect(new Set(words.map((word) => word.category))).toEqual(new Set(WORD_CATEGORIES));
  });

  test('has one syllable for each Han character', () => {
    expect(words.filter(({ zh, pinyin }) => pinyin.split(' ').length !== [...zh].length)).toEqual(
      [],
    );
  });
});

describe('search', () => {
  test.each([
    'дәрігер',
    ' ДӘРІГЕР ',
    'дәрiгер',
    'دارىگەر',
    '医生',
    'yīshēng',
    'yi sheng',
    'yi1sheng1',
    'doctor',
  ])('puts the word for doctor first for "%s"', (query) => {
    expect(searchWordBank(query)[0].kkCyrl).toBe('дәрігер');
  });

  test('reads v as ü', () => {
    expect(searchWordBank('nvren')[0].zh).toBe('女人');
  });

  test('finds a word by its Xinjiang term', () => {
    expect(searchWordBank('شيپاحانا')[0].zh).toBe('医院');
  });

  test.each(['от', 'өт'])('puts the exact spelling "%s" before its homograph', (query) => {
    expect(searchWordBank(query)[0].kkCyrl).toBe(query);
  });

  test('treats pattern syntax as text', () => {
    expect(searchWordBank('zzz.*(')).toEqual([]);
  });
});

describe('the words of a sentence', () => {
  const listWords = (chinese: string, translation: string) =>
    findSentenceWords(chinese, translation, words).map((word) => word.zh);

  test('are the longest matches', () => {
    expect(listWords('药店在哪里？', 'Дәріхана қайда?')).toEqual(['药店', '哪里']);
  });

  test('are confirmed by inflected forms in the Arabic script', () => {
    expect(listWords('我心脏疼。', 'جۇرەگىم اۋىرادى.')).toContain('心脏');
  });

  test('exclude part of a word that the bank lacks', () => {
    expect(listWords('他很马虎。', 'Ол өте салақ.')).not.toContain('马');
  });

  test('exclude a sense that the sentence does not use', () => {
    expect(listWords('我花了十元。', 'Мен он юань жұмсадым.')).not.toContain('花');
  });
});
