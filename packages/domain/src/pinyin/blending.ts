import type { CharacterAttributes } from './character';
import { getSpokenSyllable, isWholeSyllable, splitSyllable, type SyllableParts } from './syllables';
import { applyTone, getTone, type Tone } from './tones';

/** In the order of choosing: each part narrows the choices for the parts after it. */
export const BLEND_PARTS = ['initial', 'medial', 'final', 'tone'] as const;

export type BlendPart = (typeof BLEND_PARTS)[number];

export interface Blend extends SyllableParts {
  tone: Tone;
  example: CharacterAttributes;
}

/** The syllables of `characters` that are blended, each with its first character as the example. */
export function listBlends(characters: CharacterAttributes[]): Blend[] {
  const blends = new Map<string, Blend>();
  for (const example of characters) {
    const { pinyin } = example;
    if (blends.has(pinyin) || isWholeSyllable(pinyin)) continue;
    blends.set(pinyin, { ...splitSyllable(pinyin), tone: getTone(pinyin), example });
  }
  return [...blends.values()].filter(({ initial, tone }) => initial !== '' && tone !== 5);
}

function countSharedParts(first: Blend, second: Blend): number {
  return BLEND_PARTS.filter((part) => first[part] === second[part]).length;
}

/** For each value that `part` can take after the earlier parts, the blend nearest to `current`. */
export function listBlendChoices(blends: Blend[], current: Blend, part: BlendPart): Blend[] {
  const earlierParts = BLEND_PARTS.slice(0, BLEND_PARTS.indexOf(part));
  const choices = new Map<string, Blend>();
  for (const blend of blends) {
    if (earlierParts.some((earlier) => blend[earlier] !== current[earlier])) continue;
    const value = String(blend[part]);
    const nearest = choices.get(value);
    if (!nearest || countSharedParts(blend, current) > countSharedParts(nearest, current)) {
      choices.set(value, blend);
    }
  }
  return [...choices]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, blend]) => blend);
}

/** The tone is spelt on the final. A missing medial is the empty string. */
export function spellBlendPart(blend: Blend, part: BlendPart): string {
  return part === 'tone' ? applyTone(blend.final, blend.tone) : blend[part];
}

/** What is said for each part and then for the whole: gē, wū, āng, ǎng, guǎng. */
export function listBlendSteps(blend: Blend): { id: BlendPart | 'syllable'; syllable: string }[] {
  const partSteps = BLEND_PARTS.filter((id) => blend[id] !== '').map((id) => ({
    id,
    syllable: getSpokenSyllable(spellBlendPart(blend, id)),
  }));
  return [...partSteps, { id: 'syllable', syllable: blend.example.pinyin }];
}
