const DIGITS = '零壹贰叁肆伍陆柒捌玖';
const MULTIPLIERS: Record<string, number> = { 拾: 10, 佰: 100, 仟: 1000 };

/** Each string is a capital numeral, followed by its variants and misreadings. */
const VARIANTS = [
  '壹壶臺',
  '贰貳式武贡',
  '叁参叄',
  '肆肄',
  '伍任',
  '陆陸',
  '柒染柴',
  '捌别拐',
  '玖玫政',
  '拾抬恰',
  '佰伯百',
  '仟千什',
  '万萬',
  '元圆园',
  '整正',
];

export const CAPITAL_CHARACTERS = `零角分${VARIANTS.join('')}`;

const DIGIT = `[${DIGITS}]`;
const GROUP = `(?:${DIGIT}仟)?零?(?:${DIGIT}佰)?零?(?:${DIGIT}?拾)?零?${DIGIT}?`;
const AMOUNT_PATTERN = new RegExp(
  `^(?:(?:(${GROUP})万)?零?(${GROUP})元)?零?(?:(${DIGIT})角)?零?(?:(${DIGIT})分)?整?$`,
);

/** Parses capital numerals (壹佰零伍元贰角) into fen. An incomplete or malformed amount gives null. */
export function parseCapitalAmount(text: string): number | null {
  const numerals = Array.from(
    text,
    (character) => VARIANTS.find((group) => group.includes(character))?.[0] ?? character,
  )
    .join('')
    // A form prints every unit, and those above the amount are left blank or crossed out.
    .replace(new RegExp(`^[拾佰仟万]*[佰仟万]拾?(?=${DIGIT})`), '');
  const match = AMOUNT_PATTERN.exec(numerals);
  if (!match || !new RegExp(`^[${DIGITS}拾].*[元角分]`).test(numerals)) return null;
  const [tenThousands, yuan, jiao, fen] = match.slice(1).map((group = '') => parseGroup(group));
  return (tenThousands * 10_000 + yuan) * 100 + jiao * 10 + fen;
}

function parseGroup(group: string): number {
  let total = 0;
  let digit: number | undefined;
  for (const character of group) {
    if (character in MULTIPLIERS) {
      total += (digit ?? 1) * MULTIPLIERS[character];
      digit = undefined;
    } else {
      digit = DIGITS.indexOf(character);
    }
  }
  return total + (digit ?? 0);
}
