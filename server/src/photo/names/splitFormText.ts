import { formatFen } from '@tildes/domain/bill/amount';
import { parseCapitalAmount } from '../bill/capitalAmount';
import { hasChinese } from '../layout/textSpan';
import { findExactName, type Phrase } from './translateName';

const PERSON_LABEL =
  '姓名|(?:送检|申请|开单)医[生师]|(?:检验|审核|核对|报告|复核)[者人]|[交收]款[人员]|收费员';
const PERSON_FIELD_PATTERN = new RegExp(`^(${PERSON_LABEL})[:：]?$`);
/** Labels that are often printed with no colon before their value. */
const LEADING_LABEL_PATTERN = new RegExp(
  `(?<=^|\\s)(${PERSON_LABEL}|性别|年龄|科室|[标样]本(?:类型|状态)|临床诊断|(?:金额)?合计 ?[(（]大写[)）])(?![:：])`,
  'g',
);

const VALUE_BEFORE_LABEL_PATTERN = /(?<=[:：] ?)(?:[\d.]+|[男女])(?=\p{sc=Han}{2,}[:：])/gu;

/** Splits a line of a form into labels and values, so that numbers and people's names are copied. */
export function splitFormText(text: string): Phrase[] {
  const fields = text
    .replace(LEADING_LABEL_PATTERN, '$1 ')
    .replace(VALUE_BEFORE_LABEL_PATTERN, '$& ')
    .split(/(?<![，,、])\s+|(?<=\D[:：])|(?<=[\p{sc=Han})）])(?=[¥￥\d][!-~：]*(?:\s|$))/u)
    .map((field) => field.trim())
    .filter(Boolean);
  return fields.flatMap((field, index) => {
    const [, word, colon] = /^(.*?)([:：]?)$/s.exec(field) ?? [];
    const phrase = findExactName(word) ?? convertCapitalAmount(word);
    const isPersonName =
      !colon &&
      PERSON_FIELD_PATTERN.test(fields[index - 1] ?? '') &&
      !PERSON_FIELD_PATTERN.test(field);
    if (!hasChinese(word) || (!phrase && (isPersonName || word.length === 1)))
      return { text: field, kk: field };
    return [phrase ?? { text: word, kk: null }, ...(colon ? [{ text: colon, kk: ':' }] : [])];
  });
}

/** The model cannot read capital numerals, so they become digits, or stay as they are if misread. */
function convertCapitalAmount(text: string): Phrase | undefined {
  const fen = parseCapitalAmount(text);
  if (fen !== null) return { text, kk: `¥${formatFen(fen)}` };
  return /[壹贰叁肆伍陆柒捌玖][拾佰仟万元圆角]/.test(text) ? { text, kk: text } : undefined;
}
