import { describe, expect, it } from 'vitest';
import { createOcrPage } from '../../dev/createOcrPage';
import { parsePage } from '../../src/photo/parsePage';

describe.each(['lab', 'bill'] as const)('text outside the table in %s mode', (mode) => {
  function parsePhrases(...lines: string[]): string[][] {
    return parsePage(createOcrPage(lines.join('\n')), mode).lines.map(({ phrases }) =>
      phrases.map(({ text }) => text),
    );
  }

  it('translates a wrapped sentence as one phrase', () => {
    expect(parsePhrases('因设备检修，本院将从2024', '年 3 月 12 日起暂停门诊。')).toEqual([
      ['因设备检修，本院将从2024年3月12日起暂停门诊。'],
    ]);
  });

  it('keeps a date on its own line', () => {
    expect(parsePhrases('2024 年 3 月 12 日')).toEqual([['2024年3月12日']]);
  });

  it('splits fields that commas separate', () => {
    expect(parsePhrases('姓名：王明远，科室：内分泌科')[0]).toContain('姓名');
  });

  it('lists paragraphs and other lines top down', () => {
    expect(parsePhrases('停诊通知', '因设备检修，门诊停诊。', '门诊部').flat()).toEqual([
      '停诊通知',
      '因设备检修，门诊停诊。',
      '门诊部',
    ]);
  });
});
