import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { getErasureSignal, resetOnErasure } from './erasure';
import {
  parseStoredData,
  removeStoredKeys,
  writeStoredData,
  type StorageFormat,
} from './persistence';
import { raiseStorageAlert } from './storageAlerts';

/** On a phone, `multiGet` takes time quadratic in its key count to remove duplicate keys. */
const READ_BATCH_SIZE = 500;

export interface RecordState<Item> {
  status: 'loading' | 'ready' | 'failed';
  /** By id. Until `status` is ready, it holds only the records saved since launch. */
  records: ReadonlyMap<string, Item>;
  /** Stored records that could not be parsed. They stay stored until all records are deleted. */
  unreadableCount: number;
}

export interface RecordRepository<Item> {
  store: StoreApi<RecordState<Item>>;
  /** Reads the stored records, unless they have been read. A failure sets `status`. */
  loadRecords: () => Promise<void>;
  /** Inserts or replaces. Takes effect in memory at once; resolves to whether it was stored. */
  saveRecord: (record: Item) => Promise<boolean>;
  deleteRecord: (id: string) => Promise<boolean>;
  deleteAllRecords: () => Promise<boolean>;
  listStoredIds: () => Promise<string[]>;
  countStoredRecords: () => Promise<number>;
}

/**
 * A collection with one key, `<name>/<id>`, for each record. Android cannot read back a value over
 * about 2 MB, and separate keys keep one corrupt record from affecting the others.
 */
export function createRecordRepository<Item>(
  name: string,
  format: StorageFormat<Item>,
  getId: (record: Item) => string,
): RecordRepository<Item> {
  const keyPrefix = `${name}/`;
  const store = createStore<RecordState<Item>>(() => ({
    status: 'loading',
    records: new Map(),
    unreadableCount: 0,
  }));
  resetOnErasure(store);

  async function listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  async function readRecords(): Promise<(Item | null)[]> {
    const keys = await listKeys();
    const records: (Item | null)[] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const pairs = await AsyncStorage.multiGet(keys.slice(start, start + READ_BATCH_SIZE));
      records.push(...pairs.map(([, json]) => parseStoredData(json ?? '', format)));
    }
    return records;
  }

  const isReady = (): boolean => store.getState().status === 'ready';

  async function loadRecords(): Promise<void> {
    if (isReady()) return;
    const erasureSignal = getErasureSignal();
    store.setState({ status: 'loading' });
    const parsedRecords = await readRecords().catch(() => null);
    if (erasureSignal.aborted || isReady()) return;
    if (parsedRecords === null) return store.setState({ status: 'failed' });

    const storedRecords = parsedRecords.filter((record) => record !== null);
    const storedEntries = storedRecords.map((record) => [getId(record), record] as const);
    store.setState(({ records }) => ({
      status: 'ready',
      records: new Map([...storedEntries, ...records]),
      unreadableCount: parsedRecords.length - storedRecords.length,
    }));
  }

  function saveRecord(record: Item): Promise<boolean> {
    store.setState(({ records }) => ({ records: new Map(records).set(getId(record), record) }));
    return writeStoredData(keyPrefix + getId(record), record, format);
  }

  async function deleteRecord(id: string): Promise<boolean> {
    if (!(await removeStoredKeys([keyPrefix + id]))) return false;
    const records = new Map(store.getState().records);
    records.delete(id);
    store.setState({ records });
    return true;
  }

  async function deleteAllRecords(): Promise<boolean> {
    const keys = await listKeys().catch(() => raiseStorageAlert('writeFailed'));
    if (!keys || !(await removeStoredKeys(keys))) return false;
    store.setState({ status: 'ready', records: new Map(), unreadableCount: 0 });
    return true;
  }

  async function listStoredIds(): Promise<string[]> {
    return (await listKeys()).map((key) => key.slice(keyPrefix.length));
  }

  async function countStoredRecords(): Promise<number> {
    return (await listKeys()).length;
  }

  return {
    store,
    loadRecords,
    saveRecord,
    deleteRecord,
    deleteAllRecords,
    listStoredIds,
    countStoredRecords,
  };
}

/** Subscribes to a repository and loads it on first use. */
export function useRecords<Item>(repository: RecordRepository<Item>): RecordState<Item> {
  useEffect(() => {
    void repository.loadRecords();
  }, [repository]);
  return useStore(repository.store);
}
