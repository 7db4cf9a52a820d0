// Shares no code with the service's checks, so that a gap in those shows up as a failure here.
import type { SpokenLanguage } from '@tildes/domain/languages';
import { spellNumber } from './spellNumber';

export interface AnnotatedSentence {
  source_language: SpokenLanguage;
  target_language: SpokenLanguage;
  source: string;
  reference: string;
  /** Groups separated by `;`, of which one `|`-separated alternative each must occur. */
  terms: string;
  /** Separated by `;`. */
  numbers: string;
  currency: string;
  negation: 'yes' | 'no' | 'any';
}

export type Failure = 'term' | 'number' | 'currency' | 'negation';

const CURRENCY_PATTERNS: Record<string, RegExp> = {
  CNY: /юан|yuan|rmb|¥|人民币|[\d一二两三四五六七八九十百千万] ?多?[元块]/,
  KZT: /те[нң]ге(?!р)|坚戈|tenge|₸/,
  USD: /доллар|美[元金]|dollar|\$/,
  RUB: /рубл|卢布|ro?uble|₽/,
  EUR: /е[ув]ро(?!п)|欧元|euro(?!p)|€/,
};

const NEGATION_PATTERNS: Record<SpokenLanguage, RegExp> = {
  kk: /(?<!н)емес|жоқ|\p{L}{2}(?<!өк|бөл|ек|бөрт|демік|аст|көшір|анықта|жолда|тұ|\sне|грам)[мбп][ае](?:ң[ыі]з|ңд|й|[ғг][ае]н|д[ыі]|у|с[ае]|с[ыі]н(?!\p{L})|пт)/u,
  zh: /不(?!舒服|过[，我你您这]|错|同|好意思|适(?!合)|起)|没|(?<![特区分])别(?![的人])|[勿未无]|禁止/,
  en: /\b(?:not?|never|cannot|without|nothing|none|neither)\b|n't/,
  ru: /(?<!\p{L})(?:нет?|нельзя|ни|без)(?!\p{L})/u,
};

/** Question forms that contain a negative word: 有没有, "бар ма, жоқ па". */
const YES_NO_QUESTION = /(.)[不没]\1|没有？|[мбп][ае],? жоқ па/g;

const WORD_VARIANTS: Record<SpokenLanguage, [RegExp, string][]> = {
  kk: [
    [/^бір (?=мың)/, ''],
    [/(?<=ек|жет|алт)[ыі]$/, '(?:[ыі]|[ае]у)'],
    [/^/, '(?<!\\p{L})'],
  ],
  zh: [
    [/二(?!十)/g, '[二两俩]'],
    [/(?<=[百千万][^零]+)[十百千]$/, '$&?'],
  ],
  en: [
    [/^one/, '(?:one|once|an?|first)'],
    [/^two$/, 'two|twice|second|both'],
    [/^three$/, 'three|third'],
    [/^five$/, 'five|fifth'],
    [/ /g, '(?: |-| and )'],
  ],
  ru: [
    [/один(?!н)/, '(?:один|одн|перв)'],
    [/два(?!д)/, '(?:дв[аеуо]|втор)'],
    [/три(?![дсн])/, 'тр[иеёо]'],
    [/восем/g, 'вос[еь]м'],
    [/[ьео](?= |$)|ь(?=[дс])/g, '.'],
  ],
};
const HALF = '(?:жар[тыі]|半|half|пол)';

function containsNumber(output: string, value: number, language: SpokenLanguage): boolean {
  if (listDigitNumbers(output).includes(value)) return true;
  const [whole, fraction] = String(value).split('.');
  const wholeWords = WORD_VARIANTS[language].reduce(
    (words, [pattern, variant]) => words.replace(pattern, variant),
    spellNumber(Number(whole), language),
  );
  if (!fraction) return new RegExp(wholeWords, 'u').test(output);
  const fractionWords = Array.from(fraction, (digit) => spellNumber(Number(digit), language)).join(
    ' ?',
  );
  const halfWords =
    value === 0.5
      ? HALF
      : `(?:${wholeWords}|${whole}).{0,8}${HALF}${value === 1.5 ? '|полу?тор' : ''}`;
  const pattern = `(?:${wholeWords}).{1,14}${fractionWords}${fraction === '5' ? `|${halfWords}` : ''}`;
  return new RegExp(pattern, 'u').test(output);
}

function listDigitNumbers(text: string): number[] {
  const digitGroups =
    text.replace(/(?<=[1-9]\d*)[ ,](?=\d{3}(?!\d))/g, '').match(/\d+(?:[.,]\d+)?万?/g) ?? [];
  return digitGroups.map(
    (digits) => parseFloat(digits.replace(',', '.')) * (digits.endsWith('万') ? 10_000 : 1),
  );
}

function hasWrongNumber(sentence: AnnotatedSentence, output: string): boolean {
  const { source, reference, source_language, target_language } = sentence;
  const expectedValues = sentence.numbers.split(';').filter(Boolean).map(Number);
  const isInvented = (value: number): boolean =>
    value !== 0 &&
    !expectedValues.includes(value) &&
    !containsNumber(source.toLowerCase(), value, source_language) &&
    !containsNumber(reference.toLowerCase(), value, target_language);
  return (
    expectedValues.some((value) => !containsNumber(output, value, target_language)) ||
    listDigitNumbers(output).some(isInvented)
  );
}

/** Compares a translation with the annotations of its sentence. */
export function judgeSentence(sentence: AnnotatedSentence, translation: string): Failure[] {
  const output = translation.toLowerCase();
  const termGroups = sentence.terms.split(';').map((group) => group.split('|'));
  const currencies = Object.keys(CURRENCY_PATTERNS).filter((code) =>
    CURRENCY_PATTERNS[code].test(output),
  );
  const isNegated = NEGATION_PATTERNS[sentence.target_language].test(
    output.replace(YES_NO_QUESTION, ''),
  );
  const failures: Record<Failure, boolean> = {
    term: !termGroups.every((group) => group.some((term) => output.includes(term))),
    number: hasWrongNumber(sentence, output),
    currency:
      (sentence.currency !== '' && !currencies.includes(sentence.currency)) ||
      currencies.some(
        (code) =>
          !CURRENCY_PATTERNS[code].test(`${sentence.source} ${sentence.reference}`.toLowerCase()),
      ),
    negation: sentence.negation !== 'any' && isNegated !== (sentence.negation === 'yes'),
  };
  return (Object.keys(failures) as Failure[]).filter((failure) => failures[failure]);
}
