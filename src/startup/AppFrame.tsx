import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LanguageScope } from '@/components/LanguageScope';
import { showToast, ToastHost } from '@/components/Toast';
import { formatMessage } from '@/i18n/formatMessage';
import { useSettings } from '@/storage/settings';
import { subscribeToStorageAlerts } from '@/storage/storageAlerts';
import { layoutStyles } from '@/theme/layoutStyles';

/** Surrounds every screen with the interface language, gestures and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const language = useSettings((settings) => settings.uiLang ?? 'en');

  useEffect(() => {
    void hideSplashScreen();
  }, []);

  useEffect(
    () => subscribeToStorageAlerts((alert) => showToast(formatMessage(language, `shell.${alert}`))),
    [language],
  );

  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <LanguageScope language={language} style={layoutStyles.fill}>
        {children}
        <ToastHost />
      </LanguageScope>
    </GestureHandlerRootView>
  );
}
