import type { ChineseText } from './character';
import { measureSoundDistance, parseSound } from './soundDistance';
import { getTone } from './tones';

export const EXERCISE_TYPES = ['fill', 'recognise'] as const;

export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export const QUESTION_COUNT = 10;
const DISTRACTOR_COUNT = 3;

/** Their tone depends on the next syllable, so two spellings would be right. */
const TONE_CHANGING_CHARACTER = /[一不]/;

export interface Question {
  word: ChineseText;
  /** The pinyin on each side of the blank. Null when the options are whole words. */
  blank: { before: string; after: string } | null;
  options: string[];
  answer: string;
}

export interface ExerciseSource {
  /** The words to ask about. */
  questionWords: ChineseText[];
  /** The words that distractors come from. Each occurs once. */
  vocabulary: ChineseText[];
}

/** Returns a number from 0 up to 1, as `Math.random` does. */
type Random = () => number;

interface Candidate {
  text: string;
  distance: number;
}

type Draft = Omit<Question, 'options'> & { candidates: Candidate[] };
type Drafter = (word: ChineseText) => Draft;

function shuffleItems<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, rank: random() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

/** Blanks the initial or the rest of one syllable. Every candidate completes a real syllable. */
function createFillDrafter(vocabulary: ChineseText[], random: Random): Drafter {
  const knownSyllables = [...new Set(vocabulary.flatMap(({ pinyin }) => pinyin.split(' ')))]
    .map((syllable) => ({ syllable, ...parseSound(syllable) }))
    .filter(({ tone }) => tone !== 5);

  return (word) => {
    const syllables = word.pinyin.split(' ');
    const tonedIndexes = [...syllables.keys()].filter((index) => getTone(syllables[index]) !== 5);
    const [index] = shuffleItems(tonedIndexes, random);
    const sound = parseSound(syllables[index]);
    const { initial } = sound;
    const ending = syllables[index].slice(initial.length);
    const isInitialBlank = initial !== '' && random() < 0.5;

    const candidates = knownSyllables.flatMap((other) => {
      const otherEnding = other.syllable.slice(other.initial.length);
      const fitsBlank = isInitialBlank ? otherEnding === ending : other.initial === initial;
      const text = isInitialBlank ? other.initial : otherEnding;
      return fitsBlank && text !== ''
        ? [{ text, distance: measureSoundDistance(sound, other) }]
        : [];
    });
    const blank = {
      before: [...syllables.slice(0, index), isInitialBlank ? '' : initial].join(' '),
      after: [isInitialBlank ? ending : '', ...syllables.slice(index + 1)].join(' '),
    };
    return { word, blank, answer: isInitialBlank ? initial : ending, candidates };
  };
}

/** The candidates are the words with as many syllables as the answer. */
function createRecogniseDrafter(vocabulary: ChineseText[]): Drafter {
  const entries = vocabulary.map(({ zh, pinyin }) => ({
    zh,
    sounds: pinyin.split(' ').map(parseSound),
  }));

  return (word) => {
    const sounds = word.pinyin.split(' ').map(parseSound);
    const candidates = entries
      .filter((entry) => entry.sounds.length === sounds.length)
      .map((entry) => ({
        text: entry.zh,
        distance: sounds.reduce(
          (sum, sound, index) => sum + measureSoundDistance(sound, entry.sounds[index]),
          0,
        ),
      }));
    return { word, blank: null, answer: word.zh, candidates };
  };
}

/** The candidates nearest in sound. One at distance 0 would be a second right answer. */
function selectDistractors(candidates: Candidate[]): string[] {
  // Distances are small integers, so bucketing replaces a sort of thousands of candidates.
  const textsByDistance: string[][] = [];
  for (const { text, distance } of candidates) (textsByDistance[distance] ??= []).push(text);
  return textsByDistance.slice(1).flat().slice(0, DISTRACTOR_COUNT);
}

export function createQuestions(
  type: ExerciseType,
  source: ExerciseSource,
  random: Random,
): Question[] {
  const vocabulary = shuffleItems(source.vocabulary, random);
  const draftQuestion =
    type === 'fill' ? createFillDrafter(vocabulary, random) : createRecogniseDrafter(vocabulary);
  const words = source.questionWords.filter(({ zh }) => !TONE_CHANGING_CHARACTER.test(zh));

  const questions: Question[] = [];
  for (const word of shuffleItems(words, random)) {
    const { candidates, ...question } = draftQuestion(word);
    const distractors = selectDistractors(candidates);
    if (distractors.length < DISTRACTOR_COUNT) continue;
    questions.push({
      ...question,
      options: shuffleItems([question.answer, ...distractors], random),
    });
    if (questions.length === QUESTION_COUNT) break;
  }
  return questions;
}
