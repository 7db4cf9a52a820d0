import { getSpokenLanguage, isKazakh, type Language } from '@tildes/domain/languages';
import { convertScript } from '@tildes/domain/script/convertScript';
import { localizeKazakh, removeRegionalTerms } from '@tildes/domain/script/regionalTerms';
import { normalizeText } from '../inference/translation/text/normalizeText';
import type { Translator } from '../inference/translation/translator';
import type { Direction } from './direction';
import type { PhraseTable } from './phraseTable';
import { createPinyin } from './pinyin/createPinyin';
import { splitSentences } from './splitSentences';
import { translateSentences } from './stages/translateSentences';
import type {
  BatchTranslationRequest,
  TranslatedText,
  TranslationService,
} from './translationService';
import { SCRIPT_PATTERNS } from './wordPattern';

interface TranslationDependencies {
  translator: Translator;
  phraseTable: PhraseTable;
}

/** A finished translation, or a source sentence that needs the model. */
type Segment = TranslatedText | string;

const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;

/** The model reads only standard Cyrillic Kazakh, whichever script the request declares. */
function standardizeSource(text: string, source: Language): string {
  if (!isKazakh(source)) return text;
  const cyrillicText = convertScript(text, 'kk-Cyrl');
  const isRegional = source === 'kk-Arab' || /\p{Script=Arabic}/u.test(text);
  return isRegional ? removeRegionalTerms(cyrillicText) : cyrillicText;
}

/** The model invents output for text without its source's script: numbers, codes, other languages. */
function copyForeignText(text: string, { target }: Direction): TranslatedText {
  const foreignWords = text.match(/\p{Ll}{5,}|\p{Lo}+|\p{Script=Cyrillic}+/gu) ?? [];
  return { text, isUnverified: foreignWords.some((word) => !SCRIPT_PATTERNS[target].test(word)) };
}

function segmentLine(line: string, direction: Direction, phraseTable: PhraseTable): Segment[] {
  const findPhrase = (phrase: string): TranslatedText | undefined => {
    const text = phraseTable.findTranslation(phrase, direction.source, direction.target);
    return text === undefined ? undefined : { text, isUnverified: false };
  };
  const normalizedLine = normalizeText(line, direction.source);
  const linePhrase = findPhrase(normalizedLine);
  if (linePhrase) return [linePhrase];
  return splitSentences(normalizedLine).map((sentence) =>
    SCRIPT_PATTERNS[direction.source].test(sentence)
      ? (findPhrase(sentence) ?? sentence)
      : copyForeignText(sentence, direction),
  );
}

function joinLines(lines: TranslatedText[][], target: Language): TranslatedText {
  const text = lines.map((sentences) => joinSentences(sentences, target)).join('\n');
  return {
    text: isKazakh(target) ? localizeKazakh(text, target) : text,
    isUnverified: lines.flat().some(({ isUnverified }) => isUnverified),
  };
}

/** Chinese has no spaces between sentences, but adjacent numbers or codes must stay apart. */
function joinSentences(sentences: TranslatedText[], target: Language): string {
  return sentences.reduce((line, { text }) => {
    const needsSpace = target === 'zh' ? /[!-~]$/.test(line) : line !== '';
    return line + (needsSpace ? ' ' : '') + text;
  }, '');
}

export function createTranslationService(
  dependencies: TranslationDependencies,
): TranslationService {
  const { translator, phraseTable } = dependencies;

  async function translateTexts(
    { source, target, texts }: BatchTranslationRequest,
    signal: AbortSignal,
  ): Promise<TranslatedText[]> {
    const direction = { source: getSpokenLanguage(source), target: getSpokenLanguage(target) };
    if (direction.source === direction.target) {
      const results = texts.map((text) => (isKazakh(target) ? convertScript(text, target) : text));
      return results.map((text) => ({ text, isUnverified: false }));
    }
    const documents = texts.map((text) =>
      standardizeSource(text, source)
        .split(LINE_BREAK)
        .map((line) => segmentLine(line, direction, phraseTable)),
    );
    const sentences = [...new Set(documents.flat(2).filter((item) => typeof item === 'string'))];
    const translations = await translateSentences(sentences, direction, { translator, signal });
    const resolveSegment = (segment: Segment): TranslatedText =>
      typeof segment === 'string' ? translations[sentences.indexOf(segment)] : segment;
    return documents.map((lines) =>
      joinLines(
        lines.map((line) => line.map(resolveSegment)),
        target,
      ),
    );
  }

  return {
    translateTexts,
    async translateText({ source, target, text, wantPinyin }, signal) {
      const [result] = await translateTexts({ source, target, texts: [text] }, signal);
      return {
        ...result,
        pinyin: wantPinyin && target === 'zh' ? createPinyin(result.text) : null,
      };
    },
  };
}
