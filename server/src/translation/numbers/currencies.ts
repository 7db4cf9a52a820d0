import { compileWords, type ByLanguage, type Words } from '../wordPattern';
import { addSymbol, defineUnit, type SuffixUnit } from './unit';

interface Currency {
  symbol: string;
  /** What constrained search requires or bans. */
  stems: ByLanguage<string>;
  /** Matches any name of the currency, and its symbol and code. */
  patterns: ByLanguage<RegExp>;
  unit: SuffixUnit;
}

function defineCurrency(
  code: string,
  symbol: string,
  [kk, zh, en, ru]: Words,
  names: Words,
): Currency {
  const words = addSymbol(`[${symbol}]|${code}(?= ?\\d)|(?<=\\d ?)${code}`, names);
  return {
    symbol,
    stems: { kk, zh, en, ru },
    patterns: compileWords(words),
    unit: defineUnit(code, 1, words),
  };
}

/** 块 also counts pieces of meat, cloth or land, and 一块 also means "together". */
const CHINESE_YUAN =
  '(?<![美欧日港韩澳加单公])元(?![旦素宵])|人民币|￥|块钱|(?<![这那在]一|成.)块(?![儿肉糖饼馕布石砖地蛋面肥香毛手表纱]|[奖金]牌)';

// prettier-ignore
export const CURRENCIES = [
  defineCurrency('cny', '¥', ['юань', '元', 'yuan', 'юан'], ['юан~', CHINESE_YUAN, 'yuan|renminbi|rmb', 'юан~']),
  defineCurrency('kzt', '₸', ['теңге', '坚戈', 'tenge', 'тенге'], ['теңге(?!р)~|тг', '坚戈', 'tenge', 'тенге|тг']),
  defineCurrency('usd', '$', ['доллар', '美元', 'dollar', 'доллар'], ['(?:ақш )?доллар~', '[美澳加港]元|美金', '(?:us )?dollars?', 'доллар~']),
  defineCurrency('rub', '₽', ['рубль', '卢布', 'ruble', 'рубл'], ['рубл~', '卢布', 'ro?ubles?', 'рубл~|руб']),
  defineCurrency('eur', '€', ['еуро', '欧元', 'euro', 'евро'], ['е[ув]ро(?!п)~', '欧元', 'euros?', 'евро']),
  defineCurrency('jpy', '円', ['иен', '日元', 'yen', 'иен'], ['[ий]ен(?:а~|[гд]е~)?', '日元', 'yen', '[ий]ен~']),
];
