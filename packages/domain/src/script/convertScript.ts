import type { KazakhLanguage } from '../languages';
import stems from './generated/stems.json';
import { normalizeArabic, normalizeCyrillic } from './normalizeInput';
import { restoreHamzas } from './restoreHamza';
import { ARABIC_WORD } from './skeleton';
import { createStemIndex, type StemIndex } from './stemIndex';
import { convertWordToArabic } from './wordToArabic';
import { convertWordToCyrillic } from './wordToCyrillic';

const CYRILLIC_WORD = /[а-яёәғқңөұүһіА-ЯЁӘҒҚҢӨҰҮҺІ]+/g;

const ARABIC_BY_PUNCTUATION: Record<string, string> = { ',': '،', ';': '؛', '?': '؟' };
const PUNCTUATION_BY_ARABIC: Record<string, string> = { '،': ',', '؛': ';', '؟': '?', '۔': '.' };

/** The first two alternatives protect placeholders, decimal commas and URLs. */
const PUNCTUATION = /\{\{[^{}]*\}\}|\w[,;?](?=\w)|[,;?]/g;

/** A full stop after a single letter ends an abbreviation (т. б.), not a sentence. */
const SENTENCE_BOUNDARY = /(?:\n|[!?؟。！？]|(?<![\s.][\u0621-\u06D5])[.۔][»”")]*\s)[\s«“"(—–-]*$/;
const SENTENCE_BOUNDARY_WINDOW = 12;

let stemIndex: StemIndex | undefined;

/**
 * Writes the Kazakh in `text`, which may be in either script or both, in the script of `target`.
 * Latin, Chinese, digits and {{placeholders}} are unchanged.
 */
export function convertScript(text: string, target: KazakhLanguage): string {
  const normalizedText = normalizeCyrillic(normalizeArabic(text));
  return target === 'kk-Arab'
    ? normalizedText.replace(/.+/g, convertLineToArabic)
    : convertTextToCyrillic(restoreHamzas(normalizedText));
}

function convertLineToArabic(line: string): string {
  if (!/[\u0400-\u04FF\u0621-\u06D5]/.test(line)) return line;
  return line
    .replace(CYRILLIC_WORD, convertWordToArabic)
    .replace(PUNCTUATION, (match) => ARABIC_BY_PUNCTUATION[match] ?? match);
}

function convertTextToCyrillic(text: string): string {
  return text
    .replace(ARABIC_WORD, (word, offset: number) => {
      stemIndex ??= createStemIndex(stems);
      const cyrillic = convertWordToCyrillic(word, stemIndex);
      return isSentenceStart(text, offset) ? capitalizeWord(cyrillic) : cyrillic;
    })
    .replace(/[،؛؟۔]/g, (mark) => PUNCTUATION_BY_ARABIC[mark]);
}

function isSentenceStart(text: string, offset: number): boolean {
  const start = offset - SENTENCE_BOUNDARY_WINDOW;
  return SENTENCE_BOUNDARY.test(
    start > 0 ? text.slice(start, offset) : `\n${text.slice(0, offset)}`,
  );
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
