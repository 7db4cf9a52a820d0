const MAX_ORDER = 6;
const BETA = 2;

interface OrderStatistics {
  hypothesisCount: number;
  referenceCount: number;
  matchCount: number;
}

function listNgrams(text: string, order: number): string[] {
  const characters = Array.from(text.replace(/\s/g, ''));
  return characters
    .slice(order - 1)
    .map((_last, start) => characters.slice(start, start + order).join(''));
}

function countMatches(hypothesisNgrams: string[], referenceNgrams: string[]): number {
  const remainingCounts = new Map<string, number>();
  for (const ngram of referenceNgrams) {
    remainingCounts.set(ngram, (remainingCounts.get(ngram) ?? 0) + 1);
  }
  return hypothesisNgrams.filter((ngram) => {
    const remainingCount = remainingCounts.get(ngram) ?? 0;
    remainingCounts.set(ngram, remainingCount - 1);
    return remainingCount > 0;
  }).length;
}

function sumStatistics(hypotheses: string[], references: string[], order: number): OrderStatistics {
  const statistics = { hypothesisCount: 0, referenceCount: 0, matchCount: 0 };
  references.forEach((reference, index) => {
    const referenceNgrams = listNgrams(reference, order);
    // sacreBLEU ignores a hypothesis's n-grams of an order that its reference is too short for.
    if (referenceNgrams.length === 0) return;
    const hypothesisNgrams = listNgrams(hypotheses[index], order);
    statistics.hypothesisCount += hypothesisNgrams.length;
    statistics.referenceCount += referenceNgrams.length;
    statistics.matchCount += countMatches(hypothesisNgrams, referenceNgrams);
  });
  return statistics;
}

/** Corpus chrF from 0 to 100 with sacreBLEU's defaults: character order 6, word order 0, β = 2. */
export function computeChrf(hypotheses: string[], references: string[]): number {
  const orders = Array.from({ length: MAX_ORDER }, (_value, index) =>
    sumStatistics(hypotheses, references, index + 1),
  ).filter(({ hypothesisCount }) => hypothesisCount > 0);
  let precision = 0;
  let recall = 0;
  for (const { hypothesisCount, referenceCount, matchCount } of orders) {
    precision += matchCount / hypothesisCount / orders.length;
    recall += matchCount / referenceCount / orders.length;
  }
  if (precision === 0) return 0;
  return (100 * (1 + BETA ** 2) * precision * recall) / (BETA ** 2 * precision + recall);
}
