import { SPOKEN_LANGUAGES, type SpokenLanguage } from '@tildes/domain/languages';
import { writeJsonArray } from '../files';
import { getTermNames, readGlossary, splitCell, type GlossaryRow } from '../sourceTables';
import { stemTerm } from '../stemTerm';

type FormsByLanguage = Record<SpokenLanguage, string[]>;

interface GlossaryEntry {
  category: string;
  codes: string[];
  names: FormsByLanguage;
  /** Stems that signal the term in a source sentence. */
  sourceStems: FormsByLanguage;
  /** Stems of which a translation must contain one, the preferred stem first. */
  targetStems: FormsByLanguage;
}

/** Shorter word prefixes start unrelated words: қан (blood), қандай (which). */
const MIN_SOURCE_STEM_LENGTH = 4;

function collectStems(
  row: GlossaryRow,
  language: SpokenLanguage,
  excludedForms: string[],
): string[] {
  const isIncluded = (form: string): boolean => !excludedForms.includes(form);
  const derivedStems = getTermNames(row, language)
    .filter(isIncluded)
    .flatMap((name) => stemTerm(name, language));
  const listedStems = splitCell(row[`${language}_stems`]).filter(isIncluded);
  return [...new Set([...derivedStems, ...listedStems])];
}

function collectSourceStems(row: GlossaryRow, language: SpokenLanguage): string[] {
  if (row.ambiguous === '*') return [];
  return collectStems(row, language, splitCell(row.ambiguous)).filter(
    (stem) => language === 'zh' || stem.length >= MIN_SOURCE_STEM_LENGTH,
  );
}

function mapLanguages(getForms: (language: SpokenLanguage) => string[]): FormsByLanguage {
  return Object.fromEntries(
    SPOKEN_LANGUAGES.map((language) => [language, getForms(language)]),
  ) as FormsByLanguage;
}

export function createGlossaryEntry(row: GlossaryRow): GlossaryEntry {
  return {
    category: row.category,
    codes: splitCell(row.codes),
    names: mapLanguages((language) => getTermNames(row, language)),
    sourceStems: mapLanguages((language) => collectSourceStems(row, language)),
    targetStems: mapLanguages((language) => collectStems(row, language, [])),
  };
}

export function buildGlossary(): void {
  writeJsonArray(
    'server/src/translation/generated/glossary.json',
    readGlossary().map(createGlossaryEntry),
  );
}
