import type { SpokenLanguage } from '@tildes/domain/languages';
import { readTable, readTables } from './files';

/** A row with the same meaning in every language. Kazakh is standard Cyrillic. */
export type ParallelText = Record<SpokenLanguage, string>;

export type GlossaryRow = ParallelText &
  Record<'category' | 'codes' | 'ambiguous' | `${SpokenLanguage}_${'synonyms' | 'stems'}`, string>;

type PhrasebookRow = ParallelText & { id: string; situation: string };

type WordRow = ParallelText & { id: string; level: string };

/** The most common meaning of a word has the lowest level, then the lowest id. */
function compareWords(left: WordRow, right: WordRow): number {
  return Number(left.level) - Number(right.level) || left.id.localeCompare(right.id, 'en');
}

export function readWordRows(): (WordRow & { tableName: string })[] {
  return readTables<WordRow>('words').sort(compareWords);
}

export function readGlossary(): GlossaryRow[] {
  return readTable('glossary.tsv');
}

export function readPhrasebook(): PhrasebookRow[] {
  return readTable('phrasebook.tsv');
}

/** Splits a cell that holds values separated by "|". */
export function splitCell(cell: string): string[] {
  return cell.split('|').filter(Boolean);
}

/** The preferred name of a term in `language`, then its synonyms. */
export function getTermNames(row: GlossaryRow, language: SpokenLanguage): string[] {
  return [row[language], ...splitCell(row[`${language}_synonyms`])];
}
