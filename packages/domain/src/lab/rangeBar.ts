import { parseMeasurement, type LabReading } from './labFlag';

/** Fractions of the bar's length, from its low end. */
export interface RangeBar {
  normalStart: number;
  normalEnd: number;
  valuePosition: number;
}

const LOWER_LIMIT_POSITION = 0.25;
const UPPER_LIMIT_POSITION = 0.75;

/** Returns null exactly when the reading has no flag. */
export function computeRangeBar(reading: LabReading): RangeBar | null {
  const measurement = parseMeasurement(reading);
  if (!measurement) return null;
  const { value, min, max } = measurement;
  // An open side has no limit to scale by, so the scale comes from the other limit's magnitude.
  const limit = min ?? max ?? 0;
  const span = (min !== null && max !== null ? max - min : Math.abs(limit)) || 1;
  const scaleStart = min ?? limit - span;
  const getPosition = (point: number): number =>
    LOWER_LIMIT_POSITION +
    ((point - scaleStart) / span) * (UPPER_LIMIT_POSITION - LOWER_LIMIT_POSITION);
  return {
    normalStart: min === null ? 0 : getPosition(min),
    normalEnd: max === null ? 1 : getPosition(max),
    valuePosition: Math.min(1, Math.max(0, getPosition(value))),
  };
}
