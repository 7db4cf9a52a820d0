import type { LanguagePair } from '@tildes/domain/languagePair';
import type { Language } from '@tildes/domain/languages';

const LETTER_PATTERNS: Record<Language, RegExp> = {
  'kk-Arab': /\p{Script=Arabic}/u,
  'kk-Cyrl': /\p{Script=Cyrillic}/u,
  ru: /\p{Script=Cyrillic}/u,
  zh: /\p{Script=Han}/u,
  en: /\p{Script=Latin}/u,
};

/**
 * Tells whether `text` is written in the script of `target` and not in that of `source`. Latin
 * letters may accompany any script, as in "CT" or "mg".
 */
export function isReverseDirection(text: string, { source, target }: LanguagePair): boolean {
  const letters = text.match(/\p{Letter}/gu) ?? [];
  return (
    LETTER_PATTERNS[target].test(text) &&
    !LETTER_PATTERNS[source].test(text) &&
    letters.every(
      (letter) => LETTER_PATTERNS[target].test(letter) || LETTER_PATTERNS.en.test(letter),
    )
  );
}
