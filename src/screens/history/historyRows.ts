import { createSearchKey } from '@tildes/domain/searchKey';

import type { HistoryEntry } from '@/storage/history';

export type HistoryFilter = 'all' | 'favourites';

export interface HistoryRow {
  entry: HistoryEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

const searchKeys = new WeakMap<HistoryEntry, string>();

function getSearchKey(entry: HistoryEntry): string {
  const searchKey =
    searchKeys.get(entry) ??
    createSearchKey(`${entry.sourceText}|${entry.resultText}|${entry.pinyin ?? ''}`);
  searchKeys.set(entry, searchKey);
  return searchKey;
}

/** Filters sorted entries and marks where each local day begins and ends. */
export function buildHistoryRows(
  sortedEntries: HistoryEntry[],
  filter: HistoryFilter,
  query: string,
): HistoryRow[] {
  const queryKey = createSearchKey(query);
  const entries = sortedEntries
    .filter((entry) => filter === 'all' || entry.favourite)
    .filter((entry) => queryKey === '' || getSearchKey(entry).includes(queryKey));
  const days = entries.map((entry) => new Date(entry.createdAt).setHours(0, 0, 0, 0));

  return entries.map((entry, index) => ({
    entry,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}
