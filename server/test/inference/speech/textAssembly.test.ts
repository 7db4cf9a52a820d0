import { expect, it } from 'vitest';

import { decodeTokens, joinSegmentTexts } from '../../../src/inference/speech/textAssembly';

const PIECES = ['▁', '▁бас', 'ым', '▁ауырады', ...Array(8).fill(''), '"', '«', '»'];

it('turns each run of word markers into one space', () => {
  expect(decodeTokens([0, 1, 2, 0, 3, 0], PIECES)).toBe('басым ауырады');
});

it('removes the end-of-utterance marker and quotation marks', () => {
  expect(decodeTokens([13, 1, 14, 12], PIECES)).toBe('бас');
});

it('capitalises only the segments that start a sentence', () => {
  expect(joinSegmentTexts(['— иә,', 'ауырады.', 'қатты'], ' ')).toBe('— Иә, ауырады. Қатты');
});

it('leaves the unit after a leading number in lower case', () => {
  expect(joinSegmentTexts(['5 mg'], ' ')).toBe('5 mg');
});

it('omits segments without a letter or digit', () => {
  expect(joinSegmentTexts(['。', '你好。', '', '请坐。'], '')).toBe('你好。请坐。');
});
