import { getExtent, type Extent, type TextSpan } from '../layout/textSpan';

export interface Token<Kind extends string> extends Extent {
  kind: Kind;
  /** Normalized, without white space. */
  text: string;
  span: TextSpan;
}

export type TokenRule<Kind extends string> = [kind: Kind, pattern: RegExp];

/** Stands in for the characters that an earlier rule has taken. */
const MASK = '█';

/** Builds a global Unicode pattern from raw source, in which `\h` is a Han character. */
export function createPattern(strings: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(String.raw(strings, ...parts).replaceAll('\\h', '\\p{sc=Han}'), 'gu');
}

/** The tests and charges whose name is one character. */
export const ELEMENT_NAMES = '钾钠氯钙镁磷铁锌铜氧';

const LATIN = 'A-Za-zα-ωⅠ-Ⅻ';
const NAME_PREFIX = String.raw`(?:(?<![\d.])(?:\d{1,2}'?-|24(?=小时|h)|25(?=羟)))?(?:[${LATIN}][${LATIN}\d\-]{0,11}(?: -| (?<=[${LATIN}]- ))?)?`;
const NAME_PART = String.raw`[\h${LATIN}%#]| (?=\h(?!\h))|(?<!\h\h) (?=\h)|(?<=(?<!\h)\h)(?<![${ELEMENT_NAMES}])\t(?=\h(?!\h))|[\-/+](?=[\h${LATIN}])|-?\d{1,2}(?=[\h${LATIN}]{2}|[a-z])|\s?\([^()\t█]{1,14}\)|\([\h${LATIN}]+|(?<=[\h${LATIN}])\)`;
const NAME_SUFFIX = String.raw`(?:(?<=[${LATIN}]|抗原|介素)-?\d{1,3}(?:-\d)?(?![\d.]))?`;
/** A Chinese name with the Latin letters and digits that belong to it: β2-微球蛋白, 维生素B12. */
export const NAME_SOURCE = String.raw`${NAME_PREFIX}\h(?:${NAME_PART})*${NAME_SUFFIX}`;

export const DATE_PATTERN = createPattern`(?:20\d\d ?[\-/.年] ?\d\d? ?[\-/.月] ?\d\d?日?|(?<![\d.])\d\d-\d\d-\d\d)(?: ?\d\d?:\d\d(?::\d\d)?)?`;

/** Each repair keeps the text's length, so that indexes still address the glyphs. */
const DIGIT_REPAIRS: [RegExp, string][] = [
  [/[‐-―−_]|(?<=\d ?)一(?= ?\d)|(?<!\S)一(?!\S)/g, '-'],
  [/(?<=\d)[,。·、](?= ?\d{1,2}(?!\d))|(?<=(?<![\d.])0),(?=\d)/g, '.'],
  [/(?<=\d):(?=\d+ ?[-~])|(?<=\.\d+ ?[-~]+ ?\d+):(?=\d)/g, '.'],
  [/(?<![A-Za-z/])[LlI](?=\. ?\d)|(?<=\d\.?)[lI](?=[\d\s]|$)/g, '1'],
  [/(?<![A-Za-z])[Oo](?=[.~-]+\d)|(?<=\d\.?)[Oo](?![A-NP-Za-np-z])/g, '0'],
];

/** Applies the rules in order of priority, each to the text that the earlier ones have left. */
export function tokenizeRow<Kind extends string>(
  row: TextSpan,
  rules: TokenRule<Kind>[],
): Token<Kind>[] {
  let text = normalizeRow(row);
  const tokensByIndex: Token<Kind>[] = [];
  for (const [kind, pattern] of rules) {
    for (const { 0: match, index } of text.matchAll(pattern)) {
      const span = row.slice(index, index + match.length);
      tokensByIndex[index] = { kind, text: match.replace(/\s/g, ''), span, ...getExtent(span) };
    }
    text = text.replace(pattern, (match) => MASK.repeat(match.length));
  }
  return Object.values(tokensByIndex);
}

function normalizeRow(row: TextSpan): string {
  const characters = row.map(({ character }) => {
    const folded = character.normalize('NFKC');
    return folded.length === 1 ? folded : character;
  });
  return DIGIT_REPAIRS.reduce(
    (text, [pattern, digit]) => text.replace(pattern, digit),
    characters.join(''),
  );
}
