import { computeLabFlag } from '@tildes/domain/lab/labFlag';
import { findProseGlyphs } from '../layout/findProseGlyphs';
import { computeGap, getText, hasChinese, type TextSpan } from '../layout/textSpan';
import { findTermByCodeAndName } from '../names/findMisreadTerm';
import { findTerm } from '../names/glossaryIndex';
import { translateName, type Phrase } from '../names/translateName';
import type { LabRow } from '../photoSchema';
import { findDocumentTerms } from '../table/documentTerms';
import { joinWrappedNames } from '../table/joinWrappedNames';
import { orderByPanel } from '../table/orderByPanel';
import { assignValues } from './assignValues';
import { findUncertainRecords } from './checkReading';
import { hasShiftedColumn } from './hasShiftedColumn';
import { isKnownName, isLabReport } from './isLabReport';
import { selectData, splitEntries } from './labEntries';
import { normalizeUnit, selectTokens, tokenizeLabRow, type LabToken } from './labTokens';
import { findPatient, selectRange, type RangedRecord } from './selectRange';

/** Line heights. */
const MAX_ROW_PITCH = 2.6;

export interface ParsedLabRow extends Omit<LabRow, 'item' | 'kk' | 'isMachineTranslated' | 'box'> {
  name: Phrase;
  span: TextSpan;
}

export function parseLabReport(rows: TextSpan[]): ParsedLabRow[] {
  const tokenRows = rows.map(tokenizeLabRow);
  const proseGlyphs = findProseGlyphs(rows);
  joinWrappedNames(tokenRows, proseGlyphs);
  const patient = findPatient(rows.map(getText).join('\n'));
  const labels = selectTokens(tokenRows.flat(), 'label');
  const entries = splitEntries(tokenRows).filter(
    ({ tokens }) => !selectData(tokens).every(({ span }) => proseGlyphs.has(span[0])),
  );
  const candidates = assignValues(entries, labels).map((record) => {
    const range = selectRange(record, patient);
    return {
      ...record,
      range,
      reading: { value: record.value?.text.replaceAll(',', '.') ?? '', range: range.text },
    };
  });
  const records = orderByPanel(selectTests(candidates), ({ value }) => value);
  if (!isLabReport(findDocumentTerms(rows, proseGlyphs), labels, records)) return [];
  const uncertainRecords = hasShiftedColumn(records, tokenRows.flat())
    ? records
    : findUncertainRecords(records);
  return records.map((record) => createRow(record, uncertainRecords.includes(record)));
}

/** Keeps the records that are tests on their own evidence, and their neighbours in the table. */
function selectTests(records: RangedRecord[]): RangedRecord[] {
  const tests = new Set(records.filter(hasTestEvidence));
  // A Set iterator also visits the elements that are added during iteration.
  for (const { name } of tests) {
    for (const record of records) {
      const isNeighbor =
        Math.abs(record.name.y - name.y) < MAX_ROW_PITCH && computeGap(record.name, name) < 0;
      if (isNeighbor && (record.range.text || (record.value && record.isInValueColumn)))
        tests.add(record);
    }
  }
  return records.filter((record) => tests.has(record));
}

function hasTestEvidence({ name, value, range, tokens, isInValueColumn }: RangedRecord): boolean {
  const evidence = [
    isKnownName(name),
    isInValueColumn,
    range.text !== '',
    selectTokens(tokens, 'unit').length > 0,
  ];
  // Table rules and the edge of the paper are read as 1.
  if (value?.text === '1' && range.text === '') return false;
  return value !== undefined && evidence.filter(Boolean).length >= 2;
}

function createRow(
  { name, tokens, continuation, reading }: RangedRecord,
  isUncertain: boolean,
): ParsedLabRow {
  return {
    ...reading,
    name: translateTestName(name, tokens),
    unit: normalizeUnit(selectTokens([...tokens, ...continuation], 'unit')[0]?.text ?? ''),
    flag: computeLabFlag({ ...reading, isUncertain }),
    valueKk: translateWords(reading.value),
    rangeKk: translateWords(reading.range),
    isUncertain,
    span: [name, ...tokens, ...continuation].flatMap(({ span }) => span),
  };
}

function translateTestName(name: LabToken, tokens: LabToken[]): Phrase {
  const phrase = translateName(name.span);
  const code = /\(([\w#%/-]+)\)?$/.exec(name.text)?.[1] ?? selectTokens(tokens, 'code')[0]?.text;
  if (phrase.kk !== null || !code) return phrase;
  return { ...phrase, kk: findTermByCodeAndName(code, phrase.text)?.kk ?? null };
}

/** Uses the glossary alone, because a value or range must never pass through the model. */
function translateWords(text: string): string | null {
  if (!hasChinese(text)) return null;
  return text
    .replace(/\p{sc=Han}+/gu, (word) => ` ${findTerm(word)?.kk ?? word} `)
    .replace(/ +/g, ' ')
    .trim();
}
