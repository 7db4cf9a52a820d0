import type { ReactNode, RefObject } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DirectionView } from '@/components/DirectionView';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Called with true as soon as a drag begins. */
  onOpenChange: (isOpen: boolean) => void;
  ref: RefObject<SwipeableMethods | null>;
  children: ReactNode;
}

/** Reveals a delete button at the trailing edge. */
export function SwipeToDelete({
  onDelete,
  onOpenChange,
  ref,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { t, isRtl } = useI18n();
  const styles = useStyles();

  const renderButton = (): ReactNode => (
    <Touchable aria-label={t('common.delete')} onPress={onDelete} style={styles.button}>
      <Icon name="trash" color="onPrimary" />
    </Touchable>
  );

  // Swipeable takes its direction from I18nManager, which stays left to right.
  return (
    <DirectionView direction="ltr">
      <Swipeable
        ref={ref}
        onSwipeableOpenStartDrag={() => onOpenChange(true)}
        onSwipeableClose={() => onOpenChange(false)}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={isRtl ? renderButton : undefined}
        renderRightActions={isRtl ? undefined : renderButton}
      >
        <DirectionView direction={isRtl ? 'rtl' : 'ltr'} style={styles.content}>
          {children}
        </DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { backgroundColor: colors.card },
  button: {
    width: 78,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
}));
