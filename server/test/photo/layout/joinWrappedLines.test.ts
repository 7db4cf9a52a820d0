import { expect, it } from 'vitest';
import { createOcrPage } from '../../../dev/createOcrPage';
import { parsePage } from '../../../src/photo/parsePage';

function parseLines(...lines: string[]) {
  return parsePage(createOcrPage(lines.join('\n')), 'general').lines.map(({ src }) => src);
}

it('joins a sentence that wraps', () => {
  expect(parseLines('口服，成人一次两片，一日', '三次，饭后服用。')).toEqual([
    '口服，成人一次两片，一日三次，饭后服用。',
  ]);
});

it.each([
  ['short signs', '不可漂白', '悬挂晾干'],
  ['finished sentences', '请在医师指导下购买和使用。', '孕妇禁用。'],
  ['bulleted items', '①空腹抽血、留取尿液标本', '②领取报告、复诊'],
  ['a salutation and its text', '尊敬的各位患者及家属朋友们：', '门诊今日停诊。'],
  ['a bracketed remark and the next line', '（每人限购两盒，售完为止）', '凭处方购买'],
  ['rows of a menu', '红烧牛肉面、卤蛋套餐28元', '西红柿鸡蛋面、小菜18元'],
  ['form fields and a note', '检验者：李明审核者：王芳', '仅对本标本负责。'],
  ['labelled items', '【成分】黄芩、连翘、金银花', '【性状】棕色颗粒'],
])('keeps %s apart', (_, ...lines) => {
  expect(parseLines(...lines)).toEqual(lines);
});

it('keeps a heading apart from the indented paragraph below it', () => {
  expect(parseLines('关于调整门诊就诊时间的通知', '    因设备检修，门诊停诊。')).toHaveLength(2);
});

it('joins a line that justification has split into boxes', () => {
  expect(
    parseLines('因设备检修，本院将从2024', '年 3 月 12   日起暂停夜间', '门诊，敬请谅解。'),
  ).toEqual(['因设备检修，本院将从2024年3月12日起暂停夜间门诊，敬请谅解。']);
});

it('keeps the cells of a table apart across the same gap', () => {
  expect(parseLines('内科门诊   二楼', '外科门诊   三楼')).toHaveLength(4);
});

it('joins a wrapped line that ends in 如下：', () => {
  expect(parseLines('因设备检修，现将有关事项', '通知如下：')).toHaveLength(1);
});

it('joins each column separately', () => {
  expect(
    parseLines(
      '口服，成人一次两片，一日      密封，置于阴凉干燥处妥善',
      '三次。                        保存。',
    ),
  ).toEqual(['口服，成人一次两片，一日三次。', '密封，置于阴凉干燥处妥善保存。']);
});

it('omits text that is not Chinese', () => {
  expect(parseLines('EXIT 12')).toEqual([]);
});
