import { computeSum } from '../../../src/inference/ocr/statistics';
import type { ExpectedBill } from '../scoreDocuments';
import type { BillLayout } from './billLayouts';
import { drawCharges, type Charge } from './drawCharges';
import { formatCapitalAmount } from './formatCapitalAmount';
import { drawDate, drawHospitalName, drawPersonName, drawSerialNumber } from './formFields';
import type { Random } from './random';
import { Sheet } from './sheet';
import { createTable, drawTable, wrapText } from './table';

const MIN_SHEET_WIDTH = 48;
const SUBTOTAL_PANEL_WIDTH = 13;
const TABLE_TOP = 9.6;
const FORM_COLORS = ['#1c1c22', '#a8562e', '#c8463c', '#2d6a4a'];

export function generateBill(layout: BillLayout, random: Random): ExpectedBill & { sheet: Sheet } {
  const charges = drawCharges(layout, random);
  const style = {
    columnGap: layout.columnGap ?? 1.5,
    rowPitch: random.drawFloat(1.3, 1.9),
    hasGrid: layout.hasGrid,
    headingColor: random.drawItem(FORM_COLORS),
    rowOffset: layout.hasGrid ? 0 : random.drawFloat(-0.3, 0.5),
  };
  const table = createTable(
    layout.columns,
    charges.map((charge) => formatFields(charge, layout, random)),
    style,
  );
  const subtotals = [...new Set(charges.map(({ category }) => category))].map((name) => ({
    name,
    amount: formatAmount(sumAmounts(charges.filter(({ category }) => category === name))),
  }));
  for (const { name, amount } of layout.subtotals === 'above' ? subtotals.toReversed() : []) {
    const row = table.headings.map((heading) => (heading === '金额' ? amount : '')).with(0, name);
    table.rows.splice(
      charges.findIndex(({ category }) => category === name),
      0,
      row,
    );
  }

  const left = 2 + (layout.subtotals === 'leftPanel' ? SUBTOTAL_PANEL_WIDTH : 0);
  const sheet = new Sheet(
    Math.max(MIN_SHEET_WIDTH, left + layout.groupCount * table.width + 2),
    random,
  );
  if (layout.subtotals === 'leftPanel') {
    drawTable(
      sheet,
      createTable({ 项目: '{name}', 金额: '{amount}' }, subtotals, { ...style, rowPitch: 1.6 }),
      2,
      TABLE_TOP,
    );
  }
  const groupLength = Math.ceil(table.rows.length / layout.groupCount);
  const bottoms = Array.from({ length: layout.groupCount }, (_, index) => {
    const rows = table.rows.slice(index * groupLength, (index + 1) * groupLength);
    return drawTable(sheet, { ...table, rows }, left + index * table.width, TABLE_TOP);
  });

  const totalFen = sumAmounts(charges);
  drawHeader(sheet, layout.title, style.headingColor, random);
  if (!layout.isTotalOmitted)
    drawFooter(sheet, totalFen, Math.max(...bottoms) + 3.5, style.headingColor, random);
  return {
    sheet,
    total: totalFen / 100,
    billRows: charges.map((charge) => ({ name: charge.name, amount: sumAmounts([charge]) / 100 })),
  };
}

function sumAmounts(charges: Charge[]): number {
  return computeSum(charges.map(({ quantity, priceFen }) => quantity * priceFen));
}

function formatAmount(fen: number): string {
  return (Math.round(fen) / 100).toLocaleString('en-US', { minimumFractionDigits: 2 });
}

function formatFields(charge: Charge, layout: BillLayout, random: Random): Record<string, string> {
  const share = random.drawItem([0, 0, 0.1, 1]);
  return {
    name: wrapText(charge.name, layout.wrapLength ?? Infinity),
    unit: charge.unit,
    specification: charge.specification,
    code: drawSerialNumber(random).replace(/^00/, random.drawItem(['XA', '25'])),
    quantity: String(charge.quantity),
    price: formatAmount(charge.priceFen),
    precisePrice: `${formatAmount(charge.priceFen)}00`,
    amount: formatAmount(sumAmounts([charge])),
    copayment: formatAmount(share * sumAmounts([charge])),
    share: `${100 * share}%`,
    grade: share === 0 ? '无自付' : '有自付',
  };
}

function drawHeader(sheet: Sheet, title: string, color: string, random: Random): void {
  sheet.addText(`医疗${title}`, sheet.width / 2, 3.4, { anchor: 'middle', size: 1.6, color });
  sheet.addFields(
    [
      `票据号码：${drawSerialNumber(random)}`,
      '医疗机构类型：综合医院',
      `开票日期：${drawDate(random)}`,
    ],
    5.8,
  );
  sheet.addFields(
    [
      `姓名：${drawPersonName(random)}`,
      '医保类型：职工医保',
      `住院天数：${random.drawInteger(1, 20)}`,
    ],
    7.4,
  );
  sheet.addRule(TABLE_TOP - 1.4, color);
}

function drawFooter(
  sheet: Sheet,
  totalFen: number,
  y: number,
  color: string,
  random: Random,
): void {
  const insuredFen = Math.round(totalFen * random.drawFloat(0, 0.8));
  const prepaidFen = Math.ceil(totalFen / 50_000) * 50_000;
  const formatLines = (amounts: Record<string, number>): string[] =>
    Object.entries(amounts).map(([label, fen]) => `${label}：${formatAmount(fen)}`);
  const printedY = y + random.drawFloat(-0.4, 0.4);
  sheet.addRule(y - 1.6, color);
  sheet.addText('合计(大写)', 2, y, { color });
  sheet.addText(formatCapitalAmount(totalFen), 8, printedY);
  sheet.addText('(小写)', 28, y, { color });
  sheet.addText(`￥${formatAmount(totalFen)}`, 32, printedY);
  sheet.addFields(
    formatLines({ 统筹合计: insuredFen, 个人账户支付: 0, 个人自付: totalFen - insuredFen }),
    y + 2,
  );
  sheet.addFields(
    formatLines({
      预缴金额: prepaidFen,
      补缴金额: 0,
      退费金额: prepaidFen - totalFen + insuredFen,
    }),
    y + 3.7,
  );
  const hospital = drawHospitalName(random);
  sheet.addFields([`收款单位：${hospital}`, `收款人：${drawPersonName(random)}`], y + 6);
  sheet.addStamp(
    hospital,
    '收费专用章',
    random.drawFloat(10, 38),
    y + random.drawFloat(-3, 2),
    random.drawFloat(-30, 30),
  );
}
