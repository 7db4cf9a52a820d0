import { listBlendChoices, listBlends, listBlendSteps } from '@tildes/domain/pinyin/blending';
import { createQuestions, EXERCISE_TYPES, type Question } from '@tildes/domain/pinyin/exercises';
import { getSpokenSyllable, isWholeSyllable } from '@tildes/domain/pinyin/syllables';
import fc from 'fast-check';

import { loadCharacters, loadExerciseSource } from './characters';
import voiceA from './generated/audio/pinyinA.json';
import voiceB from './generated/audio/pinyinB.json';
import { getPinyinIllustration, loadPinyinItems, loadTextbook } from './pinyinLessons';
import { getPinyinSounds } from './syllableAudio';

const isSilent = (syllable: string) => getPinyinSounds(syllable, 'B').length === 0;

describe('tables', () => {
  const items = loadPinyinItems();

  test.each([
    ['initial', 23],
    ['simpleFinal', 6],
    ['compoundFinal', 9],
    ['nasalFinal', 9],
    ['whole', 16],
    ['tone', 5],
  ])('the kind %s has %i items', (kind, count) => {
    expect(items.filter((item) => item.kind === kind)).toHaveLength(count);
  });

  test('the whole syllables are those that blending leaves out', () => {
    expect(items.filter(({ text }) => isWholeSyllable(text))).toEqual(
      items.filter(({ kind }) => kind === 'whole'),
    );
  });

  test.each([
    ['A', voiceA],
    ['B', voiceB],
  ] as const)('voice %s has its own clip for every item', (voice, { clips }) => {
    expect(items.filter((item) => !(item[`audio${voice}`] in clips))).toHaveLength(0);
  });

  test('voice A is the fallback for a syllable that voice B lacks', () => {
    expect(getPinyinSounds('nǚ', 'B')).toMatchObject([
      { clip: { byteOffset: voiceA.clips.nǚ[1] } },
    ]);
  });
});

describe('textbook', () => {
  const pages = loadTextbook();

  test('it teaches each initial and final once', () => {
    const expectedLetters = loadPinyinItems()
      .filter(({ kind }) => kind !== 'whole' && kind !== 'tone')
      .map(({ text }) => text);
    expect(pages.flatMap(({ letters }) => letters).sort()).toEqual(expectedLetters.sort());
  });

  test('every syllable has audio', () => {
    const syllables = pages.flatMap((page) => [
      ...[...page.letters, ...page.syllables].map(getSpokenSyllable),
      ...[...page.words, ...page.rhyme].flatMap(({ pinyin }) => pinyin.split(' ')),
    ]);
    expect(syllables.filter(isSilent)).toHaveLength(0);
  });

  test('every picture is bundled', () => {
    const names = pages.flatMap(({ scene, words }) => [
      ...scene.pictures,
      ...words.map(({ picture }) => picture),
    ]);
    expect(names.filter((name) => !getPinyinIllustration(name))).toHaveLength(0);
  });
});

describe('blending', () => {
  const blends = listBlends(loadCharacters());
  const findBlend = (pinyin: string) => blends.find(({ example }) => example.pinyin === pinyin)!;

  test('every step has audio', () => {
    const syllables = new Set(blends.flatMap(listBlendSteps).map(({ syllable }) => syllable));
    expect([...syllables].filter(isSilent)).toHaveLength(0);
  });

  test('the parts are heard apart and then together', () => {
    expect(listBlendSteps(findBlend('guǎng')).map(({ syllable }) => syllable)).toEqual([
      'gē',
      'wū',
      'āng',
      'ǎng',
      'guǎng',
    ]);
  });

  test('only the medials that can follow the initial are offered', () => {
    expect(
      listBlendChoices(blends, findBlend('jiā'), 'medial').map(({ medial }) => medial),
    ).toEqual(['', 'i', 'ü']);
  });
});

describe.each(EXERCISE_TYPES)('the %s exercise', (type) => {
  const source = loadExerciseSource();
  const pinyinByWord = new Map(source.vocabulary.map(({ zh, pinyin }) => [zh, pinyin]));
  const rounds = fc
    .infiniteStream(fc.noBias(fc.nat(2 ** 30 - 1)))
    .map((stream) => createQuestions(type, source, () => stream.next().value / 2 ** 30));

  function listCorrectOptions({ word, blank, options }: Question) {
    return options.filter(
      (option) =>
        (blank ? blank.before + option + blank.after : pinyinByWord.get(option)) === word.pinyin,
    );
  }

  test('each of ten questions has four different options and exactly one right answer', () => {
    const property = fc.property(rounds, (questions) => {
      expect(new Set(questions.map(({ word }) => word.zh)).size).toBe(10);
      for (const question of questions) {
        expect(new Set(question.options).size).toBe(4);
        expect(listCorrectOptions(question)).toEqual([question.answer]);
      }
    });
    fc.assert(property, { seed: 2000, numRuns: 50 });
  });
});
