import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';

const storeResetters: (() => void)[] = [];
let erasureController = new AbortController();

/** Returns `store` to its initial state whenever the user's data is erased. */
export function resetOnErasure<State>(store: StoreApi<State>): void {
  storeResetters.push(() => store.setState(store.getInitialState(), true));
}

/**
 * Aborts when the user's data is next erased. Work that outlives its screen takes this signal when
 * it starts and checks it before writing, so that nothing reappears after the erasure.
 */
export function getErasureSignal(): AbortSignal {
  return erasureController.signal;
}

/** Drops everything held in memory, as a restart does. */
export function resetStores(): void {
  erasureController.abort();
  erasureController = new AbortController();
  storeResetters.forEach((resetStore) => resetStore());
}

/** Removes every stored key. Rejects, with the stores unchanged, if the device refuses. */
export async function eraseStoredData(): Promise<void> {
  erasureController.abort();
  try {
    // On iOS, clear() rejects when the storage directory does not exist yet.
    const keys = await AsyncStorage.getAllKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  } finally {
    erasureController = new AbortController();
  }
  resetStores();
}
