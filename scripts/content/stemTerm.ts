import type { SpokenLanguage } from '@tildes/domain/languages';

/** Only the last word of a Kazakh term inflects. */
function stemKazakh(term: string): string[] {
  const stem = term.includes(' ')
    ? term
        .replace(/(?<=\S{3})(?:(?<=[аәеяуоиыі])с[ыі]|[ыі])$/, '')
        .replace(/(?<=\S{3})[лдт][ае]р$/, '')
    : term.replace(/(?<=\S{5})[лдт][ае]р$/, '');
  // A final stop is voiced before a vowel (бүйрек, бүйрегім), so both spellings are stems.
  const voicedStem = stem.replace(/к$/, 'г').replace(/қ$/, 'ғ').replace(/п$/, 'б');
  return [stem, voicedStem];
}

/** Every word of a Russian term can inflect. */
function stemRussian(term: string): string[] {
  return [
    term.replace(/(?<=[а-я]{3})(?:ый|ий|ой|ая|яя|ое|ее|ые|ие|ия|ого|его|[аяоеыиьй])(?= |$)/g, ''),
  ];
}

function stemEnglish(term: string): string[] {
  const singular = term.replace(/(?<=\w{2}[^siuaye])s$/, '');
  return [singular, singular.replace(/(?<=[^aeo])y$/, 'ies')];
}

const STEMMERS: Record<SpokenLanguage, (term: string) => string[]> = {
  kk: stemKazakh,
  zh: (term) => [term],
  en: stemEnglish,
  ru: stemRussian,
};

/** The lower-case word prefixes that the inflected forms of `term` share. */
export function stemTerm(term: string, language: SpokenLanguage): string[] {
  return [...new Set(STEMMERS[language](term.toLowerCase().replaceAll('ё', 'е')))];
}
