import { describe, expect, it } from 'vitest';
import { createOcrPage } from '../../../dev/createOcrPage';
import { parsePage } from '../../../src/photo/parsePage';

/** Summarizes each row as "item|value|unit|range|flag". */
function parseRows(text: string) {
  return parsePage(createOcrPage(text), 'lab').labRows.map((row) =>
    [
      row.name.text,
      row.value,
      row.unit,
      row.range,
      row.isUncertain ? `uncertain${row.flag ?? ''}` : row.flag,
    ].join('|'),
  );
}

describe('one row', () => {
  it.each([
    ['钾  7.2  mmol/L  3.5-5.5', '钾|7.2|mmol/L|3.5-5.5|high'],
    ['K  7.2  3.5 - 5.5  mmo1/L', 'K|7.2|mmol/L|3.5-5.5|high'],
    ['5  TP  总蛋自  58.9↓  60--80  g/L', '总蛋白|58.9|g/L|60--80|low'],
    ['3 淋巴细胞计数  L.48  1.00~3.30109/L', '淋巴细胞计数|1.48|10^9/L|1.00~3.30|normal'],
    ['17平均血红蛋白浓度311  320~360  g/1', '平均血红蛋白浓度|311|g/l|320~360|low'],
    ['平均血红蛋白  28,0  27. 0~33. 0  pg', '平均血红蛋白|28.0|pg|27.0~33.0|normal'],
    ['TGAB  0.15  <4.11IU/ml', 'TGAB|0.15|IU/ml|<4.11|normal'],
    ['Y-谷氨酰转移酶  ↑88 U/L  10-60', 'γ-谷氨酰转移酶|88|U/L|10-60|high'],
    ['高密度脂蛋白  0.90 L  ≥1.04  mmol/L', '高密度脂蛋白|0.90|mmol/L|≥1.04|low'],
    ['凝血酶原活动度  95%  80%-120%', '凝血酶原活动度|95|%|80%-120%|normal'],
    ['凝血酶时间  22.0  秒  14-21  凝固法', '凝血酶时间|22.0|秒|14-21|high'],
    ['剩余碱  -4.1  -3.0-3.0', '剩余碱|-4.1||-3.0-3.0|low'],
    ['糖类抗原19-9  12  U/ml  0-27', '糖类抗原19-9|12|U/ml|0-27|normal'],
    ['25-羟基维生素D  12  ng/ml  >20', '25-羟基维生素D|12|ng/ml|>20|low'],
    ['餐后2小时血糖  9.1  <7.8', '餐后2小时血糖|9.1||<7.8|high'],
    ['红细胞压积  39.2  42.049.0', '红细胞压积|39.2||42.0-49.0|low'],
    ['白细胞  1  12.5  4-10', '白细胞|12.5||4-10|high'],
    ['葡萄糖  3.9-6.1  7.0  mmol/L', '葡萄糖|7.0|mmol/L|3.9-6.1|high'],
    ['尿蛋白  弱阳性  阴性', '尿蛋白|弱阳性||阴性|'],
    ['隐血  1+  阴性(-)', '隐血|1+||阴性(-)|'],
    ['酮体  -  阴性', '酮体|-||阴性|'],
    ['尿胆原  3.2  阴性', '尿胆原|3.2||阴性|'],
    ['清洁度  3级  1-2级', '清洁度|3级||1-2级|'],
    ['镜检白细胞  0-2  /HP  0-5', '镜检白细胞|0-2|/HP|0-5|'],
    ['C反应蛋白  <0.5  mg/L  0-8', 'C反应蛋白|<0.5|mg/L|0-8|'],
    ['HBV-DNA  2.31E+05  <5.00E+02  IU/mL', 'HBV-DNA|2.31E+05|IU/mL|<5.00E+02|'],
    ['白球比  1.5', '白球比|1.5|||'],
    ['钾  结果：7.2  参考范围：3.5-5.5', '钾|7.2||3.5-5.5|high'],
  ])('reads "%s"', (text, expected) => {
    expect(parseRows(text)).toEqual([expected]);
  });
});

describe('uncertainty', () => {
  it.each([
    ['the readings of the value disagree', '红细胞压积  8?9.2  42.0~49.0'],
    ['the readings of the range disagree', '红细胞压积  39.2  1?2.0~49.0'],
    ['the arrow contradicts the value', '红细胞压积  89.2  ↓  42.0~49.0'],
    ['a normal value is marked H', '红细胞压积  45.0 H  42.0~49.0'],
    ['the value has lost its decimal point', '白细胞计数  386  4.00~10.00'],
    ['the upper limit has lost its decimal point', '白细胞计数  12.10  4.00~1000'],
    ['a final 1 may be an arrow', '血小板计数  901  125-350'],
    ['the code names another element', 'K  锌  4.17  3.50-5.30'],
    ['most other rows are disputed', `ALT  20  9-50${'\nAST  2?0  15-40'.repeat(4)}`],
    ['the limits are reversed', '淋巴细胞计数  1.48  100~3.30'],
    ['the value has a leading zero', '红细胞压积  09.2  42.0~49.0'],
    ['the value is split in two', '血红蛋白  12 2  120~160'],
    ['a misread % lengthens the range', '中性粒细胞百分比  80  40-7596'],
    ['the next row number lengthens the range', '1 血小板  400  100-30014 血红蛋白  130  120-160'],
  ])('gives no flag when %s', (_, text) => {
    expect(parseRows(text)[0]).toMatch(/\|uncertain$/);
  });

  it('gives no flag to an unmarked abnormal value on a report that marks the others', () => {
    const rows = parseRows(`
      ALT    90 H    9-50
      AST    90 H    15-40
      GGT    90 H    10-60
      ALB    20 L    40-55
      ALP    20      45-125`);
    expect(rows.filter((row) => row.endsWith('uncertain'))).toEqual(['ALP|20||45-125|uncertain']);
  });

  it('keeps a row whose value was not read, and takes no other number for it', () => {
    const rows = parseRows(`
      1 白细胞    5.0    4-10       4 总蛋白    70    65-85
      2 红细胞           4.3-5.8    5 白蛋白    45    40-55
      3 血小板    200    125-350    6 球蛋白    25    20-40`);
    expect(rows[1]).toBe('红细胞|||4.3-5.8|uncertain');
  });

  it('gives no flags when the ranges are one row lower than the values', () => {
    const rows = parseRows(`
      白细胞    5.0
      红细胞    4.5    4-10
      血小板    200    4.3-5.8
      总蛋白    70     125-350
                       65-85`);
    expect(rows.map((row) => row.split('|').at(-1))).toEqual(Array(4).fill('uncertain'));
  });
});

describe('tables', () => {
  it('splits a box that spans two panels, and lists the left panel first', () => {
    expect(
      parseRows(`
        1 白细胞计数  3.86  4.00~10.0010°9/L14红细胞压积  39.2  42.0~49.0
        2 血小板计数  171   100~300  109/L  15血小板压积  0.20  0.11~0.28`),
    ).toEqual([
      '白细胞计数|3.86|10^9/L|4.00~10.00|low',
      '血小板计数|171|10^9/L|100~300|normal',
      '红细胞压积|39.2||42.0~49.0|low',
      '血小板压积|0.20||0.11~0.28|normal',
    ]);
  });

  it('takes no field of the form for a test', () => {
    expect(
      parseRows(`
        年龄：31    床号：12    样本号：7
        肌酐        70          57-97
        采样时间：2024-03-12 08:15    第1页 共1页`),
    ).toEqual(['肌酐|70||57-97|normal']);
  });

  it('takes the value from the result column, not from the previous result', () => {
    expect(
      parseRows(`
        项目    前次结果    结果    参考值
        肌酐    120         70      57-97`),
    ).toEqual(['肌酐|70||57-97|normal']);
  });

  it('joins a wrapped name', () => {
    expect(
      parseRows(`
        平均红细胞血红蛋    330    316-354
        白浓度
        血小板              200    125-350`),
    ).toEqual(['平均红细胞血红蛋白浓度|330||316-354|normal', '血小板|200||125-350|normal']);
  });

  it.each([
    ['性别：女', '115-150|normal'],
    ['性别：男', '130-175|low'],
    ['', '男 130-175; 女 115-150|'],
  ])('selects a range by sex from "%s"', (field, expected) => {
    expect(
      parseRows(`${field}
        血红蛋白    120    男:130-175
                           女:115-150`),
    ).toEqual([`血红蛋白|120||${expected}`]);
  });

  it.each([
    ['卵泡期:3.5-12.5', '排卵期:4.7-21.5'],
    ['3.5-12.5', '4.7-21.5'],
    ['3.5-12.5', '服药患者 4.7-21.5'],
  ])('gives no flag against both %s and %s', (firstRange, secondRange) => {
    expect(
      parseRows(`
        促卵泡激素    15.0    ${firstRange}
                              ${secondRange}`),
    ).toEqual([expect.stringMatching(/12\.5;.*21\.5\|$/)]);
  });

  it('reads a labelled range below its test', () => {
    expect(
      parseRows(`
        葡萄糖                        7.0
        参考值：3.9-6.1 mmol/L`),
    ).toEqual(['葡萄糖|7.0|mmol/L|3.9-6.1|high']);
  });
});

describe('other pages', () => {
  it.each([
    ['a health leaflet', '如果空腹血糖 7.0 mmol/L 以上，请及时就医，不要拖延。'],
    ['a bill', '项目      数量    金额\n血常规    1       20.00'],
    ['a food label', '能量    1500    18%\n脂肪    12      20%\n钠      600     30%'],
    ['a timetable', '开放楼层    3    8-12'],
  ])('gives no rows for %s', (_, text) => {
    expect(parseRows(text)).toEqual([]);
  });

  it('reads a report that prints its price', () => {
    expect(parseRows('肌酐  70  57-97\n金额：15.00')).toEqual(['肌酐|70||57-97|normal']);
  });

  it('takes no number in a note for a test', () => {
    expect(
      parseRows(`
        肌酐    70    57-97
        葡萄糖 7.0 mmol/L 以上者，请到内分泌科复查。`),
    ).toEqual(['肌酐|70||57-97|normal']);
  });
});
