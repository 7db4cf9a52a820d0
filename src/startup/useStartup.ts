import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { loadSettings } from '@/storage/settings';
import { FONT_ASSETS } from '@/theme/fonts';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads the fonts and the settings. Nothing may be drawn without the settings' PIN state. */
export function useStartup(): { status: StartupStatus; retryStartup: () => void } {
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    Promise.all([loadSettings(), loadFonts({ ...FONT_ASSETS, ...Ionicons.font })]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status]);

  return { status, retryStartup: () => setStatus('loading') };
}
