import fc from 'fast-check';

import { LANGUAGES } from './languages';
import { splitAtNumbers } from './splitAtNumbers';

test.each([
  ['kk-Cyrl', 'Жиырма бес таблетка, күніне 0,5 грамм', ['Жиырма бес', '0,5']],
  ['kk-Cyrl', 'Бірақ онымен бірге екеуін алдым', ['екеуін']],
  ['kk-Arab', 'كۇنىنە ءۇش رەت', ['ءۇش']],
  ['zh', '等一下，体温三十八点五度', ['三十八点五']],
  ['en', 'Someone takes twenty five drops', ['twenty five']],
  ['ru', 'По две таблетки, стол пятнадцать', ['две', 'пятнадцать']],
] as const)('finds the numbers of the %s text "%s"', (language, text, expected) => {
  const numberSpans = splitAtNumbers(text, language).filter((span) => span.isNumber);
  expect(numberSpans.map((span) => span.text)).toEqual(expected);
});

test('the spans always join to the original text', () => {
  const texts = fc.string({ unit: fc.constantFrom(' ', '1', '.', 'екі', 'two', '三', 'сөз') });
  const property = fc.property(texts, fc.constantFrom(...LANGUAGES), (text, language) => {
    expect(
      splitAtNumbers(text, language)
        .map((span) => span.text)
        .join(''),
    ).toBe(text);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
