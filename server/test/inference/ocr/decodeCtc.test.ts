import { expect, it } from 'vitest';
import { decodeCtc } from '../../../src/inference/ocr/decodeCtc';

const ALPHABET = ['_', '2', '7'];

it.each([
  ['_22_7', '27'],
  ['2_27_', '227'],
  ['___', ''],
])('decodes the frames %s as "%s"', (frames, expected) => {
  const probabilities = [...frames].flatMap((frame) =>
    ALPHABET.map((character) => Number(character === frame)),
  );
  const characters = decodeCtc(Float32Array.from(probabilities), ALPHABET);
  expect(characters.map(({ character }) => character).join('')).toBe(expected);
});
