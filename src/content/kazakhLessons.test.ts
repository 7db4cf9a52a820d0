import { KAZAKH_LANGUAGES } from '@tildes/domain/languages';
import { joinsNextLetter } from '@tildes/domain/study/letterForms';

import { loadDialogues } from './dialogues';
import { findKazakhClip, getSpokenSentence } from './kazakhAudio';
import { loadKidsIllustrations, loadKidsLetters, loadLetters } from './letters';
import { loadPhrasebook } from './phrasebook';
import { findWord, loadWords } from './words';

test.each([
  ['kk-Cyrl', 42],
  ['kk-Arab', 33],
] as const)('the %s alphabet has %i distinct letters', (script, expectedCount) => {
  expect(new Set(loadLetters(script).map(({ glyph }) => glyph)).size).toBe(expectedCount);
});

test('the Arabic script has nine vowels', () => {
  expect(loadLetters('kk-Arab').filter(({ isVowel }) => isVowel)).toHaveLength(9);
});

test('each letter has three example words that contain it', () => {
  for (const { id, examples } of loadLetters('kk-Cyrl')) {
    const spellings = [...new Set(examples)].map((wordId) => findWord(wordId)?.kkCyrl);
    expect(spellings).toEqual(Array(3).fill(expect.stringContaining(id)));
  }
});

test('twelve letters do not join the next', () => {
  const letters = loadKidsLetters().filter(({ glyph }) => !joinsNextLetter(glyph));
  expect(letters.map((letter) => letter.id).join('')).toBe('аәвдезоөруұү');
});

test('each kids card opens with its own picture', () => {
  const pictures = loadKidsLetters().map(
    (letter) => letter.formExamples[letter.defaultForm]?.picture,
  );
  expect(new Set(pictures).size).toBe(33);
});

test('each kids card has its own hue', () => {
  expect(new Set(loadKidsLetters().map(({ hue }) => hue)).size).toBe(33);
});

test('each form example highlights its letter and has a picture', () => {
  for (const { glyph, formExamples } of loadKidsLetters()) {
    for (const { wordId, range, picture } of Object.values(formExamples).filter(
      (example) => example !== null,
    )) {
      expect([glyph, glyph.at(-1)]).toContain(findWord(wordId)?.kkArab.slice(...range));
      expect(loadKidsIllustrations()[picture]).toMatch(/^<svg/);
    }
  }
});

test('there are at least 12 dialogues', () => {
  expect(loadDialogues().length).toBeGreaterThanOrEqual(12);
});

test('each dialogue has 10 or more lines', () => {
  expect(loadDialogues().filter(({ lines }) => lines.length < 10)).toEqual([]);
});

test.each(KAZAKH_LANGUAGES)('every letter, word and sentence in %s has a clip', (script) => {
  const sentences = [
    ...loadDialogues().flatMap(({ lines }) => lines.map(({ kk }) => kk)),
    ...loadPhrasebook().flatMap((situation) => situation.sentences),
  ];
  const texts = [
    ...loadLetters(script).map((letter) => letter.audio),
    ...loadWords().map((word) => word.audio),
    ...sentences.map(({ kkCyrl }) => getSpokenSentence(kkCyrl, script)),
  ];
  expect(texts.filter((text) => findKazakhClip(text) === null)).toHaveLength(0);
});
