import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { KeyboardPaddedView } from './KeyboardPaddedView';

interface ScreenProps {
  /** A `TabHeader` or a `BackHeader`. */
  header?: ReactNode;
  /**
   * `scroll` pads and scrolls the children, and `fixed` only pads them. `bare` does neither, for a
   * virtualised list that pads its own content.
   */
  layout?: 'scroll' | 'fixed' | 'bare';
  /** Stays within reach of the thumb, below the children and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: page colour, safe areas, margins and keyboard avoidance. */
export function Screen({ header, layout = 'scroll', footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.page, safeAreaStyle]}>
      <KeyboardPaddedView>
        {header}
        {layout === 'scroll' ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[layoutStyles.fill, layout === 'fixed' && styles.content]}>{children}</View>
        )}
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </KeyboardPaddedView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    gap: SPACING.md,
  },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xl },
  footer: { paddingTop: SPACING.sm },
}));
