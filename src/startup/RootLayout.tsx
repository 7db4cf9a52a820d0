import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadStatusView } from '@/components/LoadStatusView';
import { Screen } from '@/components/Screen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { useSettings } from '@/storage/settings';

import { AppFrame } from './AppFrame';
import { useStartup } from './useStartup';

/** Shown when start-up or rendering fails. The error is not reported anywhere. */
export function ErrorScreen({ retry }: { retry: () => void }): ReactNode {
  return (
    <AppFrame>
      <Screen>
        <LoadStatusView status="failed" onRetry={retry} />
      </Screen>
    </AppFrame>
  );
}

export function RootLayout(): ReactNode {
  const { status, retryStartup } = useStartup();
  const isFirstLaunch = useSettings((settings) => settings.uiLang === null);

  if (status === 'loading') return null;
  if (status === 'failed') return <ErrorScreen retry={retryStartup} />;
  return (
    <AppFrame>
      {isFirstLaunch ? <WelcomeScreen /> : <Stack screenOptions={{ headerShown: false }} />}
    </AppFrame>
  );
}
