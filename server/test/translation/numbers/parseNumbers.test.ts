import { SPOKEN_LANGUAGES } from '@tildes/domain/languages';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { spellNumber } from '../../../evaluation/translation/spellNumber';
import { parseNumbers } from '../../../src/translation/numbers/parseNumbers';

const OPTIONS = { seed: 15, numRuns: 500 };

const parseValues = (...parameters: Parameters<typeof parseNumbers>) =>
  parseNumbers(...parameters).map(({ value }) => value);

describe.each(SPOKEN_LANGUAGES)('parseNumbers in %s', (language) => {
  it('reads every integer in words', () => {
    const integers = fc.oneof(fc.nat(120), fc.nat(9999), fc.nat(999_999));
    const property = fc.property(integers, (value) => {
      expect(parseValues(spellNumber(value, language), language)).toEqual([value]);
    });
    fc.assert(property, OPTIONS);
  });

  it('reads digits with the separators of the locale', () => {
    const property = fc.property(fc.nat(999_999_999), (hundredths) => {
      const text = (hundredths / 100).toLocaleString(language).replace(/\s/g, ' ');
      expect(parseValues(text, language)).toEqual([hundredths / 100]);
    });
    fc.assert(property, OPTIONS);
  });

  it('returns finite values with ordered spans for any text', () => {
    const unit = fc.constantFrom(
      ...'0|7|,|.|:| |-|点|半|万|十|三|零|块|он |мың |жарым |бүтін |hundred |point |сто |пол'.split(
        '|',
      ),
    );
    const property = fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
      const numbers = parseNumbers(text, language);
      const offsets = numbers.flatMap(({ start, end }) => [start, end]);
      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
      expect(numbers.every(({ value }) => Number.isFinite(value))).toBe(true);
    });
    fc.assert(property, OPTIONS);
  });
});

describe('parseNumbers', () => {
  it.each([
    ['kk', 'отыз сегіз бүтін оннан бес', [38.5]],
    ['kk', 'нөл бүтін жүзден жиырма бес', [0.25]],
    ['kk', 'бір жарым мың', [1500]],
    ['kk', 'он-он бес күн', [10, 15]],
    ['kk', 'оннан беске дейін', [10, 5]],
    ['kk', '20 мың 500', [20_500]],
    ['kk', '0,125 және 2,500', [0.125, 2500]],
    ['kk', 'оны алтын үшін', []],
    ['zh', '两百五', [250]],
    ['zh', '一万八', [18_000]],
    ['zh', '三十八度五', [38.5]],
    ['zh', '零点二五克', [0.25]],
    ['zh', '两片半', [2.5]],
    ['zh', '两块八一斤', [2.8, 1]],
    ['zh', '八点二十', [8, 20]],
    ['zh', '两三天', [2, 3]],
    ['zh', '二零二四年', [2024]],
    ['zh', '1.1万', [11_000]],
    ['zh', '5千克二甲双胍', [5]],
    ['en', 'one hundred and twenty-five', [125]],
    ['en', 'two and a half million', [2_500_000]],
    ['en', 'zero point two five', [0.25]],
    ['ru', 'полторы тысячи', [1500]],
    ['ru', 'от двухсот до трехсот пятидесяти', [200, 350]],
    ['ru', 'тридцать восемь и пять', [38.5]],
    ['ru', 'полтаблетки', [0.5]],
  ] as const)('reads the %s text %s', (language, text, expected) => {
    expect(parseValues(text, language)).toEqual(expected);
  });
});
