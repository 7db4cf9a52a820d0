import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useExpoRecorder } from '@/services/audio/recorder';
import { ServicesProvider, type Adapters } from '@/services/ServicesProvider';
import { layoutStyles } from '@/theme/layoutStyles';

/**
 * Starts the app with an entry point's adapters. The recorder is added here because expo-audio
 * creates one only through a hook. `banner` is drawn below the app.
 */
export function registerApp(entryAdapters: Omit<Adapters, 'recorder'>, banner?: ReactNode): void {
  const routes = require.context('../../app');

  function App(): ReactNode {
    const recorder = useExpoRecorder();
    const adapters = useMemo(() => ({ ...entryAdapters, recorder }), [recorder]);
    return (
      <ServicesProvider adapters={adapters}>
        <View style={layoutStyles.fill}>
          <ExpoRoot context={routes} />
          {banner}
        </View>
      </ServicesProvider>
    );
  }

  // RootLayout hides the splash screen once the settings, which hold the PIN state, have loaded.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
