import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { MOTION_DURATION_MS } from '@/theme/tokens';

const BUTTON_WIDTH = 78;
const DRAG_THRESHOLD = 12;
const TIMING = { duration: MOTION_DURATION_MS };

interface SwipeToDeleteProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

/**
 * Reveals a delete button at the trailing edge. The library's Swipeable does not serve, because it
 * takes its direction from I18nManager, which stays left to right.
 */
export function SwipeToDelete({
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { t, isRtl } = useI18n();
  const styles = useStyles();
  const openOffset = isRtl ? BUTTON_WIDTH : -BUTTON_WIDTH;
  const openFraction = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, openFraction]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeX }) => {
      openFraction.set(clamp(openFraction.get() + changeX / openOffset, 0, 1));
    })
    .onEnd(({ translationX }) => {
      const shouldOpen = translationX / openOffset > 0;
      openFraction.set(withTiming(shouldOpen ? 1 : 0, TIMING));
      scheduleOnRN(onOpenChange, shouldOpen);
    });

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: openFraction.get() * openOffset }],
  }));
  // A covered button would show as a red fringe at the list's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() > 0 ? 1 : 0 }));

  return (
    <View>
      <Animated.View style={[styles.background, visibilityStyle]}>
        <Touchable
          aria-label={t('common.delete')}
          aria-hidden={!isOpen}
          onPress={onDelete}
          style={styles.button}
        >
          <Icon name="trash" color="onPrimary" />
        </Touchable>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.content, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { backgroundColor: colors.card },
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: BUTTON_WIDTH,
    backgroundColor: colors.error,
  },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
