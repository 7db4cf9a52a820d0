import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="caption" weight="700" color="textHint" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
});
