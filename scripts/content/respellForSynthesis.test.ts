import { respellForSynthesis } from './respellForSynthesis';

it.each([
  ['бару', 'барұу'],
  ['келу', 'келүу'],
  ['Су', 'сұу'],
  ['сурет', 'сүурет'],
  ['улы', 'ұулы'],
])('spells out the vowel of у in %s', (word, expected) => {
  expect(respellForSynthesis(word)).toBe(expected);
});

it.each(['тау', 'ауыл', 'уақыт'])('keeps the consonant у in %s', (word) => {
  expect(respellForSynthesis(word)).toBe(word);
});
