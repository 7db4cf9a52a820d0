import { SPOKEN_LANGUAGES, type SpokenLanguage } from '@tildes/domain/languages';
import { normalizeText } from '../inference/translation/text/normalizeText';
import phraseRows from './generated/phraseTable.json';
import { compileWordPattern, foldCase } from './wordPattern';

export interface PhraseTable {
  findTranslation(text: string, source: SpokenLanguage, target: SpokenLanguage): string | undefined;
}

/** Words that make a sentence a question, whatever its final punctuation. */
const QUESTION_MARKERS: Record<SpokenLanguage, RegExp> = {
  kk: compileWordPattern(
    '[мбп][ае]|ше|не|неге|неше~|қай|қайда~|қайсы~|қалай~|қандай|қанша~|қашан|кім~',
  ),
  zh: /[吗呢哪谁几]|什么|怎么|多[少久长大远]|请问|(.)[不没]\1/u,
  en: /^(?:wh(?:at|ere|en|ich|o|ose|y)|how|is|are|am|was|were|does|did|can|could|may|will|would|should|shall|has|(?:do|have) (?:i|you|we|they))\b/,
  ru: compileWordPattern('ли|^(?:что|где|куда|откуда|как~|кто|сколько|почему|зачем|во сколько)'),
};

const SEPARATORS = /[\s\p{Quotation_Mark}\p{Dash}.,;:!…。，、；：！~～()（）]+/gu;

/** Removes a separator unless it carries meaning, as in 3.5, -5 or 不，疼 ("no, it hurts"). */
function reduceSeparator(separator: string, offset: number, text: string): string {
  const before = text.slice(0, offset);
  const after = text.slice(offset + separator.length);
  if (/^\d/.test(after) && (/\d$/.test(before) || /[-.]$/.test(separator))) {
    return separator.replace(',', '.');
  }
  const isPause = separator.trim() !== '' && /^\p{L}/u.test(after);
  return isPause && /(?:[不没别][是有要用能]?|\bno)$/u.test(before) ? ',' : '';
}

/** Keeps question marks, so that a question and a statement have different keys. */
function createKey(text: string, language: SpokenLanguage): string {
  const foldedText = foldCase(normalizeText(text, language)).replaceAll('您', '你');
  return foldedText.replace(SEPARATORS, reduceSeparator).replace(/[?？]+/g, '?');
}

function indexRows(rows: string[][], language: SpokenLanguage): Map<string, string[]> {
  const column = SPOKEN_LANGUAGES.indexOf(language);
  const index = new Map(rows.toReversed().map((row) => [createKey(row[column], language), row]));
  index.delete('');
  return index;
}

/** Each row is [kk, zh, en, ru]. The first matching row wins. */
export function createPhraseTable(rows: string[][]): PhraseTable {
  const indices = SPOKEN_LANGUAGES.map((language) => indexRows(rows, language));
  return {
    findTranslation(text, source, target) {
      const index = indices[SPOKEN_LANGUAGES.indexOf(source)];
      const key = createKey(text, source);
      const isQuestion = QUESTION_MARKERS[source].test(foldCase(text));
      const row = index.get(key) ?? (isQuestion ? index.get(`${key}?`) : undefined);
      return row?.[SPOKEN_LANGUAGES.indexOf(target)] || undefined;
    },
  };
}

export function loadPhraseTable(): PhraseTable {
  return createPhraseTable(phraseRows);
}
