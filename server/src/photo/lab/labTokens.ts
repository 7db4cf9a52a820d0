import type { TextSpan } from '../layout/textSpan';
import {
  createPattern,
  DATE_PATTERN,
  NAME_SOURCE,
  tokenizeRow,
  type Token,
  type TokenRule,
} from '../table/tokenizeRow';

export type LabTokenKind =
  | 'name'
  | 'code'
  | 'number'
  | 'range'
  /** A result or reference in words or signs: 阴性, 1+, 3级. */
  | 'qualitative'
  | 'unit'
  /** An arrow, H or L. */
  | 'mark'
  /** The group that a reference range applies to: 男, 卵泡期. */
  | 'population'
  /** A column heading or a field of the form. */
  | 'label'
  | 'ignored';

export type LabToken = Token<LabTokenKind>;

const NUMBER = String.raw`\d+(?: ?[.,] ?\d+)*`;
const RANGE_SEPARATOR = String.raw`\s?[\-~至](?: ?[\-~])*\s?`;
const LITER = '[Ll1I]';
const POWER_UNIT = String.raw`(?:[x×*] ?)?10 ?[\^°~*'"Ee\-]? ?(?:9|12|3|6) ?/ ?(?:[uμm]?(?:[LlI]|1(?!\d?\h)))?`;
const UNIT_NUMERATOR = String.raw`[munpμ]{0,2}[mn][o0][l1Ii]|[munpμfk]?g|[munμk][Il1]?U|[IlRA]?[Uu]|mEq|mOsm|个|[Cc]ells?|CELL|copies|Leu|Ery|NCU|mm|m?[Ll]|[Ss]`;
const UNIT_DENOMINATOR = String.raw`[HL]PF?|[hl]pf?|24h|hr?|H|min(?:/1\.73m2?)?|[Cc][Oo0]|mmol|k?g|[mdμu]?${LITER}`;
const POPULATION = String.raw`(?:成年?人?)?[男女]性?|成年?人|儿童|小儿|新生儿|婴幼?儿|老年人?|孕妇|[未非]孕|\h{1,4}期|绝经期?[前后]|非?吸烟者?|空腹|餐后|[上下]午|[立卧]位|[低中高]危|合适水平|边缘升高|理想范围`;
const DESCRIPTION = String.raw`正常|异常|可疑|未见(?:异常)?|未检出|未查见|未找到|[少中大微]量|少许|偶见|无|\h{0,2}[黄红棕褐黑绿白无]色|[淡浅深]?黄|清[晰亮澈]?|透明|[微浑混]浊|微[浑混]|[软稀硬]便?|糊状|成形|(?:AB|[ABO])型`;

const RULES: TokenRule<LabTokenKind>[] = [
  ['ignored', DATE_PATTERN],
  ['population', createPattern`(?:[<>≤≥]|\d+[\-~])?\d+ ?(?:岁|个月|周|天)(?:以[上下])?`],
  ['unit', createPattern`${POWER_UNIT}`],
  // Viral loads are kept whole, as text, so that no mantissa is compared with a limit.
  ['qualitative', createPattern`[<>]?\d(?:\.\d+)? ?(?:[Ee][\-+]?|[x×*]10\^?)\d+`],
  [
    'unit',
    createPattern`(?<![A-GI-KM-Za-z])(?:${UNIT_NUMERATOR}|(?<![\hA-Za-z])) ?/ ?(?:${UNIT_DENOMINATOR})(?![a-z])`,
  ],
  ['qualitative', createPattern`(?:阴性|[弱强]?阳性)(?!\h)(?: ?\([\-+±\d一 ]*\)?|[或/]弱阳性)?`],
  ['qualitative', createPattern`(?<![\h(])(?:${DESCRIPTION})(?!\h)`],
  ['population', createPattern`(?<!\h\(?)(?:${POPULATION})(?![\hA-Z]|\d(?:小时|h))`],
  [
    'ignored',
    createPattern`(?<![\h(])(?:[\hA-Za-z\-]{1,10}法|计算值?|镜检|化学发光|免疫比浊|已?复查)(?![\h)])`,
  ],
  ['mark', createPattern`[↑↓]|(?<!\h)(?:偏?[高低]|升高|降低)(?!\h)`],
  ['unit', createPattern`(?<!\h)秒(?!\h)`],
  ['qualitative', createPattern`(?<![\d.])[\dIVⅠ-Ⅳ]{1,3}(?:[\-~][\dIVⅠ-Ⅳ]{1,3})? ?[级度](?!\h)`],
  ['name', createPattern`${NAME_SOURCE}`],
  [
    'qualitative',
    createPattern`\b(?:[Nn]eg(?:ative)?|NEG|[Pp]os(?:itive)?|POS|[Nn]orm(?:al)?)\b|[<>]?(?<![\d.])1:[1-9]\d*(?![\d.~\-])`,
  ],
  [
    'unit',
    createPattern`(?<![A-Za-z\-])(?:f${LITER}|FL|[Pp]g|[Ss](?:ec)?|mmHg|m[Pp]a[.·]?[Ss]|kPa|COI)(?![A-Za-z\-])`,
  ],
  ['mark', createPattern`(?<![A-Za-z/\-])(?:HH?|LL?)(?![A-Za-z/\-])`],
  [
    'code',
    createPattern`[A-Za-zα-ω](?:[A-Za-zα-ω]|[\-/](?=[A-Za-z])|[\-/]?\d{1,3}(?![\d.]))*(?: ?[%#]|[+\-](?!\S)|\([a-z]\))?`,
  ],
  [
    'qualitative',
    createPattern`(?<![\d.])[1-4] ?\+|\+[1-4](?![\d.])(?<![\-~]..)|\+(?:/?-|\+*)(?![\d+])|±`,
  ],
  [
    'range',
    createPattern`(?:(?<![^\s(:█])-)?(?<![\d.<>≤≥])${NUMBER}%?${RANGE_SEPARATOR}\+?${NUMBER}(?!\d|\.\d| ?[\-~]+ ?\d)`,
  ],
  ['range', createPattern`[<>≤≥]=?\s?${NUMBER}`],
  ['number', createPattern`(?:(?<![^\s:█])[\-+])?${NUMBER}`],
  ['unit', createPattern`%`],
  ['qualitative', createPattern`(?<![^\s(█])-(?![^\s)])`],
];

const LABEL_PATTERN =
  /姓名|性别|年龄|[床本案历诊院码验编序代卡记]号|时间$(?<!(?:酶|原|凝血|出血)时间)|日期|科[室别]|病[区房人]|医[生师院]|诊断|[标样]本|电话|地址|备注|费别|金额|检验|审核|核对|报告|送检|^项目|项目$|名称|结果|测定值|参考|范围|正常值|单位|提示|方法|仪器|缩写|简称|英文|建议|^[第共页号]$/;

export function tokenizeLabRow(row: TextSpan): LabToken[] {
  // A lone digit can be a value, so it stays a number until its row is known.
  const glyphs = row.map((glyph) =>
    glyph.possibleArrow && /\D/.test(glyph.character)
      ? { ...glyph, character: glyph.possibleArrow }
      : glyph,
  );
  return tokenizeRow(glyphs, RULES)
    .filter(({ kind }) => kind !== 'ignored')
    .map(refineKind)
    .map(disputeMergedRowNumber);
}

function refineKind(token: LabToken): LabToken {
  const { kind, text } = token;
  if (kind !== 'name') return token;
  if (text === '个') return { ...token, kind: 'mark' };
  return LABEL_PATTERN.test(text) ? { ...token, kind: 'label' } : token;
}

/** In a numbered table, a range that touches the next panel's name ends in that name's number. */
function disputeMergedRowNumber(token: LabToken, index: number, row: LabToken[]): LabToken {
  const next = row[index + 1];
  const isBeforeName =
    next?.kind === 'name' || (next?.kind === 'code' && row[index + 2]?.kind === 'name');
  const isMerged =
    token.kind === 'range' &&
    row[0].kind === 'number' &&
    isBeforeName &&
    next.left - token.right < token.height;
  return isMerged
    ? { ...token, span: token.span.map((glyph) => ({ ...glyph, isDisputed: true })) }
    : token;
}

export function selectTokens(tokens: LabToken[], ...kinds: LabTokenKind[]): LabToken[] {
  return tokens.filter(({ kind }) => kinds.includes(kind));
}

/** Restores what the recognizer loses in units: 109/L, mmo1/L, f1. */
export function normalizeUnit(text: string): string {
  return text
    .replace(/10[^\d^]?(9|12|3|6)\//, '10^$1/')
    .replace(/m[o0][l1Ii]/, 'mol')
    .replace(/(?<=^f|\/[mdμu]?)[1I]$/, 'l')
    .replace(/[1l]U/, 'IU');
}
