import { createNumeralFinder, type NumeralRow } from './numeralTable';

const TEEN_STEMS = ['thir', 'four', 'fif', 'six', 'seven', 'eigh', 'nine'];
const TENS_STEMS = ['twen', 'thir', 'for', 'fif', 'six', 'seven', 'eigh', 'nine'];

const ROWS: NumeralRow[] = [
  [0, 'zero|nought'],
  [0.5, 'half', 'halve[ds]?'],
  [1, 'one', 'first|once|single'],
  [2, 'two', 'second|twice|both|double[ds]?|couple|pair|twins?'],
  [3, 'three', 'thirds?|triple'],
  [4, 'four', 'fourths?|quarters?'],
  [5, 'five', 'fifths?'],
  [6, 'six', 'sixths?'],
  [7, 'seven', 'seventh'],
  [8, 'eight', 'eighths?'],
  [9, 'nine', 'ninth'],
  [10, 'ten', 'tenths?|decades?'],
  [11, 'eleven', 'eleventh'],
  [12, 'twelve', 'twelfth|dozen|noon|midday|midnight'],
  ...TEEN_STEMS.map((stem, index): NumeralRow => [13 + index, `${stem}teen`, `${stem}teenth`]),
  ...TENS_STEMS.map((stem, index): NumeralRow => [
    20 + 10 * index,
    `${stem}ty`,
    `${stem}tie(?:th|s)`,
  ]),
  [100, 'hundred', 'hundredth'],
  [1e3, 'thousand', 'thousandth'],
  [1e6, 'million'],
  [1e9, 'billion'],
];

const AMBIGUOUS_FORM =
  /^(?:one|once|first|single|second|both|double|couple|pair|twin|triple|quarter|halve|decade|dozen|noon|mid)/;

export const findEnglishNumerals = createNumeralFinder(ROWS, /[a-z]+/g, AMBIGUOUS_FORM);
