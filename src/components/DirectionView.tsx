import { LocaleDirContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface DirectionViewProps extends ViewProps {
  direction: 'ltr' | 'rtl';
}

/**
 * Sets the layout direction of its children, navigators included. `I18nManager.forceRTL` would need
 * a restart and could not give the halves of the Conversation screen different directions.
 */
export function DirectionView({ direction, style, ...viewProps }: DirectionViewProps): ReactNode {
  // The phone reads the `direction` style, and the browser preview the `dir` attribute.
  const directionProps = { dir: direction, style: [style, { direction }] };
  return (
    <LocaleDirContext value={direction}>
      <View {...viewProps} {...directionProps} />
    </LocaleDirContext>
  );
}

export function useIsRtlLayout(): boolean {
  return useContext(LocaleDirContext) === 'rtl';
}
