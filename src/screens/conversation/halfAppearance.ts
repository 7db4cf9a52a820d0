import { createContext, useContext } from 'react';

import type { ControlVariant } from '@/components/controlColors';
import type { ColorName } from '@/theme/tokens';

interface HalfAppearance {
  isRotated: boolean;
  background: ColorName;
  /** Null means the user's bubble colour. */
  bubble: ColorName | null;
  text: ColorName;
  secondaryText: ColorName;
  highlight: ColorName;
  controlVariant: ControlVariant;
  microphoneVariant: ControlVariant;
}

export const TOP_HALF: HalfAppearance = {
  isRotated: true,
  background: 'primary',
  bubble: 'primaryRaised',
  text: 'onPrimary',
  secondaryText: 'onPrimarySecondary',
  highlight: 'onPrimary',
  controlVariant: 'inverse',
  microphoneVariant: 'secondary',
};

export const BOTTOM_HALF: HalfAppearance = {
  isRotated: false,
  background: 'card',
  bubble: null,
  text: 'text',
  secondaryText: 'textSecondary',
  highlight: 'accent',
  controlVariant: 'secondary',
  microphoneVariant: 'primary',
};

export const HalfContext = createContext(BOTTOM_HALF);

export function useHalfAppearance(): HalfAppearance {
  return useContext(HalfContext);
}
