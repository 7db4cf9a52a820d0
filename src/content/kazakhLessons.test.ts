import { KAZAKH_LANGUAGES } from '@tildes/domain/languages';
import { joinsNextLetter } from '@tildes/domain/study/letterForms';

import { loadDialogues } from './dialogues';
import { findKazakhClip, getSpokenSentence } from './kazakhAudio';
import { loadKidsIllustrations, loadKidsLetters, loadLetters } from './letters';
import { loadPhrasebook } from './phrasebook';
import { findWord, loadWords } from './words';

test('the alphabets have 42 and 33 distinct letters', () => {
  expect(new Set(loadLetters('kk-Cyrl').map((letter) => letter.cyrillic)).size).toBe(42);
  expect(new Set(loadLetters('kk-Arab').map((letter) => letter.arabic)).size).toBe(33);
});

test('each letter has three example words that contain it', () => {
  for (const { cyrillic, exampleIds } of loadLetters('kk-Cyrl')) {
    const spellings = [...new Set(exampleIds)].map((id) => findWord(id)?.kkCyrl);
    expect(spellings).toEqual(Array(3).fill(expect.stringContaining(cyrillic)));
  }
});

test('twelve letters do not join the next', () => {
  const letters = loadKidsLetters().filter(({ arabic }) => !joinsNextLetter(arabic));
  expect(letters.map((letter) => letter.cyrillic).join('')).toBe('аәвдезоөруұү');
});

test('each kids card opens with its own picture and hue', () => {
  const letters = loadKidsLetters();
  expect(new Set(letters.map((letter) => letter.examples[letter.defaultForm]?.picture)).size).toBe(
    33,
  );
  expect(new Set(letters.map((letter) => letter.hue)).size).toBe(33);
});

test('each form example highlights its letter and has a picture', () => {
  for (const { arabic, examples } of loadKidsLetters()) {
    for (const { wordId, range, picture } of Object.values(examples).filter(
      (example) => example !== null,
    )) {
      expect([arabic, arabic.at(-1)]).toContain(findWord(wordId)?.kkArab.slice(...range));
      expect(loadKidsIllustrations()[picture]).toMatch(/^<svg/);
    }
  }
});

test('there are at least 12 dialogues, each of 10 or more lines', () => {
  expect(loadDialogues().length).toBeGreaterThanOrEqual(12);
  expect(loadDialogues().filter(({ lines }) => lines.length < 10)).toEqual([]);
});

test.each(KAZAKH_LANGUAGES)('every letter, word and sentence in %s has a clip', (script) => {
  const sentences = [
    ...loadDialogues().flatMap(({ lines }) => lines),
    ...loadPhrasebook().flatMap((situation) => situation.sentences),
  ];
  const texts = [
    ...loadLetters(script).map((letter) => letter.spokenText),
    ...loadWords().map((word) => word.kkCyrl),
    ...sentences.map(({ kkCyrl }) => getSpokenSentence(kkCyrl, script)),
  ];
  expect(texts.filter((text) => findKazakhClip(text) === null)).toEqual([]);
});
