import { isProse } from './isProse';
import {
  compareReadingOrder,
  computeGap,
  getExtent,
  getText,
  hasChinese,
  removeSpacing,
  type Extent,
  type TextSpan,
} from './textSpan';

// Lengths are in heights of the line concerned.
const MAX_WORD_GAP = 0.8;
const MAX_JUSTIFIED_GAP = 2;
const MAX_LINE_PITCH = 2.2;
const MAX_RAGGED_EDGE = 1.5;
const MAX_HANGING_INDENT = 2.5;
const MIN_PARAGRAPH_INDENT = 1.2;
const MAX_HEIGHT_RATIO = 1.4;
const MIN_PUNCTUATED_LINE_LENGTH = 10;
const MIN_UNPUNCTUATED_LINE_LENGTH = 16;
const PUNCTUATION = /[，、。,]/;
/** The end of a sentence, the colon after a salutation, or a whole line in brackets. */
const PARAGRAPH_END = /[。！？!?；;：][”’）)]?$|^[(（][^()（）]*[)）]$/;
/** Two labels with no punctuation between them: 检验者：李明 审核者：王芳. */
const FORM_FIELDS = /^\p{sc=Han}{2,6}[:：][^，、。,]*\p{sc=Han}[:：][^，、。,]*$/u;
/** The price or value that ends a row of a menu or table. */
const TRAILING_VALUE = /\d ?(?:元(?:\/\p{sc=Han})?|[A-Za-z%/]+)?$/u;
const ITEM_START =
  /^(?:[【[●•·■◆※*★①-⑳]|[-–]\s?\p{sc=Han}|第[\d一二三四五六七八九十]{1,3}[条章]|[(（]?[\d一二三四五六七八九十]{1,2}[、.．)）](?!\d)|\p{sc=Han}{2,6}(?<!如下) ?[:：])/u;

/** Joins the boxes of running text into paragraphs, which it returns top down. */
export function joinWrappedLines(spans: TextSpan[]): TextSpan[] {
  const proseExtents = spans.filter(isProse).map(getExtent);
  const lines = chainSpans(
    spans.toSorted((first, second) => first[0].left - second[0].left),
    (previous, next) => continuesLine(getExtent(previous), getExtent(next), proseExtents),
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

/** Justification widens the gaps in a line. Unlike a gap between columns, prose runs past it. */
function continuesLine(left: Extent, right: Extent, proseExtents: Extent[]): boolean {
  const gap = (right.left - left.right) / left.height;
  if (Math.abs(left.y - right.y) >= left.height / 2 || gap <= -MAX_WORD_GAP) return false;
  const isCoveredBy = (line: Extent): boolean =>
    Math.abs(line.y - left.y) < MAX_LINE_PITCH * left.height &&
    line.left < left.right &&
    line.right > right.left;
  return gap < MAX_WORD_GAP || (gap < MAX_JUSTIFIED_GAP && proseExtents.some(isCoveredBy));
}

/** A line wraps when it is long, reaches the right margin and stops inside a sentence. */
function continuesParagraph(previous: TextSpan, next: TextSpan): boolean {
  const [upper, lower] = [getExtent(previous), getExtent(next)];
  const [upperText, lowerText] = [previous, next].map((span) => removeSpacing(getText(span)));
  const minLength = PUNCTUATION.test(upperText + lowerText)
    ? MIN_PUNCTUATED_LINE_LENGTH
    : MIN_UNPUNCTUATED_LINE_LENGTH;
  return (
    hasChinese(upperText) &&
    upperText.replaceAll(' ', '').length >= minLength &&
    !PARAGRAPH_END.test(upperText) &&
    !FORM_FIELDS.test(upperText) &&
    !isHeading(previous, next) &&
    !areTableRows(previous, next) &&
    !ITEM_START.test(lowerText) &&
    computeGap(upper, lower) < MAX_RAGGED_EDGE * upper.height &&
    lower.right - upper.right < MAX_RAGGED_EDGE * upper.height &&
    (lower.left - upper.left < MAX_HANGING_INDENT * upper.height || ITEM_START.test(upperText))
  );
}

/** A heading has no punctuation, and the indented first line of a paragraph follows it. */
function isHeading(line: TextSpan, nextLine: TextSpan): boolean {
  const text = getText(line);
  const indent = (nextLine[0].left - line[0].left) / line[0].height;
  return !PUNCTUATION.test(text) && !ITEM_START.test(text) && indent > MIN_PARAGRAPH_INDENT;
}

function areTableRows(...lines: TextSpan[]): boolean {
  return lines.every((line) => !isProse(line) && TRAILING_VALUE.test(getText(line)));
}
