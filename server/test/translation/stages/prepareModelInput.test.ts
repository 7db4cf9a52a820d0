import { describe, expect, it } from 'vitest';
import { prepareModelInput } from '../../../src/translation/stages/prepareModelInput';

describe('prepareModelInput', () => {
  it.each([
    ['zh', '你要交两百六十元。', '您要交260元。'],
    ['zh', '吃零点二五克。', '吃0.25克。'],
    ['kk', 'Отыз сегіз бүтін оннан бес градус.', '38,5 градус.'],
    ['en', 'It is eighty-three yuan.', 'It is 83 yuan.'],
  ] as const)('rewrites the %s sentence %s', (language, text, expected) => {
    expect(prepareModelInput(text, language)).toBe(expected);
  });

  it.each([
    ['zh', '你们等三四十分钟。'],
    ['zh', '十二指肠十分重要。'],
    ['zh', '三十八度五。'],
    ['kk', 'Он бесінде сағат он бір жарымда келіңіз.'],
  ] as const)('leaves the %s sentence %s unchanged', (language, text) => {
    expect(prepareModelInput(text, language)).toBe(text);
  });
});
