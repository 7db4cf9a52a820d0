import { convertScript } from './script/convertScript';

const IGNORED_CHARACTERS = /[\s\p{P}\p{M}\u0621]/gu;

/**
 * Reduces text to what a search compares. Case, spacing, punctuation, pinyin tones and the Kazakh
 * script make no difference. Kazakh is reduced to the Arabic script without its hamza, since that
 * direction needs no stems and so also works on part of a word.
 */
export function createSearchKey(text: string): string {
  return convertScript(text, 'kk-Arab')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '');
}
