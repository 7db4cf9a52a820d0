import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `targetState`. */
export function useAppStateChange(
  targetState: 'active' | 'background',
  listener: () => void,
): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === targetState) listener();
    });
    return () => subscription.remove();
  }, [targetState, listener]);
}
