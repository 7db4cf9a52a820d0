import type { PhotoMode, PhotoReading } from '@/api/translationApi';

const getRowBox = (rowIndex: number) => ({
  x: 0.06,
  y: 0.24 + rowIndex * 0.11,
  width: 0.88,
  height: 0.07,
});

const ROW_DEFAULTS = { isMachineTranslated: false, isUncertain: false };
const NO_TABLES = {
  labRows: [],
  billRows: [],
  total: null,
  printedTotal: null,
  isTotalUncertain: false,
};

function createLines(pairs: string[][]) {
  return pairs.map(([src, kk], index) => ({ src, kk, isUnverified: false, box: getRowBox(index) }));
}

const LAB_CELLS = [
  ['钾 K', 'калий', '7.2', 'mmol/L', '3.5–5.5'],
  ['血红蛋白 HGB', 'гемоглобин', '104', 'g/L', '115-150'],
  ['白细胞计数 WBC', 'лейкоциттер саны', '6.1', '10^9/L', '3.5-9.5'],
  ['谷丙转氨酶 ALT', 'аланинаминотрансфераза', '28', 'U/L', '<40'],
];

const BILL_CELLS = [
  ['挂号费', 'тіркелу ақысы', '10'],
  ['西药费', 'дәрі ақысы', '25.5'],
];

/** Flags and totals are left out, since the app has to compute them itself. */
export const SAMPLE_PHOTO_READINGS: Record<PhotoMode, PhotoReading> = {
  general: {
    ...NO_TABLES,
    lines: createLines([
      ['取药窗口', 'Дәрі алу терезесі'],
      ['请先缴费，再凭处方取药。', 'Алдымен ақысын төлеп, содан кейін рецептпен дәрі алыңыз.'],
    ]),
  },
  lab: {
    ...NO_TABLES,
    lines: createLines(LAB_CELLS),
    labRows: LAB_CELLS.map(([item, kk, value, unit, range], index) => ({
      ...ROW_DEFAULTS,
      item,
      kk,
      value,
      unit,
      range,
      flag: null,
      valueKk: null,
      rangeKk: null,
      box: getRowBox(index),
    })),
  },
  bill: {
    ...NO_TABLES,
    lines: createLines(BILL_CELLS),
    billRows: BILL_CELLS.map(([name, kk, amount], index) => ({
      ...ROW_DEFAULTS,
      name,
      kk,
      qty: 1,
      amount: Number(amount),
      box: getRowBox(index),
    })),
  },
};
