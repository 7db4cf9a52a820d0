import { StyleSheet } from 'react-native';

/** One-property styles that many components need. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  rotated: { transform: [{ rotate: '180deg' }] },
});
