import { getText, removeSpacing, type PositionedGlyph, type TextSpan } from '../layout/textSpan';

const MIN_BILL_TERM_COUNT = 2;
const BILL_TERMS = /金额|单价|数量|[合总]计|[大小]写|票据|发票|收据|费用清单|统筹|支付/g;
const REFERENCE_HEADING = /参考(?:值|范围|区间)|正常(?:值|范围)/;
const CONCENTRATION_UNIT = /(?:mo[l1]|U|g|10\^?(?:9|12))\/L/;

export interface DocumentTerms {
  /** One term is not enough, because a lab report can print its price. */
  hasBillTerms: boolean;
  hasReferenceHeading: boolean;
  hasConcentrationUnit: boolean;
}

/** Skips `proseGlyphs`, because a notice can mention a receipt or a normal range. */
export function findDocumentTerms(
  rows: TextSpan[],
  proseGlyphs: Set<PositionedGlyph>,
): DocumentTerms {
  const text = rows
    .map((row) => removeSpacing(getText(row.filter((glyph) => !proseGlyphs.has(glyph)))))
    .join('\n');
  return {
    hasBillTerms: new Set(text.match(BILL_TERMS)).size >= MIN_BILL_TERM_COUNT,
    hasReferenceHeading: REFERENCE_HEADING.test(text),
    hasConcentrationUnit: CONCENTRATION_UNIT.test(text),
  };
}
