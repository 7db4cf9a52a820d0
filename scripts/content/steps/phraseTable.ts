import { SPOKEN_LANGUAGES } from '@tildes/domain/languages';
import { createOverlapDetector, readEvaluationTexts } from '../evaluationOverlap';
import { readTables, writeJsonArray } from '../files';
import {
  getTermNames,
  readGlossary,
  readPhrasebook,
  readWordRows,
  type GlossaryRow,
  type ParallelText,
} from '../sourceTables';

/** One row for each synonym, with the preferred names in the other languages. */
function expandSynonyms(row: GlossaryRow): ParallelText[] {
  return SPOKEN_LANGUAGES.flatMap((language) =>
    getTermNames(row, language).map((name) => ({ ...row, [language]: name })),
  );
}

/** Writes [kk, zh, en, ru] rows in priority order: the first row that matches a source wins. */
export function buildPhraseTable(): void {
  const glossary = readGlossary();
  const rows: ParallelText[] = [
    ...readPhrasebook(),
    ...readWordRows(),
    ...glossary,
    ...readTables<ParallelText>('corpus'),
    ...glossary.flatMap(expandSynonyms),
  ];
  const uniqueLines = new Set(
    rows.map((row) => SPOKEN_LANGUAGES.map((language) => row[language]).join('\t')),
  );
  const overlapsEvaluation = createOverlapDetector(readEvaluationTexts());
  const table = [...uniqueLines].map((line) => line.split('\t'));
  writeJsonArray(
    'server/src/translation/generated/phraseTable.json',
    table.filter((texts) => !texts.some(overlapsEvaluation)),
  );
}
