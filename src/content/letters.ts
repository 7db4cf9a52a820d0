import type { KazakhLanguage } from '@tildes/domain/languages';
import type { LetterForm, LetterRange } from '@tildes/domain/study/letterForms';

export interface Letter {
  /** Lower case. It is also the letter's id. */
  cyrillic: string;
  /** Null for the nine letters that the Arabic script lacks. */
  arabic: string | null;
  /** The Cyrillic text that is read aloud for the letter. */
  spokenText: string;
  /** Empty for ъ and ь, as is `pinyinHint`. */
  ipa: string;
  pinyinHint: string;
  exampleIds: string[];
}

export interface FormExample {
  wordId: string;
  range: LetterRange;
  /** The name of an illustration of the word. */
  picture: string;
}

export interface KidsLetter extends Pick<Letter, 'cyrillic' | 'spokenText'> {
  arabic: string;
  hue: number;
  /** The name of an illustration in the card's background. */
  decoration: string;
  /** The form that the card opens with. */
  defaultForm: LetterForm;
  /** Null where no word in the bank has the letter in that form. */
  examples: Record<LetterForm, FormExample | null>;
}

export function loadLetters(script: KazakhLanguage): Letter[] {
  const letters: Letter[] = require('./generated/letters.json');
  return script === 'kk-Arab' ? letters.filter((letter) => letter.arabic !== null) : letters;
}

export function loadKidsLetters(): KidsLetter[] {
  return require('./generated/kidsLetters.json');
}

export function loadKidsIllustrations(): Record<string, string> {
  return require('./generated/illustrations/kids.json');
}
