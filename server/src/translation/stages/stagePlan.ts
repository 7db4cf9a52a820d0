import type { Direction } from '../direction';

/** One way to obtain hypotheses. */
export interface Stage {
  /** Translates into English first. */
  usesPivot: boolean;
  adapterScale: number;
  beamWidth: number;
  isConstrained: boolean;
}

const DIRECT: Stage = { usesPivot: false, adapterScale: 0, beamWidth: 4, isConstrained: false };
const TUNED: Stage = { ...DIRECT, adapterScale: 1 };
const PIVOT: Stage = { ...DIRECT, usesPivot: true };

export function planStages(_text: string, { source, target }: Direction): Stage[] {
  const languages = [source, target];
  if (!languages.includes('kk')) return [DIRECT, { ...DIRECT, isConstrained: true }];
  const untuned = languages.includes('zh') ? PIVOT : DIRECT;
  return [untuned, TUNED, { ...TUNED, isConstrained: true }];
}
