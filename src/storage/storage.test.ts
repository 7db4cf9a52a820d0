import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createHistoryEntry } from '../../test/createHistoryEntry';
import { eraseStoredData, resetStores } from './erasure';
import { historyRepository, MAX_HISTORY_ENTRIES, saveToHistory } from './history';
import { parseStoredData } from './persistence';
import { getSettings, loadSettings, updateSettings } from './settings';
import { subscribeToStorageAlerts } from './storageAlerts';

const storage = jest.mocked(AsyncStorage);
const onAlert = jest.fn();
subscribeToStorageAlerts(onAlert);

test('only the migrations after the stored version run', () => {
  const migrations = [(data: unknown) => `${data} to 2`, (data: unknown) => `${data} to 3`];
  const json = JSON.stringify({ version: 2, data: 'from 2' });
  expect(parseStoredData(json, { schema: z.string(), migrations })).toBe('from 2 to 3');
});

test('a write that the device refuses alerts the user', async () => {
  storage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await updateSettings({ fontSize: 'L' })).toBe(false);
  expect(onAlert).toHaveBeenCalledWith('writeFailed');
});

describe('settings', () => {
  test('survive a restart', async () => {
    await updateSettings({ fontSize: 'XL' });
    resetStores();
    await loadSettings();
    expect(getSettings().fontSize).toBe('XL');
  });

  test('keep their other fields when one is invalid', async () => {
    const data = { fontSize: 'huge', speechRate: 1.5 };
    await storage.setItem('settings', JSON.stringify({ version: 1, data }));
    await loadSettings();
    expect(getSettings()).toMatchObject({ fontSize: 'M', speechRate: 1.5 });
  });
});

describe('History', () => {
  test('loads the other entries when one is corrupt', async () => {
    await historyRepository.saveRecord(createHistoryEntry({ id: 'intact' }));
    await storage.setItem('history/corrupt', '{"version":1,"da');
    resetStores();
    await historyRepository.loadRecords();
    const { records, unreadableCount } = historyRepository.store.getState();
    expect({ ids: [...records.keys()], unreadableCount }).toEqual({
      ids: ['intact'],
      unreadableCount: 1,
    });
  });

  test('loads more entries than one read batch holds', async () => {
    for (let index = 0; index < 501; index++) {
      await historyRepository.saveRecord(createHistoryEntry({ id: String(index) }));
    }
    resetStores();
    await historyRepository.loadRecords();
    expect(historyRepository.store.getState().records.size).toBe(501);
  });

  test('alerts the user when it cannot be cleared', async () => {
    storage.getAllKeys.mockRejectedValueOnce(new Error('I/O error'));
    expect(await historyRepository.deleteAllRecords()).toBe(false);
    expect(onAlert).toHaveBeenCalledWith('writeFailed');
  });

  test('when full refuses a new entry and says so', async () => {
    const keys = Array.from({ length: MAX_HISTORY_ENTRIES }, (_, index) => `history/${index}`);
    storage.getAllKeys.mockResolvedValueOnce(keys);
    await saveToHistory(createHistoryEntry());
    expect(storage.setItem).not.toHaveBeenCalled();
    expect(onAlert).toHaveBeenCalledWith('historyFull');
  });

  test('writes nothing for a save that an erasure overtook', async () => {
    await Promise.all([saveToHistory(createHistoryEntry()), eraseStoredData()]);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
