import { describe, expect, it } from 'vitest';
import { createOcrPage } from '../../../dev/createOcrPage';
import { straightenPage } from '../../../src/photo/layout/straightenPage';
import { findTermByCodeAndName } from '../../../src/photo/names/findMisreadTerm';
import { TERMS } from '../../../src/photo/names/glossaryIndex';
import { translateName } from '../../../src/photo/names/translateName';

function translateText(text: string) {
  return translateName(straightenPage(createOcrPage(text))[0]).kk;
}

function getGlossaryName(zh: string) {
  return TERMS.filter((term) => term.zh === zh)[0].kk;
}

describe('translateName', () => {
  it.each([
    ['谷丙转氨酶', '丙氨酸氨基转移酶'],
    ['ALT', '丙氨酸氨基转移酶'],
    ['血红蛋自', '血红蛋白'],
    ['直接胆红索?', '直接胆红素'],
    ['酸性粒细胞百分比', '嗜酸性粒细胞百分比'],
    ['嗜碱性粒细胞百分', '嗜碱性粒细胞百分比'],
    ['血清总胆固醇测定(酶法)', '总胆固醇'],
  ])('matches %s to %s', (text, zh) => {
    expect(translateText(text)).toBe(getGlossaryName(zh));
  });

  it.each([
    '血清锂?',
    '地?红蛋白',
    '问?接胆红素',
    '戊?肝抗体',
    '尿?淀粉酶',
    '头孢克烯',
    '葡萄糖(服糖后)',
  ])('matches %s to no other test', (text) => {
    expect(translateText(text)).toBeNull();
  });

  it('copies a code that names several tests', () => {
    expect(translateText('PCT')).toBe('PCT');
  });

  it('keeps a Latin qualifier', () => {
    expect(translateText('乙肝核心抗体IgM')).toBe(`${getGlossaryName('乙肝核心抗体')} (IgM)`);
  });

  it('gives different glossary terms different keys', () => {
    const namesByKey = new Map(TERMS.map(({ key, kk }) => [key, kk]));
    expect(TERMS.filter(({ key, kk }) => namesByKey.get(key) !== kk)).toEqual([]);
  });
});

describe('findTermByCodeAndName', () => {
  it('accepts a code beside an unlisted form of its name', () => {
    expect(findTermByCodeAndName('ALT', '丙氨酸氨基转换酶')?.zh).toBe('丙氨酸氨基转移酶');
  });

  it.each([
    ['K', '24小时尿钾'],
    ['ALB', '异常淋巴'],
  ])('refuses %s beside %s', (code, name) => {
    expect(findTermByCodeAndName(code, name)).toBeUndefined();
  });
});
