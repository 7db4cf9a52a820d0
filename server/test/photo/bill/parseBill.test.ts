import { describe, expect, it } from 'vitest';
import { createOcrPage } from '../../../dev/createOcrPage';
import { parsePage } from '../../../src/photo/parsePage';

function parseBillText(text: string) {
  return parsePage(createOcrPage(text), 'bill');
}

/** Summarizes each row as "name|qty|amount". */
function parseRows(text: string) {
  return parseBillText(text).billRows.map(({ name, qty, amount }) =>
    [name.text, qty, amount].join('|'),
  );
}

describe('rows', () => {
  it.each([
    ['挂号费  10  西药费  25.5', ['挂号费||10', '西药费||25.5']],
    [
      '西药费  509.00检查费  1, 128. 50化验费  0.00',
      ['西药费||509', '检查费||1128.5', '化验费||0'],
    ],
    ['床位费：24，189.65  护理费:30.00元', ['床位费||24189.65', '护理费||30']],
    ['西  药  费    28,50', ['西药费||28.5']],
    ['手术费        检查费  30.00', ['检查费||30']],
    ['XN00000300(乙)(甲)呋麻滴鼻液  支  1.00  5.20  5.2004/03', ['呋麻滴鼻液|1|5.2']],
    ['阿莫西林胶囊 0.25g*24粒  12.3400  2盒  24.68  无自付', ['阿莫西林胶囊|2|24.68']],
    ['0.9%氯化钠注射液  250ml  袋  4.00  -1  -4.00  10%', ['0.9%氯化钠注射液|-1|-4']],
    ['2024-03-12  化验费  凝血酶原时间测定  1.00 项  15.00', ['凝血酶原时间测定|1|15']],
    ['血常规 次 1 20.00', ['血常规|1|20']],
    ['CT  260.00', ['CT||260']],
  ])('reads "%s"', (text, expected) => {
    expect(parseRows(text)).toEqual(expected);
  });

  it('takes the amount from its column when a copayment follows', () => {
    expect(
      parseRows(`
        项目      数量    金额     自理自费
        血常规    2       40.00    4.00`),
    ).toEqual(['血常规|2|40']);
  });

  it('reads amounts that stand under their names', () => {
    expect(
      parseRows(`
        西药费    检查费    治疗费
        12.00               30.00`),
    ).toEqual(['西药费||12', '治疗费||30']);
  });

  it('joins a wrapped name beside another group', () => {
    expect(
      parseRows(`
        十二通道常规心电    1    30.00    血常规    1    20.00
        图检查                            尿常规    1    9.00`),
    ).toEqual(['十二通道常规心电图检查|1|30', '血常规|1|20', '尿常规|1|9']);
  });

  it('takes no insurance, prepayment or refund line for an item', () => {
    expect(
      parseRows(`
        西药费  100.00
        统筹支付  60.00    个人自付  40.00    个人账户  0.00
        预缴金额  500.00   退费金额  460.00`),
    ).toEqual(['西药费||100']);
  });
});

describe('numbers that are no charges', () => {
  it.each([
    ['a number in a sentence', '如需退药，请到门诊大厅窗口 12'],
    [
      'a number in an unpunctuated line of a paragraph',
      '出院患者请携带本人证件在 15\n天内办理，逾期不再受理。',
    ],
    ['a year', '有效期至 2025 年'],
    ['a month and a day', '打印于 3 月 12 日'],
    ['a document number', '财综〔2023〕12 号'],
    ['a house number', '人民路 15 号'],
    ['a short phone number', '服务热线 12320'],
  ])('skips %s on a bill', (_, text) => {
    expect(parseRows(`项目    金额\n挂号费  10\n${text}`)).toEqual(['挂号费||10']);
  });

  it('keeps a row that a note appears to continue', () => {
    expect(parseRows('十二通道常规心电图检查 1 30.00\n请妥善保管，遗失不补。')).toEqual([
      '十二通道常规心电图检查|1|30',
    ]);
  });

  it('reads a total that a sentence states', () => {
    expect(parseBillText('本次费用合计350.00元。请妥善保管，遗失不补。').printedTotal).toBe(350);
  });
});

describe('other pages', () => {
  it.each([
    ['a notice', '因设备检修，本院将从2024\n年3月12日起暂停夜间门诊。'],
    ['a notice about payment', '支付之后，请凭发票取药。\n\n候诊人数  12'],
    ['a product label', '最高水温  40\n保质期    18'],
    ['a menu', '招牌拌面  18.00\n秘制烤串  6.00'],
    ['a lab report with headings', '项目      结果     参考值\n红细胞    4.50     4.30-5.80'],
    ['a lab report without headings', '葡萄糖  5.20  mmol/L'],
    ['a sign with capital numerals in a name', '大陆分公司'],
  ])('gives no rows and no total for %s', (_, text) => {
    expect(parseBillText(text)).toMatchObject({ billRows: [], printedTotal: null });
  });

  it('reads a receipt whose items the glossary lacks', () => {
    expect(parseRows('招牌拌面  18\n秘制烤串  6\n合计      24')).toHaveLength(2);
  });
});

describe('subtotals', () => {
  it.each(['合计  45.00', ''])(
    'drops a category above its details, with the total line "%s"',
    (totalLine) => {
      expect(
        parseRows(`
        化验费    29.00
        血常规    20.00
        尿常规    9.00
        诊察费    16.00
        ${totalLine}`),
      ).toEqual(['血常规||20', '尿常规||9', '诊察费||16']);
    },
  );

  it('reads details that run on beside the categories and their total', () => {
    expect(
      parseRows(`
        化验费  35.00    血常规  1  20.00
        合计    35.00    尿常规  1  9.00
                         便常规  1  6.00`),
    ).toEqual(['血常规|1|20', '尿常规|1|9', '便常规|1|6']);
  });

  it('keeps a category that equals the next row when the total includes both', () => {
    expect(parseRows('诊察费  20.00\n血常规  20.00\n合计    40.00')).toHaveLength(2);
  });
});

describe('total', () => {
  it.each([
    ['', null, false],
    ['统筹合计  20.00', null, false],
    ['统等合计  20.00', null, false],
    ['合计  40.00', 40, false],
    ['合计(大写)  肆拾元整', 40, false],
    ['合计(大写)  叁拾伍元伍角  ￥85.50', 35.5, false],
    ['合计(大写)  肆拾元整  ￥46.00', 40, true],
    ['合计(大写)  壹估肆拾元整  ￥140.00', 140, true],
    ['合计  4?0.00', 40, true],
  ])('reads "%s" as %s, with isTotalUncertain %s', (totalLine, printedTotal, isTotalUncertain) => {
    expect(parseBillText(`挂号费  10.00\n西药费  25.50\n${totalLine}`)).toMatchObject({
      printedTotal,
      isTotalUncertain,
    });
  });

  it.each([
    ['25.50', false],
    ['26.50', true],
  ])('with a total of %s, a disputed amount has isUncertain %s', (total, expected) => {
    expect(parseBillText(`西药费  25?.50\n合计    ${total}`).billRows[0].isUncertain).toBe(
      expected,
    );
  });
});
