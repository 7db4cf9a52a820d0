import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface HeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

interface BackHeaderProps extends HeaderProps {
  /** Turns the title into a button that opens a choice. */
  titleAction?: { label: string; onPress: () => void };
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

export function BackHeader({ title, titleAction, children }: BackHeaderProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      {titleAction ? (
        <Touchable
          aria-label={`${titleAction.label}: ${title}`}
          onPress={titleAction.onPress}
          style={styles.titleButton}
        >
          <AppText variant="cardTitle" align="center" style={layoutStyles.shrink}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={18} color="accent" />
        </Touchable>
      ) : (
        <AppText role="heading" variant="cardTitle" align="center" style={layoutStyles.fill}>
          {title}
        </AppText>
      )}
      <Row style={styles.trailing}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg },
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  trailing: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
});
