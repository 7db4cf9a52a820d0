import type { TextSpan } from '../layout/textSpan';
import {
  createPattern,
  DATE_PATTERN,
  ELEMENT_NAMES,
  NAME_SOURCE,
  tokenizeRow,
  type Token,
  type TokenRule,
} from '../table/tokenizeRow';
import { CAPITAL_CHARACTERS } from './capitalAmount';

type BillTokenKind =
  | 'name'
  | 'number'
  | 'capitalAmount'
  | 'totalLabel'
  /** A column heading, a field of the form, or a line about insurance or payment. */
  | 'label'
  | 'ignored';

export type BillToken = Token<BillTokenKind>;

const COUNT_UNIT =
  '(?:每?[项次盒支瓶袋片粒个天日包套根只张例组份副剂贴付条块板丸管针人克]|小时|部位|人次|床日|人份)';
const MEASURE = String.raw`\d+(?:\.\d+)? ?(?:[mμuk]?g|m[lL1]|ML|MG|I?U|万(?:单位|I?U)|[cm]m)`;
const PACK_SIZE = String.raw`[*×xX] ?\d+(?:[sST]|${COUNT_UNIT})?`;
const GROUPED_DIGITS = String.raw`\d{1,3}(?:(?:,|\.(?! ?00)) ?\d{3})+ ?\. ?\d\d(?![\d.])|\d{1,3}(?:, ?\d{3})+(?:\.\d)?`;
/** Two decimals end the number where another number or a date is boxed with it. */
const DECIMALS = String.raw` ?\. ?(?:\d\d(?=\d+[./]\d)|\d{1,4})`;
const PARTIAL_DATE = String.raw`(?<![\d.])(?:(?:19|20)\d\d(?= ?年)|\d\d?(?= ?月 ?[\d份起底])|(?<=年 ?)\d\d?(?= ?月)|(?<=月 ?)\d\d?(?= ?[日号]))`;
/** The year and serial number of a document, or a house number: 〔2016〕12号, 第3号, 人民路15号. */
const REFERENCE_NUMBER = String.raw`(?:[〔\[【(](?:19|20)\d\d[〕\]】)] ?第?|(?<=[第路街道巷])) ?\d+ ?号`;

const RULES: TokenRule<BillTokenKind>[] = [
  ['ignored', DATE_PATTERN],
  ['ignored', createPattern`${PARTIAL_DATE}|${REFERENCE_NUMBER}`],
  [
    'capitalAmount',
    createPattern`(?:[${CAPITAL_CHARACTERS}]\s?)+[元圆园角分整正](?<=[零壹贰叁肆伍陆柒捌玖拾佰仟].{1,6})`,
  ],
  [
    'ignored',
    createPattern`(?<![\d.])[A-Za-z]*\d[\dA-Za-z\-]{6,}(?![\d.])|\(?(?<!\h)[甲乙丙自基]类?\)|\h*(?:专用章|监制章?|收讫)`,
  ],
  [
    'ignored',
    createPattern`(?:${MEASURE}|\d+${COUNT_UNIT}(?=[*×xX/]))(?:[:/]${MEASURE}| ?${PACK_SIZE}|/${COUNT_UNIT})*`,
  ],
  [
    'ignored',
    createPattern`(?<!\h|(?<!\h)\h\s)(?:${COUNT_UNIT}(?:\s${COUNT_UNIT})?|元|[甲乙丙]类?|[无有全]自[付费]|自费|医保[内外]?)(?!\h|\s\h(?!\h))`,
  ],
  [
    'name',
    createPattern`(?:(?<![\d.])(?:0\. ?\d{1,2}|\d{1,2})% ?(?=[氯葡碳甘乙利]))?${NAME_SOURCE}`,
  ],
  ['ignored', createPattern`(?<![\d.])\d+(?:\.\d+)? ?%`],
  ['number', createPattern`(?:¥ ?)?(?:(?<![\dA-Za-z\-])-)?(?:${GROUPED_DIGITS}|\d+${DECIMALS})`],
  ['ignored', createPattern`\d+(?:[/:\-]\d+)+|[A-Za-z]+\d+`],
  ['number', createPattern`(?:¥ ?)?(?:(?<!\S)-)?\d+`],
  ['name', createPattern`\b(?:CT|MRI?|DR|ECG|CRP|TCT)\b`],
];

const TOTAL_PATTERN =
  /^(?:.|本次|金额|费用|医[疗药]费?|门诊|住院|收费|发票|票据)?(?:费用|金额)?(?:[合总共]计|总金?额|总费用|应[收付缴])|[大小]写/;
const PAYMENT_PATTERN =
  /统筹|医保|基金|[账帐]户|个[人账帐]|自[付负费理](?!药|材料)|现金|支付|[预补][缴交收]|退[费款还]|[应实]退|实[收付缴]|找[零补]|余额|[起封][付顶]|报销|救助|补[助充偿贴]|减免|优惠|误差|舍入|微信|银[行联]|刷卡|大[病额]|公务员|保险|累计|范围|小计|押金|欠费|记[账帐]|结[算余]|负担|超限/;
const FORM_PATTERN =
  /姓名|性别|年龄|[^挂家通\d]号$|[号代编验]码|日期|(?<![酶原血])时间|天数|科[室别]|病[区房]$|医[生师院]$|[收交]款|收费员|复核|操作员|电话|热线|传真|邮编|地址|类[型别]|票据|发票|收据|清单|窗口|印制|^项目|名称|规格|数量|单[价位]|金额|备注|等级$|信息|合计|总额|比例/;

export function tokenizeBillRow(row: TextSpan): BillToken[] {
  return tokenizeRow(row, RULES)
    .map((token) => (token.kind === 'name' ? { ...token, kind: classifyWord(token.text) } : token))
    .filter(({ kind }) => kind !== 'ignored');
}

function classifyWord(word: string): BillTokenKind {
  // A remark in brackets, as in 阿莫西林(自费), does not make an item a payment line.
  const text = word.replace(/(?<=..)\((?![大小]写).*/, '');
  if (PAYMENT_PATTERN.test(text)) return 'label';
  if (TOTAL_PATTERN.test(text)) return 'totalLabel';
  return FORM_PATTERN.test(text) ? 'label' : 'name';
}

/** True for an isolated character of a stamp or of the vertical text in the margin. */
export function isNoiseCharacter({ kind, text }: BillToken): boolean {
  return kind === 'name' && text.length === 1 && !ELEMENT_NAMES.includes(text);
}

/** True for the charge categories of the national receipt forms, which can be subtotals. */
export function isCategory(name: string): boolean {
  return /^(?:西药|中?成药|中?草药|中药(?:饮片)?|药品?|检[查验]|化验|治疗|手术|麻醉|护理|床位|诊[察查疗]|一般诊疗|挂号|(?:卫生|医用)?材料|[卫耗]材|放射|输[血氧]|注射|处置|药事服务|其[他它](?:门诊|住院)?收?)(?:费用?|类)?$/.test(
    name,
  );
}
