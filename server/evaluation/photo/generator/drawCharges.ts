import type { BillLayout } from './billLayouts';
import type { Random } from './random';

const CATEGORIES =
  '床位费 诊察费 检查费 化验费 治疗费 手术费 护理费 卫生材料费 西药费 中成药费 中草药费 一般诊疗费 输氧费 麻醉费 其他费用'.split(
    ' ',
  );

/** Category, name, unit and an optional specification. */
const DETAILS = [
  '西药费 阿莫西林胶囊 盒 0.25g*24粒',
  '西药费 0.9%氯化钠注射液 袋 250ml',
  '西药费 布洛芬缓释胶囊 盒 0.3g*20粒',
  '西药费 注射用头孢曲松钠 支 1g',
  '西药费 盐酸氨溴索口服溶液 瓶 100ml',
  '西药费 维生素B12注射液 支 1ml:0.5mg',
  '中成药费 连花清瘟颗粒 盒 6g*10袋',
  '中成药费 复方丹参滴丸 瓶 27mg*180丸',
  '化验费 血常规 次',
  '化验费 C反应蛋白测定 项',
  '化验费 血清丙氨酸氨基转移酶测定 项',
  '化验费 尿液分析 次',
  '检查费 十二通道常规心电图检查 次',
  '检查费 胸部CT平扫 部位',
  '检查费 腹部彩超 次',
  '治疗费 静脉输液 组',
  '治疗费 雾化吸入 次',
  '治疗费 静脉采血 次',
  '材料费 一次性使用输液器 套',
  '材料费 真空采血管 支',
].map((line) => line.split(' '));

export interface Charge {
  category: string;
  name: string;
  unit: string;
  specification: string;
  quantity: number;
  priceFen: number;
}

export function drawCharges(layout: BillLayout, random: Random): Charge[] {
  const drawPrice = (maxExponent: number): number => {
    const step = random.drawItem([1, 10, 100]);
    return Math.round(10 ** random.drawFloat(2, maxExponent) / step) * step;
  };
  if (layout.content === 'categories') {
    return random
      .drawItems(CATEGORIES, random.drawInteger(2, 3) * layout.groupCount)
      .map((name) => {
        const priceFen = layout.hasZeroRows && random.drawBoolean(0.25) ? 0 : drawPrice(6.4);
        return { category: name, name, unit: '', specification: '', quantity: 1, priceFen };
      });
  }
  const charges = random
    .drawItems(DETAILS, random.drawInteger(4, 11))
    .map(([category, name, unit, specification = '']) => ({
      category,
      name,
      unit,
      specification,
      quantity: random.drawItem([1, 1, 1, 2, 3, 6]),
      priceFen: drawPrice(4.6),
    }));
  return layout.hasRefund ? [...charges, { ...random.drawItem(charges), quantity: -1 }] : charges;
}
