import type { CharacterAttributes } from './character';
import { getTone, removeToneMarks } from './tones';

interface SyllableIndexEntry {
  /** The capitalized first letter of `syllable`. */
  letter: string;
  /** Without its tone mark. */
  syllable: string;
  character: CharacterAttributes;
}

/** Lists `characters` in dictionary order: by syllable, then by tone. */
export function createSyllableIndex(characters: CharacterAttributes[]): SyllableIndexEntry[] {
  return characters
    .map((character) => {
      const syllable = removeToneMarks(character.pinyin);
      const sortKey = `${syllable}${getTone(character.pinyin)}`;
      return { letter: syllable[0].toUpperCase(), syllable, character, sortKey };
    })
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    );
}
