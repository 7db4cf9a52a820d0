export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function computeMean(values: number[]): number {
  return computeSum(values) / (values.length || 1);
}

/** Returns the weighted median, or 0 for no values. */
export function computeMedian(values: number[], weights: number[] = values.map(() => 1)): number {
  const indexes = [...values.keys()].sort((left, right) => values[left] - values[right]);
  let remainingWeight = computeSum(weights) / 2;
  for (const index of indexes) {
    remainingWeight -= weights[index];
    if (remainingWeight <= 0) return values[index];
  }
  return 0;
}

/** Returns the first item of the lowest cost. An item of infinite cost is never returned. */
export function findMinimum<Item>(
  items: Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) [bestItem, bestCost] = [item, cost];
  }
  return bestItem;
}
