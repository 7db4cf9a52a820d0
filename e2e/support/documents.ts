import sharp from 'sharp';

import type { PhotoMode } from '@/api/translationApi';

import { SAMPLE_PHOTO_READINGS } from '../../test/samplePhotoReadings';
import type { AppDriver } from './appDriver';

const { general, lab, bill } = SAMPLE_PHOTO_READINGS;
const COLUMN_OFFSETS = [90, 560, 740, 960];

const DOCUMENTS: Record<PhotoMode, { title: string; rows: string[][] }> = {
  general: { title: '门诊药房', rows: [[], ...general.lines.map((line) => [line.src])] },
  lab: {
    title: '检验报告单',
    rows: [
      ['项目', '结果', '单位', '参考范围'],
      ...lab.labRows.map((row) => [row.item, row.value, row.unit, row.range]),
    ],
  },
  bill: {
    title: '门诊收费票据',
    rows: [
      ['项目名称', '数量', '', '金额'],
      ...bill.billRows.map((row) => [row.name, `${row.qty}`, '', row.amount.toFixed(2)]),
    ],
  },
};

/** Draws the sample reading of `mode`, with each row where the sample's box says it is. */
function renderDocument(mode: PhotoMode) {
  const { title, rows } = DOCUMENTS[mode];
  const cells = rows.flatMap((row, rowIndex) =>
    row.map(
      (text, index) =>
        `<text x="${COLUMN_OFFSETS[index]}" y="${144 + rowIndex * 88}">${text.replace('<', '&lt;')}</text>`,
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" font-family="Noto Sans CJK SC" font-size="34">
    <rect width="1200" height="800" fill="#F4F1EA"/>
    <text x="600" y="72" font-size="46" text-anchor="middle">${title}</text>
    <path d="M70 100H1130M70 166H1130M70 700H1130" stroke="#444" stroke-width="2"/>${cells.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Selects `mode` on the Photo tab and picks a matching document from the library. */
export async function chooseDocument(app: AppDriver, mode: PhotoMode) {
  await app.pressControl(`photo.mode-${mode}`);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('photo.library');
  await (
    await fileChooser
  ).setFiles({ name: 'document.jpg', mimeType: 'image/jpeg', buffer: await renderDocument(mode) });
  await app.getControl(app.t('photo.deletePhoto')).waitFor();
}
