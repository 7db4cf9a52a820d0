import type { SpokenLanguage } from '@tildes/domain/languages';
import type { SearchConstraints } from '../../inference/translation/translator';
import { matchesPattern, type Sentence } from '../checks/sentence';
import { findTerms, type GlossaryTerm } from '../checks/termCheck';
import { CURRENCIES } from '../numbers/currencies';
import { findQuantities, type Quantity } from '../numbers/findQuantities';
import { foldCase } from '../wordPattern';
import { formatNumber } from './prepareModelInput';

const MIN_STEM_SHARE = 0.75;

function separateWord(word: string, language: SpokenLanguage): string {
  return language === 'zh' ? word : ` ${word}`;
}

/**
 * Returns the stem with the capitals of its name, for which the model has other tokens.
 * A stem far shorter than any name is good enough to accept a translation, but not to force one.
 */
function findConstraintStem(stem: string, names: string[]): string | undefined {
  return names
    .find((name) => foldCase(name).startsWith(stem) && stem.length >= MIN_STEM_SHARE * name.length)
    ?.slice(0, stem.length);
}

function listTermStems({ names, targetStems }: GlossaryTerm, target: SpokenLanguage): string[][] {
  const stems = targetStems[target].flatMap(
    (stem, index) => findConstraintStem(stem, names[target]) ?? (index === 0 ? stem : []),
  );
  if (target !== 'ru') return [stems];
  // Every word of a Russian term is inflected, so its stems are not adjacent.
  return stems[0].includes(' ')
    ? stems[0].split(' ').map((word) => [word])
    : [stems.filter((stem) => !stem.includes(' '))];
}

/** A price is one stem, so that the search cannot separate the amount from its currency. */
function listQuantityStems(quantity: Quantity, target: SpokenLanguage): string[][] {
  const digits = quantity.identifier ?? formatNumber(quantity.value, target);
  const currency = CURRENCIES.find(({ unit }) => unit === quantity.unit);
  if (currency && quantity.isDefinite)
    return [[digits + separateWord(currency.stems[target], target)]];
  return quantity.isDigits && !quantity.alternatives?.length ? [[digits]] : [];
}

/** Requires the terms, numbers and prices of `source`, and bans the other currencies. */
export function createConstraints(source: Sentence, target: SpokenLanguage): SearchConstraints {
  const stemLists = [
    ...findTerms(source).flatMap(([term]) => listTermStems(term, target)),
    ...findQuantities(source.text, source.language).flatMap((quantity) =>
      listQuantityStems(quantity, target),
    ),
  ];
  const absentCurrencies = CURRENCIES.filter(({ patterns }) => !matchesPattern(source, patterns));
  return {
    requiredStems: stemLists.map((stems) => stems.map((stem) => separateWord(stem, target))),
    // Without a digit before it, a stem may be part of another word: 单元, Europe.
    bannedStrings: absentCurrencies.flatMap(({ stems, symbol }) => [
      symbol,
      ...Array.from('0123456789', (digit) => digit + separateWord(stems[target], target)),
    ]),
  };
}
