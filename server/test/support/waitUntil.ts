import { vi } from 'vitest';

/** The default timeout of `vi.waitUntil`, one second, is too short for a loaded machine. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 50_000, interval: 20 });
}
