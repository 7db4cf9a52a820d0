import type { SpokenLanguage } from '@tildes/domain/languages';
import { TAG_PATTERN, type Tokenizer } from './tokenizer';

interface MaskingContext {
  sourceLanguage: SpokenLanguage;
  sourceTokenizer: Tokenizer;
  targetTokenizer: Tokenizer;
}

interface MaskedText {
  text: string;
  /** The text that `<e0>`, `<e1>` and so on stand for. */
  placeholderValues: string[];
}

interface TextRun {
  text: string;
  isSupported: boolean;
}

const PLACEHOLDER_COUNT = 32;
const SYMBOL_BLOCKS =
  /[\u2300-\u23FF\u2460-\u297F\u2B00-\u2BFF\u3200-\u33FF\uE000-\uF8FF\u{1F000}-\u{1FAFF}]|\uFE0F|\u20E3/u;
const graphemeSegmenter = new Intl.Segmenter('und', { granularity: 'grapheme' });

function isSupportedCharacter(character: string, context: MaskingContext): boolean {
  if (/\p{ASCII}/u.test(character)) return true;
  if (SYMBOL_BLOCKS.test(character)) return false;
  if (/\p{M}|\p{Join_Control}/u.test(character)) return true;
  if (context.sourceLanguage === 'zh' && /\p{Script=Han}/u.test(character)) return true;
  if (!context.sourceTokenizer.coversCharacter(character)) return false;
  return (
    /[\p{L}\p{N}\p{P}\uFF01-\uFF65]/u.test(character) ||
    context.targetTokenizer.coversCharacter(character)
  );
}

/** A reserved tag typed by a user counts as one unsupported cluster, so that it stays text. */
function classifyClusters(text: string, context: MaskingContext): TextRun[] {
  return text.split(TAG_PATTERN).flatMap((part) => {
    if (context.sourceTokenizer.isReservedTag(part)) return { text: part, isSupported: false };
    return Array.from(graphemeSegmenter.segment(part), ({ segment }) => ({
      text: segment,
      isSupported: Array.from(segment).every((character) =>
        isSupportedCharacter(character, context),
      ),
    }));
  });
}

/** Merges adjacent clusters of one kind. A space between unsupported clusters joins their run. */
function mergeClusters(clusters: TextRun[]): TextRun[] {
  const runs: TextRun[] = [];
  clusters.forEach((cluster, index) => {
    const previousRun = runs.at(-1);
    const isInnerSpace =
      cluster.text === ' ' &&
      previousRun?.isSupported === false &&
      clusters.at(index + 1)?.isSupported === false;
    if (previousRun && (isInnerSpace || previousRun.isSupported === cluster.isSupported)) {
      previousRun.text += cluster.text;
    } else {
      runs.push({ ...cluster });
    }
  });
  return runs;
}

/** Replaces emoji, symbols and foreign letters with placeholders that the model copies. */
export function maskText(text: string, context: MaskingContext): MaskedText {
  const runs = mergeClusters(classifyClusters(text, context));
  const unsupportedTexts = runs.filter((run) => !run.isSupported).map((run) => run.text);
  const placeholderValues = [...new Set(unsupportedTexts)].slice(0, PLACEHOLDER_COUNT);
  const maskedRuns = runs.map((run) => {
    const index = run.isSupported ? -1 : placeholderValues.indexOf(run.text);
    return index < 0 ? run.text : `<e${index}>`;
  });
  return { text: maskedRuns.join(''), placeholderValues };
}

export function restorePlaceholders(text: string, placeholderValues: string[]): string {
  return text.replace(/<e(\d+)>|<nl>/g, (_tag, index: string | undefined) =>
    index === undefined ? ' ' : (placeholderValues.at(Number(index)) ?? ''),
  );
}
