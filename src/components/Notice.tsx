import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING, type StatusColor } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';
import { useIsShortWindow } from './useIsShortWindow';

interface NoticeProps {
  message: string;
  color?: StatusColor;
  icon?: IconName;
  /** For a notice that is always on the screen. */
  isCompact?: boolean;
  /** Whether a screen reader speaks the message when it appears. Errors do by default. */
  isAnnounced?: boolean;
  /** Chips that offer the next step. */
  children?: ReactNode;
}

export function Notice({
  message,
  color = 'warning',
  icon = 'information-circle',
  isCompact = false,
  isAnnounced = color === 'error',
  children,
}: NoticeProps): ReactNode {
  const backgroundColor = useColors()[`${color}Tint`];
  const isSmall = useIsShortWindow() || isCompact;
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={[styles.notice, isSmall && styles.compact, { backgroundColor }]}>
      <Row gap={10}>
        <Icon name={icon} color={color} />
        <AppText
          role="alert"
          variant={isSmall ? 'caption' : 'label'}
          weight="500"
          color={color}
          style={layoutStyles.fill}
        >
          {message}
        </AppText>
      </Row>
      {children && <Row style={layoutStyles.wrap}>{children}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, gap: SPACING.sm, borderRadius: RADIUS.control },
  compact: { paddingVertical: SPACING.sm },
});
