import { pinyin } from 'pinyin-pro';

/** Returns one syllable with its tone mark for each Han character of `text`, space-separated. */
export function createPinyin(text: string): string {
  return pinyin(text, { type: 'all' })
    .filter((character) => /\p{Script=Han}/u.test(character.origin))
    .map((character) => character.pinyin || character.origin)
    .join(' ');
}
