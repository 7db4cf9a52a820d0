import type { LabFlag } from '@tildes/domain/lab/labFlag';
import type { Random } from './random';

export interface LabResult {
  name: string;
  code: string;
  unit: string;
  references: string[];
  value: string;
  flag: LabFlag | null;
}

/** `panel` is a table of LAB_PANELS. Flags follow from the drawn numbers, not from the product's rules. */
export function drawLabResults(panel: string, sex: string, random: Random): LabResult[] {
  return panel
    .trim()
    .split('\n')
    .map((line) => {
      const [name, code, unit, reference, choices] = line.trim().replaceAll('_', '').split(' ');
      const references = reference.split(';');
      const test = { name, code, unit, references };
      if (choices) return { ...test, value: random.drawItem(choices.split(',')), flag: null };
      const ownReference =
        references.length === 1 ? reference : references.find((text) => text.startsWith(sex));
      const { value, flag } = drawValue(ownReference ?? references[0], random);
      return { ...test, value, flag: ownReference ? flag : null };
    });
}

function drawValue(reference: string, random: Random): { value: string; flag: LabFlag } {
  const limits = Array.from(reference.matchAll(/(?:^-)?[\d.]+/g), Number);
  const isLowerLimit = /[>≥]/.test(reference);
  const [min, max] =
    limits.length === 2 ? limits : isLowerLimit ? [limits[0], 2 * limits[0]] : [0, limits[0]];
  const spread = 0.25 * (max - min);
  const lowest = min < 0 ? min - spread : Math.max(min / 2, min - spread);
  const number = random.drawBoolean(0.06)
    ? random.drawItem(limits)
    : random.drawFloat(lowest, max + spread);
  const value = number.toFixed(/\.(\d+)/.exec(reference)?.[1].length ?? 0);
  if (Number(value) < min) return { value, flag: 'low' };
  return { value, flag: Number(value) > max && !isLowerLimit ? 'high' : 'normal' };
}
