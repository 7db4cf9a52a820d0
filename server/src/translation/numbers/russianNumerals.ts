import { createNumeralFinder, type NumeralRow } from './numeralTable';

const ADJECTIVE = '(?:[ыо]й|ая|[оы]е|ого|ому|[ыо]м|ую|ых|ыми)';
const TEEN_STEMS = ['один', 'две', 'три', 'четыр', 'пят', 'шест', 'сем', 'восем', 'девят'];

function declineRegularly(value: number, stem: string): NumeralRow {
  return [value, `${stem}(?:ь|и|ью|еро|ерых)`, stem + ADJECTIVE];
}

/** Declines 5, 50 and 500 from пят, and likewise for 6 to 9. */
function declineMultiples(digit: number, stem: string): NumeralRow[] {
  return [
    declineRegularly(digit, stem),
    [10 * digit, `${stem}(?:ьдесят|идесяти|ьюдесятью)`, `${stem}идесят${ADJECTIVE}`],
    [100 * digit, `${stem}(?:ьсот|исот|иста[мх])`, `${stem}исот${ADJECTIVE}`],
  ];
}

const ROWS: NumeralRow[] = [
  [0, 'н[оу]л[ьяюе]'],
  [0.5, 'пол|полу|половин(?:к?[аеуы]|ки|к?ой)', 'пополам|наполовину'],
  [1, 'один|одн(?:[аоу]|ого|ому?|ой|им)', `перв${ADJECTIVE}|однажды`],
  [1.5, 'полтор[аы]|полутора', `полуторн${ADJECTIVE}`],
  [
    2,
    'дв(?:[ае]|ух|умя?|ое|оих|оим)',
    `(?:втор|двойн)${ADJECTIVE}|дважды|вдвоем?|об[ае]|об[ое]и[хм]|пар[аеуы]|дву`,
  ],
  [3, 'тр(?:и|ех|емя?|ое|оих|оим)', 'трет(?:ий?|ь[яеюи]?|ье(?:го|му?|й))|трижды|втроем?'],
  [4, 'четыр(?:е|ех|ем|ьмя)|четвер(?:о|ых)', `четверт(?:${ADJECTIVE}|[ьи])|вчетвером`],
  ...['пят', 'шест', 'сем', 'вос[еь]м', 'девят'].flatMap((stem, index) =>
    declineMultiples(5 + index, stem),
  ),
  [7, 'семь', `седьм${ADJECTIVE}`],
  declineRegularly(10, 'десят'),
  ...TEEN_STEMS.map((stem, index) => declineRegularly(11 + index, `${stem}надцат`)),
  declineRegularly(20, 'двадцат'),
  declineRegularly(30, 'тридцат'),
  [40, 'сорока?', `сороков${ADJECTIVE}`],
  [90, 'девяност[оа]', `девяност${ADJECTIVE}`],
  [100, 'ст[оа]', 'сот(?:ый|ого|ом)'],
  [200, 'двести|двухсот|двумстам|двумястами'],
  [300, 'триста|трехсот|тремстам|тремястами'],
  [400, 'четыреста|четырехсот|четыремстам'],
  [1e3, 'тысяч(?:[аиуе]|ей|ам)?|тыс'],
  [1e6, 'миллион(?:[ау]|ов|ам)?|млн'],
  [1e9, 'миллиард(?:[ау]|ов|ам)?|млрд'],
];

/** The first alternative is the numeral of a compound such as полчаса or трехдневный. */
const WORD =
  /(?<![а-я])(?!десятых|сотых)(?:[а-я]+?(?=-?(?:час|год|кило|литр|таблет|стакан|ложк|дня|суток|цены|пиал|порци|цзин|балльн|месяц|месяч|дневн|летн|недельн|местн|кратн|значн|комнатн|этажн|спальн|процентн|минутн|разов|сторонн))|[а-я]+)/g;
const AMBIGUOUS_FORM =
  /^(?:од|перв|втор|двойн|вдвое|об|пар|пополам|наполовину|четверт[ьи]|(?:полу?|дву|семью|тысячи?|миллионов)$)/;

export const findRussianNumerals = createNumeralFinder(ROWS, WORD, AMBIGUOUS_FORM);
