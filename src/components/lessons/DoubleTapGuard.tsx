import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches just after it mounts. It wraps buttons that replace a pressed one, which would
 * otherwise receive the second tap of a double tap.
 */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View collapsable={false} {...viewProps} style={[style, isBlocking && styles.blocking]} />;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
