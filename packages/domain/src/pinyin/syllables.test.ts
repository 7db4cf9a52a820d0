import { getSpokenSyllable, splitSyllable } from './syllables';
import { applyTone } from './tones';

it.each([
  ['hao', 3, 'hǎo'],
  ['gou', 3, 'gǒu'],
  ['xue', 2, 'xué'],
  ['liu', 4, 'liù'],
  ['gui', 4, 'guì'],
  ['lü', 4, 'lǜ'],
  ['mā', 5, 'ma'],
] as const)('marks %s in tone %i as %s', (syllable, tone, expected) => {
  expect(applyTone(syllable, tone)).toBe(expected);
});

it.each([
  ['guāng', 'g', 'u', 'ang'],
  ['zhōng', 'zh', '', 'ong'],
  ['juǎn', 'j', 'ü', 'an'],
  ['xué', 'x', '', 'üe'],
  ['shuǐ', 'sh', '', 'ui'],
  ['ài', '', '', 'ai'],
])('splits %s into "%s", "%s" and "%s"', (syllable, initial, medial, final) => {
  expect(splitSyllable(syllable)).toEqual({ initial, medial, final });
});

it.each([
  ['b', 'bō'],
  ['zh', 'zhī'],
  ['w', 'wū'],
  ['uǐ', 'wěi'],
  ['iu', 'yōu'],
  ['ün', 'yūn'],
  ['ǘ', 'yú'],
  ['lǜ', 'lǜ'],
])('says %s as %s', (part, expected) => {
  expect(getSpokenSyllable(part)).toBe(expected);
});
