import type { KazakhLanguage } from '@tildes/domain/languages';
import type { LetterForm, LetterRange } from '@tildes/domain/study/letterForms';

export interface Letter {
  /** The lower-case Cyrillic letter, which identifies the letter within its script. */
  id: string;
  script: 'arab' | 'cyrl';
  /** A Cyrillic glyph has both cases: Әә. */
  glyph: string;
  /** Text that draws each form. Those of a Cyrillic letter are all its glyph. */
  forms: Record<LetterForm, string>;
  /** Empty for ъ and ь, as is `ipa`. */
  pinyinHint: string;
  /** The Cyrillic text that is read aloud, which is also the key of its clip. */
  audio: string;
  /** Word ids. */
  examples: string[];
  ipa: string;
  isVowel: boolean;
}

export interface FormExample {
  wordId: string;
  range: LetterRange;
  /** The name of an illustration of the word. */
  picture: string;
}

export interface KidsLetter extends Letter {
  hue: number;
  /** The name of an illustration in the card's background. */
  decoration: string;
  /** The form that the card opens with. */
  defaultForm: LetterForm;
  /** Null where no word in the bank has the letter in that form. */
  formExamples: Record<LetterForm, FormExample | null>;
}

export function loadLetters(language: KazakhLanguage): Letter[] {
  const letters: Letter[] = require('./generated/letters.json');
  return letters.filter(({ script }) => script === (language === 'kk-Arab' ? 'arab' : 'cyrl'));
}

export function loadKidsLetters(): KidsLetter[] {
  return require('./generated/kidsLetters.json');
}

export function loadKidsIllustrations(): Record<string, string> {
  return require('./generated/illustrations/kids.json');
}
