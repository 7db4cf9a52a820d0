import {
  compareReadingOrder,
  computeGap,
  getExtent,
  getText,
  hasChinese,
  type TextSpan,
} from './textSpan';

// Lengths are in heights of the line concerned.
const MAX_WORD_GAP = 0.8;
const MAX_LINE_PITCH = 2.2;
const MAX_RAGGED_EDGE = 1.5;
const MAX_HANGING_INDENT = 2.5;
const MAX_HEIGHT_RATIO = 1.4;
const MIN_PUNCTUATED_LINE_LENGTH = 10;
const MIN_UNPUNCTUATED_LINE_LENGTH = 16;
const SENTENCE_END = /[。！？!?；;][”’）)]?$/;
const ITEM_START =
  /^(?:[【[●•■※*★]|[(（]?[\d一二三四五六七八九十]{1,2}[、.．)）](?!\d)|\p{sc=Han}{2,6} ?[:：])/u;

/** Joins the boxes of running text into paragraphs, which it returns top down. */
export function joinWrappedLines(spans: TextSpan[]): TextSpan[] {
  const lines = chainSpans(
    spans.toSorted((first, second) => first[0].left - second[0].left),
    continuesLine,
  );
  return chainSpans(
    lines.sort((first, second) => compareReadingOrder(first[0], second[0])),
    continuesParagraph,
  );
}

/** Appends each span, after a space, to the first chain whose last span it continues. */
function chainSpans(
  spans: TextSpan[],
  isContinuation: (previous: TextSpan, next: TextSpan) => boolean,
): TextSpan[] {
  const chains: TextSpan[][] = [];
  for (const span of spans) {
    const chain = chains.find((parts) => {
      const previous = parts[parts.length - 1];
      return isAdjacentWithSimilarHeight(previous, span) && isContinuation(previous, span);
    });
    if (chain) chain.push([{ ...span[0], character: ' ' }], span);
    else chains.push([span]);
  }
  return chains.map((parts) => parts.flat());
}

function isAdjacentWithSimilarHeight([first]: TextSpan, [second]: TextSpan): boolean {
  const heightRatio = Math.max(first.height / second.height, second.height / first.height);
  return (
    heightRatio < MAX_HEIGHT_RATIO && Math.abs(second.y - first.y) < MAX_LINE_PITCH * first.height
  );
}

function continuesLine(previous: TextSpan, next: TextSpan): boolean {
  const [left, right] = [getExtent(previous), getExtent(next)];
  return (
    Math.abs(left.y - right.y) < left.height / 2 &&
    Math.abs(right.left - left.right) < MAX_WORD_GAP * left.height
  );
}

/** A line wraps when it is long, reaches the right margin and stops inside a sentence. */
function continuesParagraph(previous: TextSpan, next: TextSpan): boolean {
  const [upper, lower] = [getExtent(previous), getExtent(next)];
  const [upperText, lowerText] = [getText(previous), getText(next)];
  const minLength = /[，、。,]/.test(upperText + lowerText)
    ? MIN_PUNCTUATED_LINE_LENGTH
    : MIN_UNPUNCTUATED_LINE_LENGTH;
  return (
    hasChinese(upperText) &&
    upperText.replaceAll(' ', '').length >= minLength &&
    !SENTENCE_END.test(upperText) &&
    !ITEM_START.test(lowerText) &&
    computeGap(upper, lower) < MAX_RAGGED_EDGE * upper.height &&
    lower.right - upper.right < MAX_RAGGED_EDGE * upper.height &&
    (lower.left - upper.left < MAX_HANGING_INDENT * upper.height || ITEM_START.test(upperText))
  );
}
