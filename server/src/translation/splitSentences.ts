/** A token has at least one byte, so a sentence of this size fits the model's 512 positions. */
export const MAX_SENTENCE_BYTES = 480;
/** The model omits clauses of long unpunctuated text, so such text is split further. */
const MAX_UNPUNCTUATED_BYTES = 240;

const TERMINATOR = /[.!?…。！？]+["'»”’」』)）]*/gu;
const CLAUSE_SEPARATOR = /[，；：、]|[,;:](?!\d)| [—–-](?= )/gu;

const TITLES = 'mr|mrs|ms|dr|prof|st|mt|jr|sr|vs|ул|им|проф|св|доц|акад|пр|пер|каб|кв';
const INITIAL_OR_TITLE = new RegExp(`(?<![\\p{L}'°-]|\\d ?)(?:\\p{Cased}|${TITLES})$`, 'iu');
/** These end a sentence only before a capital letter. */
const ABBREVIATION =
  /(?:\d|(?<!\p{L})(?:\p{L}|мг|мл|кг|км|см|мм|гг|жж|таб|табл|мин|сағ|шт|тыс|млн|млрд|руб|тг|др|mg|ml|no|etc|approx|inc))$/iu;

const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });

function isSentenceEnd(before: string, terminator: string, after: string): boolean {
  if (/[。！？]/.test(terminator)) return !/^[，、；]/.test(after);
  // A quotation may continue with its attribution: «Кел!» – деді ол.
  if (/^[,;:]|^ [—–-] \p{Ll}/u.test(after)) return false;
  const isBeforeCapital = /^ ["«“(—–\- ]*\p{Lu}|^\p{Lu}\p{Ll}|^ ?\p{Script=Han}/u.test(after);
  if (/^[!?]+$/.test(terminator)) return isBeforeCapital || !/^[!-~]/.test(after);
  if (terminator !== '.') return isBeforeCapital;
  if (/^\d*$/.test(before.trim()) || INITIAL_OR_TITLE.test(before)) return false;
  return isBeforeCapital || (after.startsWith(' ') && !ABBREVIATION.test(before));
}

function splitAtTerminators(line: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: terminator, index } of line.matchAll(TERMINATOR)) {
    const end = index + terminator.length;
    if (isSentenceEnd(line.slice(start, index), terminator, line.slice(end))) {
      sentences.push(line.slice(start, end));
      start = end;
    }
  }
  return [...sentences, line.slice(start)];
}

/** Prefers word boundaries, except those that would separate a number from its unit. */
function listWordOffsets(text: string): number[] {
  const wordOffsets = Array.from(wordSegmenter.segment(text), ({ index }) => index).filter(
    (offset) => offset > 0 && !/\d ?$/.test(text.slice(Math.max(0, offset - 2), offset)),
  );
  if (wordOffsets.length > 0) return wordOffsets;
  return Array.from(text.matchAll(/./gu), ({ index }) => index).slice(1);
}

function splitNearMiddle(text: string, offsets: number[], maxBytes: number): string[] {
  const getDistance = (offset: number): number => Math.abs(offset - text.length / 2);
  const middle = offsets.reduce((best, offset) =>
    getDistance(offset) < getDistance(best) ? offset : best,
  );
  return [text.slice(0, middle), text.slice(middle)].flatMap((half) => limitLength(half, maxBytes));
}

function limitLength(text: string, maxBytes: number): string[] {
  if (Buffer.byteLength(text) <= maxBytes) return [text];
  const clauseOffsets = Array.from(
    text.matchAll(CLAUSE_SEPARATOR),
    (match) => match.index + match[0].length,
  ).filter((offset) => offset < text.length);
  return clauseOffsets.length > 0
    ? splitNearMiddle(text, clauseOffsets, maxBytes)
    : splitNearMiddle(text, listWordOffsets(text), MAX_UNPUNCTUATED_BYTES);
}

/** Splits one normalised line. Only the spaces between sentences are dropped. */
export function splitSentences(line: string): string[] {
  return splitAtTerminators(line)
    .flatMap((sentence) => limitLength(sentence.trim(), MAX_SENTENCE_BYTES))
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}
