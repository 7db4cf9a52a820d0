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
