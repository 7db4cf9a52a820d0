import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { raiseStorageAlert } from './storageAlerts';

/** Describes stored data. Every key holds the JSON `{ version, data }`. */
export interface StorageFormat<Data> {
  schema: z.ZodType<Data>;
  /** `migrations[i]` upgrades data from version `i + 1`. The current version is `length + 1`. */
  migrations?: ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

/** Returns null if `json` is corrupt or does not fit the schema after migration. */
export function parseStoredData<Data>(json: string, format: StorageFormat<Data>): Data | null {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(json));
    const pendingMigrations = (format.migrations ?? []).slice(version - 1);
    return format.schema.parse(pendingMigrations.reduce((value, migrate) => migrate(value), data));
  } catch {
    return null;
  }
}

async function reportFailedWrite(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    raiseStorageAlert('writeFailed');
    return false;
  }
}

/** Resolves to false, and alerts the user, if the device refused the write. */
export function writeStoredData<Data>(
  key: string,
  data: Data,
  format: StorageFormat<Data>,
): Promise<boolean> {
  const version = (format.migrations?.length ?? 0) + 1;
  return reportFailedWrite(AsyncStorage.setItem(key, JSON.stringify({ version, data })));
}

/** Resolves to false, and alerts the user, if the device refused the removal. */
export function removeStoredKeys(keys: readonly string[]): Promise<boolean> {
  // Android rejects an empty key list.
  if (keys.length === 0) return Promise.resolve(true);
  return reportFailedWrite(AsyncStorage.multiRemove(keys));
}
