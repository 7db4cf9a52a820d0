import type { SpokenLanguage } from '@tildes/domain/languages';
import type { SearchConstraints } from '../../inference/translation/translator';
import { matchesPattern, type Sentence } from '../checks/sentence';
import { findTerms, type GlossaryTerm } from '../checks/termCheck';
import { CURRENCIES } from '../numbers/currencies';
import { findQuantities, type Quantity } from '../numbers/findQuantities';
import { foldCase } from '../wordPattern';
import { formatNumber } from './prepareModelInput';

function separateWord(word: string, language: SpokenLanguage): string {
  return language === 'zh' ? word : ` ${word}`;
}

function listTermStems({ names, targetStems }: GlossaryTerm, target: SpokenLanguage): string[] {
  const [stem] = targetStems[target];
  // Stems are in lower case, and the model has other tokens for a name with its capital.
  const namePrefix = names[target][0].slice(0, stem.length);
  const casedStem = foldCase(namePrefix) === stem ? namePrefix : stem;
  // Every word of a Russian term is inflected, so its stems are not adjacent.
  return target === 'ru' ? casedStem.split(' ') : [casedStem];
}

/** A price is one stem, so that the search cannot separate the amount from its currency. */
function listQuantityStems(
  { value, unit, isDigits, isDefinite, alternatives }: Quantity,
  target: SpokenLanguage,
): string[] {
  const digits = formatNumber(value, target);
  const currency = CURRENCIES.find((candidate) => candidate.unit === unit);
  if (currency && isDefinite) return [digits + separateWord(currency.stems[target], target)];
  return isDigits && !alternatives?.length ? [digits] : [];
}

/** Requires the terms, numbers and prices of `source`, and bans the other currencies. */
export function createConstraints(source: Sentence, target: SpokenLanguage): SearchConstraints {
  const requiredStems = new Set([
    ...findTerms(source).flatMap(([term]) => listTermStems(term, target)),
    ...findQuantities(source.text, source.language).flatMap((quantity) =>
      listQuantityStems(quantity, target),
    ),
  ]);
  const absentCurrencies = CURRENCIES.filter(({ patterns }) => !matchesPattern(source, patterns));
  return {
    requiredStems: [...requiredStems],
    // Without a digit before it, a stem may be part of another word: 单元, Europe.
    bannedStrings: absentCurrencies.flatMap(({ stems, symbol }) => [
      symbol,
      ...Array.from('0123456789', (digit) => digit + separateWord(stems[target], target)),
    ]),
  };
}
