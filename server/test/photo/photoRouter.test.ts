import { MAX_IMAGE_BYTES } from '@tildes/domain/limits';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { createOcrPage } from '../../dev/createOcrPage';
import { createStandInEngine, STAND_IN_ENGINES } from '../../dev/standIns';
import { photoResponseSchema } from '../../src/photo/photoSchema';
import { runPhotoTask } from '../../src/photo/photoTask';
import { startTestServer } from '../support/startTestServer';

const IMAGE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

async function readPage(text: string, mode: string) {
  const runTranslation = vi.fn(STAND_IN_ENGINES.translation.run);
  const { http, logLines } = await startTestServer({
    engines: {
      photo: createStandInEngine((task) => runPhotoTask(async () => createOcrPage(text), task)),
      translation: createStandInEngine(runTranslation),
    },
  });
  const response = await http
    .post('/photo')
    .field('mode', mode)
    .attach('image', IMAGE, 'photo.jpg')
    .expect(200);
  const modelInputs = runTranslation.mock.calls.flatMap(([task]) =>
    task.sentences.map((sentence) => sentence.text),
  );
  return { ...photoResponseSchema.parse(response.body), modelInputs, logLines };
}

it('translates a known lab row without the model', async () => {
  const { labRows, modelInputs } = await readPage('钾  7.2  mmol/L  3.5-5.5', 'lab');
  expect(labRows).toMatchObject([
    { item: '钾', kk: 'калий', flag: 'high', isMachineTranslated: false },
  ]);
  expect(modelInputs).toEqual([]);
});

it('sends the model an unknown name, but not its value, unit or range', async () => {
  const { labRows, modelInputs } = await readPage('超氧化物歧化酶  180  U/mL  129-216', 'lab');
  expect(labRows[0].isMachineTranslated).toBe(true);
  expect(modelInputs.join('')).toMatch(/^超氧化物歧化酶[^\dU]*$/);
});

it("copies the patient's name instead of translating it", async () => {
  const { lines } = await readPage('姓名：王明远    性别男', 'lab');
  expect(lines[0].kk).toBe('аты-жөні: 王明远 жынысы ер');
});

it('writes capital numerals as digits', async () => {
  const { lines } = await readPage('合计(大写)伍元贰角', 'bill');
  expect(lines[0].kk).toBe('барлығы (жазумен) ¥5.20');
});

it('returns the sum as the total of a bill that prints none', async () => {
  expect(await readPage('挂号费  10\n西药费  25.5', 'bill')).toMatchObject({
    total: 35.5,
    printedTotal: null,
  });
});

it('gives each line its box as fractions of the image', async () => {
  const { lines } = await readPage('\n    出口', 'general');
  expect(lines[0].box).toEqual({ x: 0.5, y: 0.5833, width: 0.5, height: 0.3333 });
});

it.each(['general', 'lab', 'bill'])(
  'returns no lines for a blank image in %s mode',
  async (mode) => {
    expect(await readPage('', mode)).toMatchObject({
      lines: [],
      labRows: [],
      billRows: [],
      total: null,
    });
  },
);

it('logs none of the text', async () => {
  const { logLines } = await readPage('姓名：王明远', 'lab');
  expect(logLines.join('')).not.toContain('王明远');
});

it.each([
  ['an unknown mode', 'receipt', IMAGE, 400],
  ['a file that is not an image', 'lab', Buffer.from('%PDF-1.7'), 422],
  ['a file over the size limit', 'lab', Buffer.alloc(MAX_IMAGE_BYTES + 1), 413],
])('refuses %s', async (_, mode, file, expectedStatus) => {
  const { http } = await startTestServer();
  const response = await http.post('/photo').field('mode', mode).attach('image', file, 'photo.jpg');
  expect(response.status).toBe(expectedStatus);
});
