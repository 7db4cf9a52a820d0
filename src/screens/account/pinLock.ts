import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { createStore, useStore } from 'zustand';

import { resetOnErasure } from '@/storage/erasure';
import { getSettings, updateSettings, useSettings } from '@/storage/settings';

export const PIN_LENGTH = { min: 4, max: 8 };
export const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_SECONDS = 60;

const NO_FAILED_ATTEMPTS = { failedTries: 0, lockUntil: null };

const unlockStore = createStore(() => ({ isUnlocked: false }));
resetOnErasure(unlockStore);

/** Returns `<salt>:<SHA-256 of the salt and the PIN>`. */
async function hashPin(pin: string, salt: string): Promise<string> {
  return `${salt}:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin)}`;
}

export function getLockoutEnd(): string {
  return new Date(Date.now() + LOCKOUT_SECONDS * 1000).toISOString();
}

export function getLockoutSeconds(lockUntil: string | null, now: number): number {
  return lockUntil === null ? 0 : Math.max(0, Math.ceil((Date.parse(lockUntil) - now) / 1000));
}

/** Checks `pin` under the attempt limit, and unlocks the app if it is right. */
export async function verifyPin(pin: string): Promise<boolean> {
  const { pinHash, failedTries, lockUntil } = getSettings();
  if (pinHash === null || getLockoutSeconds(lockUntil, Date.now()) > 0) return false;

  const [salt] = pinHash.split(':');
  if ((await hashPin(pin, salt)) === pinHash) {
    unlockStore.setState({ isUnlocked: true });
    await updateSettings(NO_FAILED_ATTEMPTS);
    return true;
  }
  await updateSettings(
    failedTries + 1 < MAX_FAILED_ATTEMPTS
      ? { failedTries: failedTries + 1, lockUntil: null }
      : { failedTries: 0, lockUntil: getLockoutEnd() },
  );
  return false;
}

/** Sets the PIN, or removes it when `pin` is null. Resolves to whether that was stored. */
export async function savePin(pin: string | null): Promise<boolean> {
  const pinHash = pin === null ? null : await hashPin(pin, randomUUID());
  unlockStore.setState({ isUnlocked: true });
  return updateSettings({ pinHash, ...NO_FAILED_ATTEMPTS });
}

export function useIsLocked(): boolean {
  const hasPin = useSettings((settings) => settings.pinHash !== null);
  return !useStore(unlockStore).isUnlocked && hasPin;
}
