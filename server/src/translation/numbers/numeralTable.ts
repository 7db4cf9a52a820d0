import { findSpans, type NumberSpan } from './numberSpan';

/** The patterns match whole case-folded words. */
export type NumeralRow = [value: number, cardinal: string, ordinal?: string];

/** Returns a function that finds the words of `rows`. Those matching `ambiguous` are indefinite. */
export function createNumeralFinder(
  rows: NumeralRow[],
  wordPattern: RegExp,
  ambiguous: RegExp,
): (text: string) => NumberSpan[] {
  const forms = rows.flatMap(([value, ...sources]) =>
    sources.map((source, index) => ({
      value,
      isClosed: index > 0,
      pattern: new RegExp(`^(?:${source})$`),
    })),
  );
  return (text) =>
    findSpans(text, wordPattern, ([word]) => {
      const form = forms.find(({ pattern }) => pattern.test(word));
      return (
        form && { value: form.value, isClosed: form.isClosed, isDefinite: !ambiguous.test(word) }
      );
    });
}
