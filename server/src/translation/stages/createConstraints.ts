import type { SpokenLanguage } from '@tildes/domain/languages';
import type { SearchConstraints } from '../../inference/translation/translator';
import { matchesPattern, type Sentence } from '../checks/sentence';
import { findTerms } from '../checks/termCheck';
import { CURRENCIES } from '../numbers/currencies';
import { findQuantities } from '../numbers/findQuantities';
import { formatNumber } from './prepareModelInput';

function listTermStems(source: Sentence, target: SpokenLanguage): string[] {
  const stems = findTerms(source).flatMap(([term]) => term.targetStems[target].slice(0, 1));
  // Every word of a Russian term is inflected, so its stems are not adjacent.
  return target === 'ru' ? stems.flatMap((stem) => stem.split(' ')) : stems;
}

/** Requires the terms, amounts and currencies of `source`, and bans the other currencies. */
export function createConstraints(source: Sentence, target: SpokenLanguage): SearchConstraints {
  const quantities = findQuantities(source.text, source.language);
  const numberStems = quantities
    .filter(({ isDigits, alternatives }) => isDigits && !alternatives?.length)
    .map(({ value }) => formatNumber(value, target));
  const currencyStems = CURRENCIES.filter((currency) =>
    quantities.some(({ unit }) => unit === currency.unit),
  ).map(({ stems }) => stems[target]);
  const absentCurrencies = CURRENCIES.filter(({ patterns }) => !matchesPattern(source, patterns));
  return {
    requiredStems: [
      ...new Set([...listTermStems(source, target), ...numberStems, ...currencyStems]),
    ],
    bannedStrings: absentCurrencies.flatMap(({ stems, symbol }) => [stems[target], symbol]),
  };
}
