import { expect, it } from 'vitest';
import { markDisputedGlyphs } from '../../../src/inference/ocr/compareReadings';

function findDisputedText(firstText: string, secondText: string, confidence = 1) {
  const [first, second] = [firstText, secondText].map((text) =>
    Array.from(text, (character, offset) => ({ character, offset, confidence, isDisputed: false })),
  );
  return markDisputedGlyphs(first, second)
    .filter(({ isDisputed }) => isDisputed)
    .map(({ character }) => character)
    .join('');
}

it.each([
  ['89.2', '39.2', '8'],
  ['392', '39.2', '92'],
  ['58.91', '58.9↓', '1'],
  ['<5', '>5', '<'],
  ['7', '', '7'],
])('disputes part of %s against "%s"', (first, second, expected) => {
  expect(findDisputedText(first, second)).toBe(expected);
});

it.each([
  ['28,0', '28. 0'],
  ['L.48', '1.48'],
  ['0--40', '0~40'],
  ['蛋自58', '蛋白58↓'],
])('accepts %s against %s', (first, second) => {
  expect(findDisputedText(first, second)).toBe('');
});

it('disputes digits on which both readings have low confidence', () => {
  expect(findDisputedText('7.2', '7.2', 0.6)).toBe('72');
});
