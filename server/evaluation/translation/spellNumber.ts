import type { SpokenLanguage } from '@tildes/domain/languages';

const splitWords = (words: string): string[] => words.split(' ');

const KAZAKH_DIGITS = splitWords('нөл бір екі үш төрт бес алты жеті сегіз тоғыз');
const KAZAKH_TENS = splitWords('- он жиырма отыз қырық елу алпыс жетпіс сексен тоқсан');
const ENGLISH_SMALL = splitWords(
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
);
const ENGLISH_TENS = splitWords('- - twenty thirty forty fifty sixty seventy eighty ninety');
const RUSSIAN_SMALL = splitWords(
  'ноль один два три четыре пять шесть семь восемь девять десять одиннадцать двенадцать тринадцать четырнадцать пятнадцать шестнадцать семнадцать восемнадцать девятнадцать',
);
const RUSSIAN_TENS = splitWords(
  '- - двадцать тридцать сорок пятьдесят шестьдесят семьдесят восемьдесят девяносто',
);
const RUSSIAN_HUNDREDS = splitWords(
  '- сто двести триста четыреста пятьсот шестьсот семьсот восемьсот девятьсот',
);
const CHINESE_DIGITS = '零一二三四五六七八九';
const CHINESE_POWERS = ['', '十', '百', '千', '万'];

interface AlphabeticNumerals {
  small: string[];
  tens: string[];
  spellHundreds(digit: number): string;
  thousand: string;
}

const NUMERALS: Record<Exclude<SpokenLanguage, 'zh'>, AlphabeticNumerals> = {
  kk: {
    small: KAZAKH_DIGITS,
    tens: KAZAKH_TENS,
    spellHundreds: (digit) => (digit === 1 ? 'жүз' : `${KAZAKH_DIGITS[digit]} жүз`),
    thousand: 'мың',
  },
  en: {
    small: ENGLISH_SMALL,
    tens: ENGLISH_TENS,
    spellHundreds: (digit) => `${ENGLISH_SMALL[digit]} hundred`,
    thousand: 'thousand',
  },
  ru: {
    small: RUSSIAN_SMALL,
    tens: RUSSIAN_TENS,
    spellHundreds: (digit) => RUSSIAN_HUNDREDS[digit],
    thousand: 'тысяч',
  },
};

function spellAlphabetic(value: number, numerals: AlphabeticNumerals): string {
  const appendRest = (words: string, rest: number): string =>
    rest === 0 ? words : `${words} ${spellAlphabetic(rest, numerals)}`;
  if (value < numerals.small.length) return numerals.small[value];
  if (value < 100) return appendRest(numerals.tens[Math.floor(value / 10)], value % 10);
  if (value < 1000) return appendRest(numerals.spellHundreds(Math.floor(value / 100)), value % 100);
  const thousands = spellAlphabetic(Math.floor(value / 1000), numerals);
  return appendRest(`${thousands} ${numerals.thousand}`, value % 1000);
}

function spellChinese(value: number): string {
  if (value < 10) return CHINESE_DIGITS[value];
  const exponent = Math.min(String(value).length, CHINESE_POWERS.length) - 1;
  const rest = value % 10 ** exponent;
  const head = spellChinese(Math.floor(value / 10 ** exponent)) + CHINESE_POWERS[exponent];
  return rest === 0 ? head : head + (rest < 10 ** (exponent - 1) ? '零' : '') + spellChinese(rest);
}

/** Writes an integer below one million in words. Russian words are not inflected. */
export function spellNumber(value: number, language: SpokenLanguage): string {
  return language === 'zh'
    ? spellChinese(value).replace(/^一十/, '十')
    : spellAlphabetic(value, NUMERALS[language]);
}
