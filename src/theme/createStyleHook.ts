import { StyleSheet } from 'react-native';

import type { Colors } from './tokens';
import { useColors } from './useColors';

/** `StyleSheet.create` for styles that use theme colours. Each theme's sheet is built once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = stylesByTheme.get(colors) ?? StyleSheet.create<Styles>(buildStyles(colors));
    stylesByTheme.set(colors, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useColors());
  };
}
