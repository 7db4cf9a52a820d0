import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

import { resetOnErasure } from './erasure';
import { parseStoredData, writeStoredData, type StorageFormat } from './persistence';
import { raiseStorageAlert } from './storageAlerts';

interface ValueState<Value> {
  value: Value;
  isLoaded: boolean;
}

export interface ValueRepository<Value> {
  store: StoreApi<ValueState<Value>>;
  /** Rejects if the device's storage cannot be read. */
  loadValue: () => Promise<void>;
  /** Takes effect in memory at once, and resolves to whether the value was also stored. */
  saveValue: (value: Value) => Promise<boolean>;
}

/** One small value under one key. */
export function createValueRepository<Value extends object>(
  key: string,
  format: StorageFormat<Value>,
  defaultValue: Value,
): ValueRepository<Value> {
  const store = createStore<ValueState<Value>>(() => ({ value: defaultValue, isLoaded: false }));
  resetOnErasure(store);

  async function loadValue(): Promise<void> {
    const json = await AsyncStorage.getItem(key);
    if (store.getState().isLoaded) return;
    const value = json === null ? defaultValue : parseStoredData(json, format);
    if (value === null) raiseStorageAlert('unreadable');
    store.setState({ value: value ?? defaultValue, isLoaded: true });
  }

  function saveValue(value: Value): Promise<boolean> {
    store.setState({ value, isLoaded: true });
    return writeStoredData(key, value, format);
  }

  return { store, loadValue, saveValue };
}
