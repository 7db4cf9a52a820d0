import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardPaddedView } from './KeyboardPaddedView';
import { LanguageScope } from './LanguageScope';
import { Row } from './Row';

export interface SheetProps {
  onClose: () => void;
  /** Turns the sheet to face someone across the desk. */
  isRotated?: boolean;
}

interface SheetContentProps extends SheetProps {
  title: string;
  /** Stays visible above the scrolling children. */
  header?: ReactNode;
  /** Stays visible below the scrolling children and above the keyboard. */
  footer?: ReactNode;
  /** Keeps the height steady while the children change. */
  isFullHeight?: boolean;
  /** The children scroll back to the top when this changes. */
  contentKey?: string;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  isRotated = false,
  header,
  footer,
  isFullHeight = false,
  contentKey,
  children,
}: SheetContentProps): ReactNode {
  const { t, language } = useI18n();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [farInset, nearInset] = isRotated ? [bottom, top] : [top, bottom];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A modal is a new native root, which does not inherit the layout direction. */}
      <LanguageScope
        language={language}
        style={[styles.backdrop, isRotated && layoutStyles.rotated]}
      >
        <KeyboardPaddedView>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[!isFullHeight && layoutStyles.fill, { minHeight: farInset + SPACING.lg }]}
          />
          <Animated.View
            entering={FadeInDown.duration(MOTION_DURATION_MS)}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, isFullHeight && layoutStyles.fill, { paddingBottom: nearInset }]}
          >
            <Row style={styles.section}>
              <AppText role="heading" variant="heading" style={layoutStyles.fill}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {header && <View style={styles.section}>{header}</View>}
            <ScrollView
              key={contentKey}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.section}>{footer}</View>}
          </Animated.View>
        </KeyboardPaddedView>
      </LanguageScope>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.page,
  },
  section: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
}));
