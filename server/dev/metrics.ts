export interface Metric {
  /** Includes the unit, as in "Kazakh WER, %". */
  name: string;
  value: number;
  min?: number;
  max?: number;
}

export function meetsTarget({ value, min = -Infinity, max = Infinity }: Metric): boolean {
  return value >= min && value <= max;
}

export function computePercentage<Item>(items: Item[], isCounted: (item: Item) => boolean): number {
  return (100 * items.filter(isCounted).length) / items.length;
}

/** Divides each metric by the one at the same index of `baselines`, and drops its target. */
export function computeRatios(metrics: Metric[], baselines: Metric[]): Metric[] {
  return metrics.map(({ name, value }, index) => ({ name, value: value / baselines[index].value }));
}

export function printMetrics(title: string, metrics: Metric[]): void {
  const nameWidth = Math.max(0, ...metrics.map(({ name }) => name.length));
  console.log(`\n${title}`);
  for (const metric of metrics) {
    const value = formatNumber(metric.value).padStart(8);
    console.log(`  ${metric.name.padEnd(nameWidth)}  ${value}${formatTarget(metric)}`);
  }
}

function formatNumber(value: number): string {
  return String(Math.abs(value) >= 1000 ? Math.round(value) : Number(value.toPrecision(4)));
}

function formatTarget(metric: Metric): string {
  const bounds = [
    ...(metric.min === undefined ? [] : [`>= ${formatNumber(metric.min)}`]),
    ...(metric.max === undefined ? [] : [`<= ${formatNumber(metric.max)}`]),
  ];
  if (bounds.length === 0) return '';
  return `  ${meetsTarget(metric) ? 'pass' : 'FAIL'} (${bounds.join(', ')})`;
}
