import { useEffect, useSyncExternalStore } from 'react';

import { updateSettings, useSettings } from '@/storage/settings';

import { getLockoutEnd, getLockoutSeconds, LOCKOUT_SECONDS } from './pinLock';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down the seconds for which PIN input stays locked. */
export function useLockoutSeconds(): number {
  const lockUntil = useSettings((settings) => settings.lockUntil);
  const seconds = useSyncExternalStore(subscribeToClock, () =>
    getLockoutSeconds(lockUntil, Date.now()),
  );

  // A clock that was set back must not lock the owner out for longer than one lockout.
  useEffect(() => {
    if (seconds > LOCKOUT_SECONDS) void updateSettings({ lockUntil: getLockoutEnd() });
  }, [seconds]);

  return seconds;
}
