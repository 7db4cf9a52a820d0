import { parseLabValue, parseReferenceRange, type ReferenceRange } from './referenceRange';

export const LAB_FLAGS = ['high', 'low', 'normal'] as const;
export type LabFlag = (typeof LAB_FLAGS)[number];

/** The printed fields of a lab row that decide its flag. */
export interface LabReading {
  value: string;
  range: string;
  isUncertain?: boolean;
}

interface Measurement extends ReferenceRange {
  value: number;
}

/** Returns null when the reading is uncertain, or its value or range is not numeric. */
export function parseMeasurement(reading: LabReading): Measurement | null {
  const value = parseLabValue(reading.value);
  const range = parseReferenceRange(reading.range);
  return reading.isUncertain || value === null || range === null ? null : { value, ...range };
}

/** A value equal to a limit is normal. */
export function computeLabFlag(reading: LabReading): LabFlag | null {
  const measurement = parseMeasurement(reading);
  if (!measurement) return null;
  if (measurement.value > (measurement.max ?? Infinity)) return 'high';
  return measurement.value < (measurement.min ?? -Infinity) ? 'low' : 'normal';
}
