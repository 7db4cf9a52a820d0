/** A limit is null on the open side of a one-sided range. */
export interface ReferenceRange {
  min: number | null;
  max: number | null;
}

const NUMBER = '([-+]?\\d+(?:\\.\\d+)?)%?';
const VALUE_PATTERN = new RegExp(`^${NUMBER}$`);
const INTERVAL_PATTERN = new RegExp(`^${NUMBER}(?:-+|~+|至)${NUMBER}$`);
const UPPER_LIMIT_PATTERN = new RegExp(`^(?:<=?|[≤≦⩽]|小于)${NUMBER}$`);
const LOWER_LIMIT_PATTERN = new RegExp(`^(?:>=?|[≥≧⩾]|大于)${NUMBER}$`);

function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/[∼〜]/g, '~');
}

/** Returns null for anything but one number: 阴性, 1+, <0.5, 0-2. */
export function parseLabValue(text: string): number | null {
  const match = VALUE_PATTERN.exec(normalizeNumericText(text));
  return match && Number(match[1]);
}

/** Parses 3.5-5.5, 0--40, -3~3, 80%-120%, <5 and ≥1.04. Other text and reversed limits give null. */
export function parseReferenceRange(text: string): ReferenceRange | null {
  const normalizedText = normalizeNumericText(text);
  const interval = INTERVAL_PATTERN.exec(normalizedText);
  if (interval) {
    const [min, max] = [Number(interval[1]), Number(interval[2])];
    return min <= max ? { min, max } : null;
  }
  const upperLimit = UPPER_LIMIT_PATTERN.exec(normalizedText);
  if (upperLimit) return { min: null, max: Number(upperLimit[1]) };
  const lowerLimit = LOWER_LIMIT_PATTERN.exec(normalizedText);
  return lowerLimit && { min: Number(lowerLimit[1]), max: null };
}
