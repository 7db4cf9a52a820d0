import type { CharacterAttributes, ChineseText } from '@tildes/domain/pinyin/character';
import type { ExerciseSource } from '@tildes/domain/pinyin/exercises';

import { findCharacterIndex } from './characterSet';
import { loadStrokes, type Stroke } from './strokes';

/** The two large fields have their own files, so that lists do not load them. */
export interface Character extends CharacterAttributes {
  words: ChineseText[];
  strokeData: Stroke[];
}

/** The characters of HSK levels 1 and 2, which the list starts with. */
const BEGINNER_CHARACTER_COUNT = 347;

export function loadCharacters(): CharacterAttributes[] {
  return require('./generated/characters/attributes.json');
}

export function loadCharacterSearchKeys(): string[] {
  return require('./generated/characters/searchKeys.json');
}

function loadExampleWords(): ChineseText[][] {
  return require('./generated/characters/exampleWords.json');
}

export function findCharacter(char: string): Character | undefined {
  const index = findCharacterIndex(char);
  if (index === -1) return undefined;
  return {
    ...loadCharacters()[index],
    words: loadExampleWords()[index],
    strokeData: loadStrokes(char),
  };
}

function listTwoCharacterWords(words: ChineseText[]): ChineseText[] {
  const matches = words.filter(({ zh }) => zh.length === 2);
  return [...new Map(matches.map((word) => [word.zh, word])).values()];
}

/** Questions use each character's most common example, if a beginner knows both its characters. */
export function loadExerciseSource(): ExerciseSource {
  const commonWords = loadExampleWords()
    .slice(0, BEGINNER_CHARACTER_COUNT)
    .map(([word]) => word);
  return {
    vocabulary: listTwoCharacterWords(loadExampleWords().flat()),
    questionWords: listTwoCharacterWords(commonWords).filter(({ zh }) =>
      [...zh].every((glyph) => findCharacterIndex(glyph) < BEGINNER_CHARACTER_COUNT),
    ),
  };
}
