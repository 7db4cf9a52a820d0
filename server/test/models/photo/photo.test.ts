import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { startLoopbackServer } from '../../../dev/startLoopbackServer';
import { generateDocument } from '../../../evaluation/photo/generator/generateDocument';
import { photographSheet } from '../../../evaluation/photo/generator/photographSheet';
import { Random } from '../../../evaluation/photo/generator/random';
import { Sheet } from '../../../evaluation/photo/generator/sheet';

const { client, close } = await startLoopbackServer(['photo']);
afterAll(close);

const LAB_TABLE = [
  ['项目', '结果', '单位', '参考范围'],
  ['钾', '7.2', 'mmol/L', '3.5–5.5'],
];

function createSheet(rows: string[][]) {
  const sheet = new Sheet(32, new Random('sheet'));
  rows.forEach((cells, index) => sheet.addFields(cells, 3 + 2 * index));
  return sheet;
}

it('acceptance 6: a lab report photo with 7.2 against 3.5–5.5 is flagged high', async () => {
  const image = await photographSheet(createSheet(LAB_TABLE), new Random('lab'));
  const { labRows } = await client.readPhoto(image, 'lab');
  expect(labRows).toMatchObject([
    { item: '钾', kk: 'калий', value: '7.2', range: '3.5-5.5', flag: 'high' },
  ]);
});

it('acceptance 7: a bill photo with 10 and 25.5 and no printed total gives 35.5', async () => {
  const sheet = createSheet([
    ['项目', '金额'],
    ['挂号费', '10'],
    ['西药费', '25.5'],
  ]);
  const response = await client.readPhoto(await photographSheet(sheet, new Random('bill')), 'bill');
  expect(response).toMatchObject({
    billRows: [{ amount: 10 }, { amount: 25.5 }],
    printedTotal: null,
    total: 35.5,
  });
});

it.each([90, 180, 270, 35])(
  'returns a box that holds the row of a page turned by %i degrees',
  async (degrees) => {
    const image = await sharp(createSheet(LAB_TABLE).renderSvg(30))
      .rotate(degrees, { background: 'white' })
      .png()
      .toBuffer();
    const { width, height } = await sharp(image).metadata();
    const [{ box, flag }] = (await client.readPhoto(image, 'lab')).labRows;
    // The value's centre lies 186 pixels left of the upright page's centre and 34 below it.
    const angle = (degrees * Math.PI) / 180;
    const x = 0.5 + (-186 * Math.cos(angle) - 34 * Math.sin(angle)) / width;
    const y = 0.5 + (-186 * Math.sin(angle) + 34 * Math.cos(angle)) / height;
    expect(flag).toBe('high');
    expect(Math.abs(box.x + box.width / 2 - x)).toBeLessThan(box.width / 2);
    expect(Math.abs(box.y + box.height / 2 - y)).toBeLessThan(box.height / 2);
  },
);

it('gives no flag to a value that its printed arrow contradicts', async () => {
  const sheet = createSheet([
    ['项目', '结果', '提示', '参考范围'],
    ['红细胞压积', '89.2', '↓', '42.0~49.0'],
  ]);
  const { labRows } = await client.readPhoto(
    await sharp(sheet.renderSvg(30)).png().toBuffer(),
    'lab',
  );
  expect(labRows).toMatchObject([{ value: '89.2', flag: null, isUncertain: true }]);
});

it('reads the total of a stamped bill', async () => {
  const { image, total } = await generateDocument('threeGroups', 1);
  expect(await client.readPhoto(image, 'bill')).toMatchObject({
    printedTotal: total,
    isTotalUncertain: false,
  });
});

it.each([
  [1, 1, 'lab'],
  [900, 600, 'general'],
  [9000, 2, 'bill'],
] as const)('finds no text in a blank %i × %i image in %s mode', async (width, height, mode) => {
  const image = await sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .png()
    .toBuffer();
  expect((await client.readPhoto(image, mode)).lines).toEqual([]);
});
