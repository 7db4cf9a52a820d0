import type { LAB_PANELS } from './labPanels';

export interface LabLayout {
  panels: (keyof typeof LAB_PANELS)[];
  /** Headings, each with its cell's template. A field's name in braces stands for its text. */
  columns: Record<string, string>;
  /** How the space to the right of the first panel is used. */
  secondPanel?: 'filled' | 'empty' | 'cutOff';
  longNames?: 'wrapped' | 'truncated';
  marks?: [high: string, low: string];
  /** Ems between columns. */
  columnGap?: number;
  hasGrid?: boolean;
}

export const LAB_LAYOUTS: Record<string, LabLayout> = {
  twoPanels: {
    panels: ['bloodCount'],
    columns: {
      检验项目: '{number} {name}',
      结果: '{value} {mark}',
      参考范围: '{range}',
      单位: '{unit}',
    },
    secondPanel: 'filled',
  },
  touchingCells: {
    panels: ['bloodCount'],
    columns: { 项目: '{number}{name}', 结果: '{value}{mark}', 参考值: '{range}', 单位: '{unit}' },
    secondPanel: 'filled',
    longNames: 'truncated',
    columnGap: 0.25,
  },
  twoPanelsWithCodes: {
    panels: ['chemistry'],
    columns: {
      代号: '{code}',
      项目名称: '{name}',
      结果: '{value}',
      '': '{mark}',
      单位: '{unit}',
      参考区间: '{range}',
    },
    secondPanel: 'filled',
    columnGap: 0.7,
  },
  emptySecondPanel: {
    panels: ['coagulation'],
    columns: { 项目: '{number} {name}', 结果: '{mark}{value}', 单位: '{unit}', 参考值: '{range}' },
    secondPanel: 'empty',
  },
  neighboringPage: {
    panels: ['chemistry', 'thyroid'],
    columns: { 项目: '{name}', 结果: '{value}', 单位: '{unit}', 参考值: '{range} {mark}' },
    secondPanel: 'cutOff',
  },
  grid: {
    panels: ['chemistry'],
    columns: {
      序号: '{number}',
      代号: '{code}',
      项目: '{name}',
      结果: '{value}{mark}',
      参考值: '{range}',
      单位: '{unit}',
    },
    hasGrid: true,
  },
  latinNames: {
    panels: ['thyroid'],
    columns: { 项目: '{code}', 结果: '{value} {mark}', 参考范围: '{range}{unit}' },
    columnGap: 13,
  },
  unitInValue: {
    panels: ['thyroid', 'coagulation'],
    columns: {
      检验项目: '{name}({code})',
      测定值: '{value} {unit}',
      提示: '{mark}',
      参考范围: '{range}',
    },
    marks: ['H', 'L'],
    columnGap: 3,
  },
  wrappedNames: {
    panels: ['bloodCount', 'chemistry'],
    columns: {
      项目名称: '{name}',
      缩写: '{code}',
      结果: '{value} {mark}',
      参考区间: '{range}',
      单位: '{unit}',
      方法: '{method}',
    },
    longNames: 'wrapped',
    marks: ['H', 'L'],
    columnGap: 2,
  },
  previousResult: {
    panels: ['chemistry', 'coagulation'],
    columns: {
      项目: '*{name}',
      参考范围: '{range}',
      前次结果: '{previousValue}',
      结果: '{value}',
      提示: '{mark}',
      单位: '{unit}',
    },
    columnGap: 2,
  },
  qualitative: {
    panels: ['urine'],
    columns: {
      序号: '{number}',
      项目: '{name}',
      结果: '{value} {mark}',
      单位: '{unit}',
      参考值: '{range}',
    },
    columnGap: 4,
  },
  populations: {
    panels: ['hormones'],
    columns: { 项目: '{name}', 结果: '{value} {mark}', 单位: '{unit}', 参考范围: '{range}' },
    columnGap: 4,
  },
};
