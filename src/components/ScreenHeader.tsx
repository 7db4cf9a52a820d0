import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface HeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** A screen opened by a deep link has nothing beneath it, so it returns to the first tab. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="pageTitle" style={layoutStyles.fill}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

export function BackHeader({ title, children }: HeaderProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      <AppText role="heading" variant="cardTitle" align="center" style={layoutStyles.fill}>
        {title}
      </AppText>
      <Row style={styles.trailing}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg },
  trailing: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
});
