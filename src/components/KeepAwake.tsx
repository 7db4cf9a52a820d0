import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from locking for as long as it is mounted. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
