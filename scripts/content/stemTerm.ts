import type { SpokenLanguage } from '@tildes/domain/languages';

const KAZAKH_POSSESSIVE = /(?<=\S{3})(?:(?<=[аәеяуоиыі])с[ыі]|[ыі])$/;
const KAZAKH_PLURAL = /(?<=\S{4})(?:л|(?<![аоеиы])[дт])[ае]р$/;

/** Only the last word of a Kazakh term inflects. In a compound it has a possessive ending. */
function stemKazakh(term: string): string[] {
  const noun = term.includes(' ') ? term.replace(KAZAKH_POSSESSIVE, '') : term;
  const stem = noun.replace(KAZAKH_PLURAL, '');
  // A final stop is voiced before a vowel (бүйрек, бүйрегім), so both spellings are stems.
  const voicedStem = stem.replace(/к$/, 'г').replace(/қ$/, 'ғ').replace(/п$/, 'б');
  return [stem, voicedStem];
}

const RUSSIAN_ENDING = /(?<=[а-я]{3})(?:ый|ий|ой|ая|яя|ое|ее|ые|ие|ия|ого|его|[аяоеыиьй])(?= |$)/g;

/** Every word of a Russian term can inflect. */
function stemRussian(term: string): string[] {
  // The genitive plural inserts a vowel before к: таблетка, таблеток; почка, почек.
  const genitivePlural = term
    .replace(/(?<=[жчш])к[аи]$/, 'ек')
    .replace(/(?<=[бвдзлмнпрст])к[аи]$/, 'ок');
  return [term, genitivePlural].map((form) => form.replace(RUSSIAN_ENDING, ''));
}

function stemEnglish(term: string): string[] {
  const singular = term.replace(/(?<=\w{2}[^aeisuy]|[lnp]e|[iy][dmt]e)s$/, '');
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
