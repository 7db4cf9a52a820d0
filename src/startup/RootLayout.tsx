import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadStatusView } from '@/components/LoadStatusView';
import { Screen } from '@/components/Screen';
import { LockScreen } from '@/screens/account/LockScreen';
import { useIsLocked } from '@/screens/account/pinLock';
import { useFeedbackRetry } from '@/screens/feedback/feedbackQueue';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { useSettings } from '@/storage/settings';

import { AppFrame } from './AppFrame';
import { useFileRecovery } from './useFileRecovery';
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

function Navigator(): ReactNode {
  useFileRecovery();
  // By default iOS 26 goes back on a swipe anywhere, which competes with swipe to delete.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}

/** While the app is locked no navigator exists, so no link can open a screen behind the lock. */
function GuardedNavigator(): ReactNode {
  const isLocked = useIsLocked();
  const isFirstLaunch = useSettings((settings) => settings.uiLang === null);

  if (isLocked) return <LockScreen />;
  if (isFirstLaunch) return <WelcomeScreen />;
  return <Navigator />;
}

export function RootLayout(): ReactNode {
  const { status, retryStartup } = useStartup();
  useFeedbackRetry();

  if (status === 'loading') return null;
  if (status === 'failed') return <ErrorScreen retry={retryStartup} />;
  return (
    <AppFrame>
      <GuardedNavigator />
    </AppFrame>
  );
}
