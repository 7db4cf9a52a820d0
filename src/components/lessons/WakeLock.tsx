import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

/** Keeps the screen on while it is mounted, because playback stops when the screen locks. */
export function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
