export interface BillLayout {
  title: string;
  /** Headings, each with its cell's template. A field's name in braces stands for its text. */
  columns: Record<string, string>;
  /** How many times the columns repeat across the page. */
  groupCount: number;
  content: 'categories' | 'details';
  /** Where category subtotals are printed in addition to the details. */
  subtotals?: 'above' | 'leftPanel';
  columnGap?: number;
  wrapLength?: number;
  hasZeroRows?: boolean;
  hasRefund?: boolean;
  hasGrid?: boolean;
  isTotalOmitted?: boolean;
}

const NAME_AND_AMOUNT = { 收费项目: '{name}', 金额: '{amount}' };

export const BILL_LAYOUTS: Record<string, BillLayout> = {
  twoGroups: {
    title: '门诊收费票据',
    columns: NAME_AND_AMOUNT,
    groupCount: 2,
    content: 'categories',
    columnGap: 5,
  },
  threeGroups: {
    title: '住院收费票据',
    columns: NAME_AND_AMOUNT,
    groupCount: 3,
    content: 'categories',
    columnGap: 2.5,
    hasGrid: true,
  },
  fiveTouchingGroups: {
    title: '住院收费票据',
    columns: NAME_AND_AMOUNT,
    groupCount: 5,
    content: 'categories',
    columnGap: 0.2,
    hasZeroRows: true,
  },
  colonPairs: {
    title: '门诊收费收据',
    columns: { 项目: '{name}:{amount}' },
    groupCount: 3,
    content: 'categories',
  },
  subtotalsAbove: {
    title: '门诊收费票据',
    columns: {
      '项目/规格': '{name} {specification}',
      单价: '{precisePrice}',
      '数量/单位': '{quantity}{unit}',
      金额: '{amount}',
      等级: '{grade}',
    },
    groupCount: 2,
    content: 'details',
    subtotals: 'above',
    columnGap: 0.8,
  },
  subtotalPanel: {
    title: '门(急)诊收费票据',
    columns: {
      项目编码: '{code}',
      名称: '{name}',
      数量: '{quantity}.00',
      单价: '{price}',
      '金额(元)': '{amount}',
    },
    groupCount: 1,
    content: 'details',
    subtotals: 'leftPanel',
  },
  electronic: {
    title: '门诊收费票据(电子)',
    columns: {
      项目名称: '{name}',
      '数量/单位': '{quantity}.00 {unit}',
      '金额(元)': '{amount}',
      备注: '',
    },
    groupCount: 2,
    content: 'details',
    wrapLength: 8,
  },
  itemized: {
    title: '住院费用清单',
    columns: {
      编码: '{code}',
      项目名称: '{name}',
      规格: '{specification}',
      单位: '{unit}',
      单价: '{price}',
      数量: '{quantity}',
      金额: '{amount}',
      自付比例: '{share}',
    },
    groupCount: 1,
    content: 'details',
    hasRefund: true,
    hasGrid: true,
  },
  copayment: {
    title: '门诊收费票据',
    columns: { 项目: '{name}', 数量: '{quantity}', 金额: '{amount}', 自理自费: '{copayment}' },
    groupCount: 2,
    content: 'details',
  },
  noTotal: {
    title: '门诊费用清单',
    columns: { 项目: '{name}', 数量: '{quantity}', 金额: '{amount}' },
    groupCount: 1,
    content: 'details',
    columnGap: 8,
    isTotalOmitted: true,
  },
};
