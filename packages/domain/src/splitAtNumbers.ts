import { getSpokenLanguage, type Language, type SpokenLanguage } from './languages';
import { convertScript } from './script/convertScript';

export interface TextSpan {
  text: string;
  isNumber: boolean;
}

const DIGITS = String.raw`\d+(?:[.,:]\d+)*`;

const NUMBER_WORDS: Record<Exclude<SpokenLanguage, 'zh'>, RegExp> = {
  kk: /^(?!бірге$|бірден$)(бір|екі|үш|төрт|бес|алты|жеті|сегіз|тоғыз|он|жиырма|отыз|қырық|елу|алпыс|жетпіс|сексен|тоқсан|жүз|мың|миллион|жарты|жарым|(бір|ек|үш|төрт|бес|жет)еу|алтау)([дтн][ае]н|[гғкқ][ае]|[ыі]?нш[ыі]|[ыі]н)?$/i,
  en: /^(zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|twenty|forty|(thir|four|fif|six|seven|eigh|nine)(teen|ty)|hundred|thousand|million|half|once|twice)$/i,
  ru: /^(ноль|од(ин|н[аоу]|ной|ного|ному)|дв(а|е|ух|ести)|тр(и|[её]х|иста)|четыр(е|[её]х|еста)|(пят|шест|сем|вос[еь]м|девят|десят)[ьи](десяти?|сот)?|[а-я]+дцат[ьи]|сорока?|девяност[оа]|ст[оа]|тысяч[аиу]?|миллион(а|ов)?|половин(а|у|е|ой)|полтор[аы]|дважды|трижды)$/i,
};

// 一 is skipped in the common words where it is not a quantity.
const CHINESE_NUMBER = new RegExp(
  `(${DIGITS}|(?!一[下些点直起样定般共会切]|千万[别不要]|万一)[零〇一二两三四五六七八九十百千万半]+(?:点[零一二三四五六七八九]+)?)`,
);
const WORD_OR_DIGITS = new RegExp(String.raw`(${DIGITS}|\p{L}+)`, 'u');

function isNumberToken(token: string, language: Language): boolean {
  const spokenLanguage = getSpokenLanguage(language);
  if (spokenLanguage === 'zh' || /^\d/.test(token)) return true;
  const word = spokenLanguage === 'kk' ? convertScript(token, 'kk-Cyrl') : token;
  return NUMBER_WORDS[spokenLanguage].test(word);
}

/** Splits `text` so that each number, in digits or in words, is a span of its own. */
export function splitAtNumbers(text: string, language: Language): TextSpan[] {
  const spans: TextSpan[] = [];
  // Splitting at a capturing group puts the tokens at the odd indices.
  text.split(language === 'zh' ? CHINESE_NUMBER : WORD_OR_DIGITS).forEach((part, index) => {
    if (part === '') return;
    const isNumber = index % 2 === 1 && isNumberToken(part, language);
    const continuesNumber = isNumber && spans.length > 1 && spans.at(-1)?.text === ' ';
    const separator = continuesNumber ? spans.pop()?.text : '';
    const previousSpan = spans.at(-1);
    if (previousSpan?.isNumber === isNumber) previousSpan.text += separator + part;
    else spans.push({ text: part, isNumber });
  });
  return spans;
}
