import { computeSum } from '../../../src/inference/ocr/statistics';
import { measureText, type Sheet } from './sheet';

const WRAPPED_LINE_PITCH = 1.25;
/** Proportional Latin letters are wider than the half em that `measureText` assumes. */
const WIDTH_ALLOWANCE = 1.1;

/** Lengths are in ems. */
interface TableStyle {
  columnGap: number;
  rowPitch: number;
  hasGrid?: boolean;
  headingColor?: string;
  /** A printer's vertical misregistration against the preprinted headings. */
  rowOffset?: number;
}

interface Table extends TableStyle {
  headings: string[];
  rows: string[][];
  columnWidths: number[];
  width: number;
}

export function wrapText(text: string, lineLength: number): string {
  return text.length > lineLength
    ? `${text.slice(0, lineLength)}\n${text.slice(lineLength)}`
    : text;
}

/** Fills each column's template, in which "{field}" stands for a field of the record. */
export function createTable(
  columns: Record<string, string>,
  records: Record<string, string>[],
  style: TableStyle,
): Table {
  const headings = Object.keys(columns);
  const rows = records.map((record) =>
    Object.values(columns).map((template) =>
      template.replace(/\{(\w+)\}/g, (_, field: string) => record[field]).trim(),
    ),
  );
  const columnWidths = headings.map((heading, index) => {
    const lines = [heading, ...rows.flatMap((row) => row[index].split('\n'))];
    return (
      style.columnGap +
      Math.max(
        ...lines.map((line) => measureText(line) * (/[!-~]{3}/.test(line) ? WIDTH_ALLOWANCE : 1)),
      )
    );
  });
  return { ...style, headings, rows, columnWidths, width: computeSum(columnWidths) };
}

/** Draws the headings on the baseline `top`, and returns the y of the table's lower edge. */
export function drawTable(sheet: Sheet, table: Table, left: number, top: number): number {
  const { headings, columnWidths, columnGap, rowPitch } = table;
  const columnLefts = columnWidths.map(
    (_, index) => left + computeSum(columnWidths.slice(0, index)),
  );
  let y = top;
  let bottom = top;
  for (const row of [headings, ...table.rows]) {
    const cellLines = row.map((cell) => cell.split('\n'));
    const color = row === headings ? table.headingColor : undefined;
    cellLines.forEach((lines, index) => {
      const anchor = /金额|单价/.test(headings[index]) ? 'end' : 'start';
      const x = columnLefts[index] + (anchor === 'end' ? columnWidths[index] - columnGap : 0);
      lines.forEach((line, lineIndex) =>
        sheet.addText(line, x, y + lineIndex * WRAPPED_LINE_PITCH, { anchor, color }),
      );
    });
    y += rowPitch + WRAPPED_LINE_PITCH * (Math.max(...cellLines.map((lines) => lines.length)) - 1);
    bottom = y - rowPitch / 2 - 0.38;
    if (table.hasGrid || row === headings) sheet.addRule(bottom, table.headingColor);
    if (row === headings) y += table.rowOffset ?? 0;
  }
  for (const x of table.hasGrid ? columnLefts : []) {
    sheet.addLine(x - 0.4, top - 1.4, x - 0.4, bottom, table.headingColor);
  }
  return bottom;
}
