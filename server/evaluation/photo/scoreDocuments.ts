import { computePercentage, type Metric } from '../../dev/metrics';
import type { BillRow, LabRow, PhotoMode, PhotoResponse } from '../../src/photo/photoSchema';

export interface ExpectedLabRow extends Pick<LabRow, 'item' | 'value' | 'flag'> {
  /** The Latin code, where a layout prints it beside or instead of the name. */
  code?: string;
}

export interface ExpectedBill {
  billRows: Pick<BillRow, 'name' | 'amount'>[];
  total: number;
}

export interface LabelledDocument extends Partial<ExpectedBill> {
  mode: PhotoMode;
  image: Uint8Array;
  labRows?: ExpectedLabRow[];
  phrases?: string[];
}

interface Outcome {
  document: LabelledDocument;
  response: PhotoResponse;
}

export function scoreDocuments(outcomes: Outcome[]): Metric[] {
  return [...scoreLabReports(outcomes), ...scoreBills(outcomes), ...scorePhrases(outcomes)];
}

function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

function isSameItem({ item, code = '' }: ExpectedLabRow, row: LabRow): boolean {
  return [item, code, item + code].map(normalizeName).includes(normalizeName(row.item));
}

/** A flag is wrong unless a labelled row of that name, or else of that value, has it. */
function hasWrongFlag(row: LabRow, expectedRows: ExpectedLabRow[]): boolean {
  const namedRows = expectedRows.filter((expected) => isSameItem(expected, row));
  const candidates =
    namedRows.length > 0 ? namedRows : expectedRows.filter(({ value }) => value === row.value);
  return row.flag !== null && !candidates.some(({ flag }) => flag === row.flag);
}

function scoreLabReports(outcomes: Outcome[]): Metric[] {
  const results = outcomes.flatMap(({ document: { labRows = [] }, response }) =>
    labRows.map((expected) =>
      response.labRows.some(
        (row) =>
          isSameItem(expected, row) && row.value === expected.value && row.flag === expected.flag,
      ),
    ),
  );
  const wrongRows = outcomes.flatMap(({ document: { labRows = [] }, response }) =>
    response.labRows.filter((row) => hasWrongFlag(row, labRows)),
  );
  const rows = outcomes.flatMap(({ response }) => response.labRows);
  return [
    { name: 'Lab rows', value: results.length },
    {
      name: 'Lab rows right in item, value and flag, %',
      value: computePercentage(results, Boolean),
      min: 92,
    },
    { name: 'Wrong flags', value: wrongRows.length, max: 0 },
    {
      name: 'Lab rows marked uncertain',
      value: rows.filter(({ isUncertain }) => isUncertain).length,
    },
  ];
}

function scoreBills(outcomes: Outcome[]): Metric[] {
  const bills = outcomes.filter(({ document }) => document.mode === 'bill');
  const results = bills.flatMap(({ document: { billRows = [] }, response }) =>
    billRows.map(({ name, amount }) =>
      response.billRows.some(
        (row) => normalizeName(row.name) === normalizeName(name) && row.amount === amount,
      ),
    ),
  );
  const extraRows = bills.flatMap(({ document, response }) =>
    response.billRows.filter(
      (row) => !document.billRows?.some(({ amount }) => amount === row.amount),
    ),
  );
  const totalResults = bills.map(({ document, response }) => response.total === document.total);
  return [
    { name: 'Bills', value: bills.length },
    { name: 'Bill rows', value: results.length },
    {
      name: 'Bill rows right in name and amount, %',
      value: computePercentage(results, Boolean),
      min: 90,
    },
    { name: 'Bill rows with an amount that no item has', value: extraRows.length },
    { name: 'Totals right, %', value: computePercentage(totalResults, Boolean), min: 100 },
  ];
}

function scorePhrases(outcomes: Outcome[]): Metric[] {
  const results = outcomes.flatMap(({ document: { phrases = [] }, response }) =>
    phrases.map((phrase) => response.lines.some(({ src }) => src.includes(phrase))),
  );
  return results.length > 0
    ? [{ name: 'Scene phrases found, %', value: computePercentage(results, Boolean) }]
    : [];
}
