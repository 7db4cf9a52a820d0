import { expect, it } from 'vitest';
import { createOcrPage } from '../../../dev/createOcrPage';
import { rotatePoint, type Point } from '../../../src/inference/ocr/region';
import { groupRows } from '../../../src/photo/layout/groupRows';
import { straightenPage } from '../../../src/photo/layout/straightenPage';
import { getText } from '../../../src/photo/layout/textSpan';

const ROWS = [...'abcdefgh'].map((letter) =>
  [1, 2, 3, 4].map((column) => letter.repeat(8) + column),
);

function distortPage(mapPoint: (point: Point) => Point) {
  const page = createOcrPage(ROWS.map((cells) => cells.join(' '.repeat(16))).join('\n'));
  const boxes = page.boxes.map((box) => {
    const [center, next] = [mapPoint(box), mapPoint({ x: box.x + 1, y: box.y })];
    return {
      ...box,
      x: center.x,
      y: center.y,
      angle: Math.atan2(next.y - center.y, next.x - center.x),
    };
  });
  return { ...page, boxes: boxes.toReversed(), angle: boxes[0].angle };
}

it.each<[string, (point: Point) => Point]>([
  ['skewed', (point) => rotatePoint(point, 0.1)],
  ['sideways', (point) => rotatePoint(point, Math.PI / 2)],
  ['upside-down', (point) => rotatePoint(point, Math.PI)],
  ['foreshortened', ({ x, y }) => ({ x, y: y * (1 + x / 3000) })],
  ['curled', ({ x, y }) => ({ x, y: y + (x / 100) ** 2 })],
])('rebuilds the rows of a %s page', (_, mapPoint) => {
  expect(groupRows(straightenPage(distortPage(mapPoint))).map(getText)).toEqual(
    ROWS.map((cells) => cells.join('\t')),
  );
});

it('keeps one copy of a character that two boxes share', () => {
  const page = createOcrPage('百分比  比 38.3');
  page.boxes[1].x -= 40;
  expect(groupRows(straightenPage(page)).map(getText)).toEqual(['百分比\t 38.3']);
});
