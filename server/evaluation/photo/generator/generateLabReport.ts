import type { ExpectedLabRow } from '../scoreDocuments';
import { drawLabResults, type LabResult } from './drawLabResults';
import { drawDate, drawHospitalName, drawPersonName, drawSerialNumber } from './formFields';
import type { LabLayout } from './labLayouts';
import { LAB_PANELS } from './labPanels';
import type { Random } from './random';
import { Sheet } from './sheet';
import { createTable, drawTable, wrapText } from './table';

const MAX_NAME_LENGTH = 8;
const MIN_SHEET_WIDTH = 44;
const TABLE_TOP = 9.6;

export function generateLabReport(
  layout: LabLayout,
  random: Random,
): { sheet: Sheet; labRows: ExpectedLabRow[] } {
  const sex = random.drawItem(['男', '女']);
  const results = drawLabResults(LAB_PANELS[random.drawItem(layout.panels)], sex, random).map(
    (result) =>
      layout.longNames === 'truncated'
        ? { ...result, name: result.name.slice(0, MAX_NAME_LENGTH) }
        : result,
  );
  const separator = random.drawItem(['-', '--', '～', '~', ' - ']);
  const records = results.map((result, index) => ({
    ...formatFields(result, layout, separator),
    number: String(index + 1),
    method: random.drawItem(['速率法', '比色法', '计算法', '电极法']),
    previousValue: random.drawItem(results).value,
  }));
  const table = createTable(layout.columns, records, {
    columnGap: layout.columnGap ?? 1.2,
    rowPitch: random.drawFloat(1.35, 2),
    hasGrid: layout.hasGrid,
  });

  const secondPanelWidth = { filled: table.width, empty: table.width, cutOff: 4, none: 0 }[
    layout.secondPanel ?? 'none'
  ];
  const sheet = new Sheet(Math.max(MIN_SHEET_WIDTH, table.width + secondPanelWidth + 4), random);
  const firstPanelLength =
    layout.secondPanel === 'filled' ? Math.ceil(results.length * 0.55) : results.length;
  const bottom = drawTable(
    sheet,
    { ...table, rows: table.rows.slice(0, firstPanelLength) },
    2,
    TABLE_TOP,
  );
  if (layout.secondPanel === 'cutOff') {
    drawTable(
      sheet,
      { ...table, rows: table.rows.toReversed().slice(2) },
      sheet.width - 4,
      TABLE_TOP + 0.6,
    );
  } else if (layout.secondPanel) {
    drawTable(
      sheet,
      { ...table, rows: table.rows.slice(firstPanelLength) },
      2 + table.width,
      TABLE_TOP,
    );
    sheet.addLine(1.85 + table.width, TABLE_TOP + 0.5, 1.85 + table.width, bottom);
  }
  drawForm(sheet, sex, bottom + 1, random);
  return {
    sheet,
    labRows: results.map(({ name, code, value, flag }) => ({ item: name, code, value, flag })),
  };
}

function formatFields(
  { name, code, unit, value, flag, references }: LabResult,
  layout: LabLayout,
  separator: string,
): Record<string, string> {
  const [high, low] = layout.marks ?? ['↑', '↓'];
  return {
    name: layout.longNames === 'wrapped' ? wrapText(name, MAX_NAME_LENGTH) : name,
    code,
    unit,
    value,
    mark: { high, low, normal: '' }[flag ?? 'normal'],
    range: references.join('\n').replace(/(?<=[\d%])-/g, separator),
  };
}

function drawForm(sheet: Sheet, sex: string, bottom: number, random: Random): void {
  const hospital = drawHospitalName(random);
  const date = drawDate(random);
  sheet.addText(`${hospital}检验报告单`, sheet.width / 2, 3.4, { anchor: 'middle', size: 1.6 });
  sheet.addFields(
    [
      `姓名：${drawPersonName(random)}`,
      `性别：${sex}`,
      `年龄：${random.drawInteger(19, 80)}岁`,
      `病历号：${drawSerialNumber(random)}`,
    ],
    5.8,
  );
  sheet.addFields(
    [
      '科室：内科',
      `床号：${random.drawInteger(1, 40)}`,
      '标本类型：血清',
      `样本号：${random.drawInteger(1, 300)}`,
    ],
    7.4,
  );
  sheet.addRule(TABLE_TOP - 1.4);
  sheet.addRule(bottom);
  sheet.addFields(
    [
      `采样时间：${date} 08:15`,
      `检验者：${drawPersonName(random)}`,
      `审核者：${drawPersonName(random)}`,
    ],
    bottom + 1.5,
  );
  sheet.addFields(['本报告仅对所检标本负责，如有疑问请于3日内联系。'], bottom + 3.1);
  if (random.drawBoolean(0.5)) {
    sheet.addStamp(
      hospital,
      '检验专用章',
      sheet.width * random.drawFloat(0.4, 0.85),
      bottom - 1,
      random.drawFloat(-30, 30),
    );
  }
}
