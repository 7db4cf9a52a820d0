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
  ['labelled items', '【成分】黄芩、连翘、金银花', '【性状】棕色颗粒'],
])('keeps %s apart', (_, ...lines) => {
  expect(parseLines(...lines)).toEqual(lines);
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
