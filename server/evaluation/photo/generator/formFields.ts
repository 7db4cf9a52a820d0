import type { Random } from './random';

export function drawPersonName(random: Random): string {
  return (
    random.drawItem([...'赵钱孙周吴郑冯陈']) +
    random.drawItem(['明远', '晓岚', '子墨', '静', '海峰'])
  );
}

export function drawHospitalName(random: Random): string {
  return (
    random.drawItem(['青岚市', '松溪河县', '云杉州']) +
    random.drawItem(['人民医院', '中心医院', '第二医院'])
  );
}

export function drawDate(random: Random): string {
  return `202${random.drawInteger(0, 6)}-0${random.drawInteger(1, 9)}-${random.drawInteger(10, 28)}`;
}

export function drawSerialNumber(random: Random): string {
  return `00${random.drawInteger(10_000_000, 99_999_999)}`;
}
