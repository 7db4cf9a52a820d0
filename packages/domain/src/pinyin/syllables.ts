import { applyTone, getTone, removeToneMarks } from './tones';

/** An absent part is the empty string. ü keeps its dots even where the spelling drops them. */
export interface SyllableParts {
  initial: string;
  medial: string;
  final: string;
}

/** The 16 syllables that are learnt whole and never split for blending. */
const WHOLE_SYLLABLE = /^(?:(?:[zcs]h?|r|y)i|wu|yu|ye|yue|yuan|yin|yun|ying)$/;

// ie, üe and ui are finals, so a medial occurs only before a or o.
const INITIAL_AND_MEDIAL = /^([zcs]h|[^aoeiuü])?([iuü](?=[ao]))?/;

const STANDALONE_RULES: [RegExp, string][] = [
  [/^[bpmf]$/, '$&o'],
  [/^[dtnlgkh]$/, '$&e'],
  [/^(?:[jqxry]|[zcs]h?)$/, '$&i'],
  [/^[uw]$/, 'wu'],
  [/^u([in])$/, 'we$1'],
  [/^u/, 'w'],
  [/^iu$/, 'you'],
  [/^i(?=[aoe])/, 'y'],
  [/^[iü]/, 'y$&'],
  [/^([jqxy])ü/, '$1u'],
];

/** Spells toneless `letters` as the syllable that is said for them: b as bo, ui as wei, jü as ju. */
export function spellStandalone(letters: string): string {
  return STANDALONE_RULES.reduce((text, rule) => text.replace(...rule), letters);
}

/** The syllable that is said for an initial, final or syllable. No mark means the first tone. */
export function getSpokenSyllable(part: string): string {
  const tone = getTone(part);
  return applyTone(spellStandalone(removeToneMarks(part)), tone === 5 ? 1 : tone);
}

export function isWholeSyllable(syllable: string): boolean {
  return WHOLE_SYLLABLE.test(removeToneMarks(syllable));
}

/** Splits `syllable` as Chinese schools do for blending: g-u-ang, j-üe. Drops the tone. */
export function splitSyllable(syllable: string): SyllableParts {
  const letters = removeToneMarks(syllable).replace(/^([jqxy])u/, '$1ü');
  const [, initial = '', medial = ''] = INITIAL_AND_MEDIAL.exec(letters) ?? [];
  return { initial, medial, final: letters.slice(initial.length + medial.length) };
}
