import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { resetOnErasure } from '@/storage/erasure';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { MOTION_DURATION_MS, RADIUS, SHADOWS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Chip } from './Chip';

interface Toast {
  message: string;
  action?: {
    label: string;
    onPress: () => void;
    /** Called when the toast ends without the action having been pressed. */
    onExpire?: () => void;
  };
}

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 6000;
const MAX_SHORT_MESSAGE_LENGTH = 10;
/** Keeps a toast above the tab bar. */
const BOTTOM_OFFSET = 76;

const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
resetOnErasure(toastStore);

/** Shows a brief message in place of the current one. */
export function showToast(message: string, action?: Toast['action']): void {
  expireToast();
  toastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  toastStore.setState({ toast: null });
}

function expireToast(): void {
  toastStore.getState().toast?.action?.onExpire?.();
  hideToast();
}

export function ToastHost(): ReactNode {
  const { toast } = useStore(toastStore);
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) return;
    const isShort = !toast.action && toast.message.length <= MAX_SHORT_MESSAGE_LENGTH;
    const timer = setTimeout(expireToast, isShort ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[styles.toast, action ? styles.withAction : styles.passive]}
      >
        <AppText
          variant="label"
          color="onPrimary"
          style={action ? layoutStyles.fill : layoutStyles.shrink}
        >
          {message}
        </AppText>
        {action && (
          <Chip
            variant="inverse"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.card,
  },
  withAction: { minHeight: 52 },
  // At full width, a message alone would look like a primary button.
  passive: {
    alignSelf: 'center',
    maxWidth: '100%',
    backgroundColor: colors.textSecondary,
    pointerEvents: 'none',
  },
}));
