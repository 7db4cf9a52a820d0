import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** On a small phone, screens omit what is only decorative or repeated. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
