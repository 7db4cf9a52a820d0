import { describe, expect, it } from 'vitest';
import { createPhraseTable, loadPhraseTable } from '../../src/translation/phraseTable';

const table = createPhraseTable([
  ['Басым ауырып тұр.', '我头疼。', 'I have a headache.', 'У меня болит голова.'],
  ['Басым ауырып тұр.', '我头痛。', 'My head aches.', 'Голова болит.'],
  ['Ауыра ма?', '疼吗？', 'Does it hurt?', 'Болит?'],
  ['Ауырмайды.', '不疼。', 'No pain.', 'Не болит.'],
  ['2,5 мг ішіңіз.', '吃2.5毫克。', 'Take 2.5 mg.', 'Примите 2,5 мг.'],
]);

describe('createPhraseTable', () => {
  it.each([
    'басым ауырып тұр',
    ' БАСЫМ  ауырып тұр! ',
    'Басым, ауырып тұр...',
    '«Басым ауырып\u200B тұр»',
  ])('answers %j with the first matching row', (text) => {
    expect(table.findTranslation(text, 'kk', 'zh')).toBe('我头疼。');
  });

  it.each([
    ['kk', 'Ауыра ма.'],
    ['zh', '疼吗'],
    ['zh', '疼吗??'],
    ['en', 'does it hurt'],
  ] as const)('recognises the %s question %j by its wording', (source, text) => {
    expect(table.findTranslation(text, source, 'ru')).toBe('Болит?');
  });

  it.each([
    ['ru', 'Болит.'],
    ['ru', 'Не болит?'],
    ['zh', '不，疼。'],
    ['en', 'No, pain.'],
    ['en', 'Take 25 mg.'],
    ['en', 'Take 2-5 mg.'],
    ['en', '...'],
  ] as const)('does not confuse the %s text %j with a row', (source, text) => {
    expect(table.findTranslation(text, source, 'kk')).toBeUndefined();
  });
});

describe('loadPhraseTable', () => {
  it('contains the corpus', () => {
    expect(loadPhraseTable().findTranslation('你好', 'zh', 'kk')).toMatch(/^сәлем/i);
  });
});
