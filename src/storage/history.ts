import { LANGUAGES } from '@tildes/domain/languages';
import { z } from 'zod';
import { useStore } from 'zustand';

import { getErasureSignal } from './erasure';
import { createRecordRepository } from './recordRepository';
import { raiseStorageAlert } from './storageAlerts';

/**
 * The longest entry takes about 30 kB, so a full History stays near 300 MB and leaves room for all
 * other data in the 512 MB database that plugins/withAsyncStorageSize.js configures on Android.
 */
export const MAX_HISTORY_ENTRIES = 10_000;

const historyEntrySchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  sourceLang: z.enum(LANGUAGES),
  targetLang: z.enum(LANGUAGES),
  sourceText: z.string(),
  resultText: z.string(),
  pinyin: z.string().nullable(),
  mode: z.enum(['text', 'voice', 'conversation', 'photo']),
  favourite: z.boolean(),
  isUnverified: z.boolean(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** The part of an entry that a translation supplies. */
export type SavedTranslation = Omit<HistoryEntry, 'createdAt' | 'favourite'>;

export const historyRepository = createRecordRepository(
  'history',
  { schema: historyEntrySchema },
  (entry) => entry.id,
);

function findHistoryEntry(id: string): HistoryEntry | undefined {
  return historyRepository.store.getState().records.get(id);
}

/** Adds a translation, or replaces the entry with its id. A full History alerts the user. */
export async function saveToHistory(translation: SavedTranslation): Promise<void> {
  const existingEntry = findHistoryEntry(translation.id);
  if (existingEntry) {
    await historyRepository.saveRecord({ ...existingEntry, ...translation });
    return;
  }

  const createdAt = new Date().toISOString();
  const erasureSignal = getErasureSignal();
  const entryCount = await historyRepository.countStoredRecords().catch(() => null);
  if (erasureSignal.aborted) return;

  if (entryCount === null) raiseStorageAlert('writeFailed');
  else if (entryCount >= MAX_HISTORY_ENTRIES) raiseStorageAlert('historyFull');
  else await historyRepository.saveRecord({ ...translation, createdAt, favourite: false });
}

export async function toggleFavourite(entry: HistoryEntry): Promise<void> {
  await historyRepository.saveRecord({ ...entry, favourite: !entry.favourite });
}

export function useHistoryEntry(id: string): HistoryEntry | undefined {
  return useStore(historyRepository.store, (state) => state.records.get(id));
}
