import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/**
 * Keeps its children above the keyboard. Edge-to-edge Android does not resize the window, so both
 * platforms need padding. Android also reports a hidden keyboard's position without the system
 * bars, which would leave their height as padding, so the view is disabled while there is none.
 */
export function KeyboardPaddedView({ children }: { children: ReactNode }): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isKeyboardVisible} style={layoutStyles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
