import type { PinyinItem, TextbookPage } from '@tildes/domain/pinyin/lessons';

export function loadPinyinItems(): PinyinItem[] {
  return require('./generated/pinyinItems.json');
}

export function loadTextbook(): TextbookPage[] {
  return require('./generated/textbook.json');
}

export function getPinyinIllustration(name: string): string {
  return require('./generated/illustrations/pinyin.json')[name];
}
