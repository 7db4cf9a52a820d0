import { findSpans, matchIdentifier, type NumberReading, type NumberSpan } from './numberSpan';

// prettier-ignore
const VALUES: Record<string, number> = {
  零: 0, 〇: 0, 一: 1, 幺: 1, 二: 2, 两: 2, 俩: 2, 双: 2, 三: 3, 仨: 3, 四: 4, 五: 5, 六: 6, 七: 7, 八: 8, 九: 9,
  十: 10, 百: 100, 千: 1e3, 万: 1e4, 亿: 1e8, 半: 0.5, 首: 1,
};

export const MEASURE_WORD =
  /^[多来余]?(?:[个位名口只条张件双套本杯碗瓶盒包袋片粒颗丸支滴贴喷针勺次遍趟天晚夜周月年岁点秒号日楼层级期度克斤吨升米元块毛角倍份种类项台辆间家人箱串顿餐根板折成站路床头匹]|小时|分钟|星期|礼拜|毫|公[斤里分]|千[克米]|厘米|微克|单位|疗程|美元|坚戈|卢布|欧元)/;

/** Three or more digits in a row are read one by one, as in 二零二四 or 幺二零. */
const DIGIT_SEQUENCE = '(?<![点十百千万][零〇一二三四五六七八九]*)[零〇一幺二三四五六七八九]{3,}';
/** 百分之 and 千克 are units, and 二甲双胍 is metformin. */
const NON_NUMERAL =
  '百分[之比点]|百日咳|零[件钱食售下]|[三八]角(?!钱)|半夜|千[克米卡瓦]|二甲|双[胍氯]|(?<=[十百千万亿])零|(?<=[\\d一两三四五六七八九十这那] ?)双|(?<![\\d一二两三四五六七八九] ?)千万|(?<=(?<![\\d一二两三四五六七八九] ?)千)万';
const NUMERAL = new RegExp(
  `${DIGIT_SEQUENCE}|(?!${NON_NUMERAL})[${Object.keys(VALUES).join('')}]`,
  'g',
);

/** Numerals also occur in ordinary words (十分, 四肢), so only the context makes one a count. */
function isCount(before: string, numeral: string, after: string): boolean {
  if (/[一首双俩]/.test(numeral) || (before.endsWith('第') && numeral === '二')) return false;
  if (VALUES[numeral] >= 10) {
    if (/[几数上成][十百千万]*$/.test(before) || after.startsWith('几')) return false;
    if (/[一二两三四五六七八九]$/.test(before)) return true;
  }
  return (
    MEASURE_WORD.test(after) ||
    /(?:第|分之)$/.test(before) ||
    (before.endsWith('十') && !after.startsWith('指'))
  );
}

function readNumeral({ 0: numeral, index, input }: RegExpExecArray): NumberReading {
  if (numeral.length > 1) {
    const digits = Array.from(numeral, (digit) => VALUES[digit]).join('');
    const identifier = matchIdentifier(digits);
    return { value: Number(digits), isDefinite: true, isClosed: true, identifier };
  }
  const before = input.slice(0, index);
  const after = input.slice(index + 1);
  const value = VALUES[numeral];
  // The last multiplier is omitted in speech: 两百五 is 250.
  if (value >= 1 && value < 10 && /[百千万]$/.test(before) && !/^[十百千]/.test(after)) {
    return { value: (value * VALUES[before.slice(-1)]) / 10, isDefinite: true };
  }
  return { value, isDefinite: isCount(before, numeral, after) };
}

export function findChineseNumerals(text: string): NumberSpan[] {
  return findSpans(text, NUMERAL, readNumeral);
}
