import type { HistoryEntry } from '@/storage/history';

export function createHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: 'entry',
    createdAt: new Date().toISOString(),
    sourceLang: 'kk-Cyrl',
    targetLang: 'zh',
    sourceText: 'Дәріхана қайда?',
    resultText: '药店在哪里？',
    pinyin: 'yào diàn zài nǎ lǐ',
    mode: 'text',
    favourite: false,
    isUnverified: false,
    ...overrides,
  };
}
