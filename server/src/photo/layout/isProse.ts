import { getText, removeSpacing, type TextSpan } from './textSpan';

const MIN_HAN_COUNT = 8;
const BRACKETED_TEXT = /[(（][^()（）]*[)）]/g;
/** A comma before a form's label separates fields, and a full stop before a digit is noise. */
const CLAUSE_END =
  /\p{sc=Han}{2}(?:[，,；;](?=\p{sc=Han})(?!\p{sc=Han}{2,6}[:：])|[。！？!](?!\d))/u;

/** True for text that is punctuated as a sentence, unlike a name, a heading or a form's fields. */
export function isProse(span: TextSpan): boolean {
  const text = removeSpacing(getText(span)).replace(BRACKETED_TEXT, '');
  return (text.match(/\p{sc=Han}/gu)?.length ?? 0) >= MIN_HAN_COUNT && CLAUSE_END.test(text);
}
