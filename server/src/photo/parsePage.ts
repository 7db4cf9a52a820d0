import { convertYuanToFen, formatFen } from '@tildes/domain/bill/amount';
import type { OcrPage } from '../inference/ocr/ocrPage';
import { computeMean } from '../inference/ocr/statistics';
import { parseBill, type ParsedBillRow } from './bill/parseBill';
import { parseLabReport, type ParsedLabRow } from './lab/parseLabReport';
import { groupRows } from './layout/groupRows';
import { joinWrappedLines } from './layout/joinWrappedLines';
import { isProse } from './layout/isProse';
import { straightenPage } from './layout/straightenPage';
import {
  compareReadingOrder,
  getText,
  hasChinese,
  isDisputed,
  removeSpacing,
  type TextSpan,
} from './layout/textSpan';
import { splitFormText } from './names/splitFormText';
import type { Phrase } from './names/translateName';
import type { PhotoMode, PhotoResponse } from './photoSchema';

const MIN_VERIFIED_CONFIDENCE = 0.8;
/** Textures and logos are often read as one Chinese character of lower confidence. */
const MIN_SINGLE_CHARACTER_CONFIDENCE = 0.9;
const DATE_LINE = /^\d{4}年\d\d?月(?:\d\d?日)?$/;

interface ParsedLine {
  src: string;
  phrases: Phrase[];
  isUncertain: boolean;
  span: TextSpan;
}

export interface ParsedPage extends Pick<PhotoResponse, 'printedTotal' | 'isTotalUncertain'> {
  lines: ParsedLine[];
  labRows: ParsedLabRow[];
  billRows: ParsedBillRow[];
}

const EMPTY_PAGE: ParsedPage = {
  lines: [],
  labRows: [],
  billRows: [],
  printedTotal: null,
  isTotalUncertain: false,
};

export function parsePage(page: OcrPage, mode: PhotoMode): ParsedPage {
  const spans = straightenPage(page);
  if (mode === 'general') {
    return {
      ...EMPTY_PAGE,
      lines: joinWrappedLines(spans).filter(isChineseText).map(createParagraphLine),
    };
  }
  const rows = groupRows(spans);
  const table = {
    ...EMPTY_PAGE,
    ...(mode === 'lab' ? { labRows: parseLabReport(rows) } : parseBill(rows)),
  };
  const tableLines = [...table.labRows.map(createLabLine), ...table.billRows.map(createBillLine)];
  const paragraphLines = joinWrappedLines(removeLineGlyphs(spans, tableLines))
    .filter(isRunningText)
    .map(createParagraphLine);
  const formLines = removeLineGlyphs(rows, [...tableLines, ...paragraphLines])
    .filter((span) => /\p{sc=Han}\s?\p{sc=Han}/u.test(getText(span)))
    .map(createFormLine);
  const textLines = [...formLines, ...paragraphLines].sort((first, second) =>
    compareReadingOrder(first.span[0], second.span[0]),
  );
  const tableIndex = textLines.filter(({ span }) => span[0].y < tableLines[0]?.span[0].y).length;
  return { ...table, lines: textLines.toSpliced(tableIndex, 0, ...tableLines) };
}

function getConfidence(span: TextSpan): number {
  return computeMean(span.map(({ confidence }) => confidence));
}

function isUncertainReading(span: TextSpan): boolean {
  return isDisputed(span) || getConfidence(span) < MIN_VERIFIED_CONFIDENCE;
}

function isChineseText(span: TextSpan): boolean {
  const glyphs = span.filter(({ character }) => hasChinese(character));
  return glyphs.length > 1 || getConfidence(glyphs) >= MIN_SINGLE_CHARACTER_CONFIDENCE;
}

/** True for text that is translated whole, because splitting it into fields would break it. */
function isRunningText(span: TextSpan): boolean {
  return isProse(span) || DATE_LINE.test(removeSpacing(getText(span)));
}

function removeLineGlyphs(spans: TextSpan[], lines: ParsedLine[]): TextSpan[] {
  // Parsers may copy a glyph, but a copy shares its corners.
  const lineCorners = new Set(lines.flatMap(({ span }) => span).map(({ corners }) => corners));
  return spans
    .map((span) => span.filter(({ corners }) => !lineCorners.has(corners)))
    .filter((span) => span.length > 0);
}

function createParagraphLine(span: TextSpan): ParsedLine {
  const src = removeSpacing(getText(span));
  return {
    src,
    phrases: [{ text: src, kk: null }],
    isUncertain: isUncertainReading(span),
    span,
  };
}

function createFormLine(span: TextSpan): ParsedLine {
  const src = getText(span)
    .replace(/(?<!\p{sc=Han})\p{sc=Han}(?:\s\p{sc=Han}(?!\p{sc=Han}))+|\s[:：]/gu, removeSpacing)
    .replace(/\s+/g, ' ')
    .trim();
  return { src, phrases: splitFormText(src), isUncertain: isUncertainReading(span), span };
}

function createLabLine(row: ParsedLabRow): ParsedLine {
  const { value, unit, range, valueKk, rangeKk } = row;
  return createTableLine(row, [value, unit, range], [valueKk ?? value, unit, rangeKk ?? range]);
}

function createBillLine(row: ParsedBillRow): ParsedLine {
  const cells = [row.qty === null ? '' : `×${row.qty}`, formatFen(convertYuanToFen(row.amount))];
  return createTableLine(row, cells, cells);
}

function createTableLine(
  { name, isUncertain, span }: ParsedLabRow | ParsedBillRow,
  sourceCells: string[],
  kazakhCells: string[],
): ParsedLine {
  const [text, kk] = [sourceCells, kazakhCells].map((cells) => cells.filter(Boolean).join(' '));
  return { src: `${name.text} ${text}`, phrases: [name, { text, kk }], isUncertain, span };
}
