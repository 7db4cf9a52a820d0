import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';

import type { TranslationApi } from '@/api/translationApi';

import { AudioSession } from './audio/audioSession';
import type { Player } from './audio/player';
import type { Recorder } from './audio/recorder';
import type { SpeechSynthesizer } from './audio/speechSynthesizer';
import type { FileStore } from './fileStore';
import type { ImagePicker } from './imagePicker';
import type { Network } from './network';
import { useAppStateChange } from './useAppStateChange';

/** The server and the device features. An entry point or a test chooses the implementations. */
export interface Adapters {
  api: TranslationApi;
  network: Network;
  files: FileStore;
  imagePicker: ImagePicker;
  recorder: Recorder;
  player: Player;
  synthesizer: SpeechSynthesizer;
}

export interface Services extends Adapters {
  audio: AudioSession;
}

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

export function ServicesProvider({ adapters, children }: ServicesProviderProps): ReactNode {
  const services = useMemo(() => ({ ...adapters, audio: new AudioSession(adapters) }), [adapters]);
  const { audio } = services;

  useEffect(() => {
    void audio.refreshVoices();
  }, [audio]);
  // The user may have installed a voice while away.
  useAppStateChange('active', () => void audio.refreshVoices());
  // Both platforms would resume a recording on return, with a gap in the middle.
  useAppStateChange('background', () => {
    audio.stopRecording('interrupted');
    audio.stopPlayback();
  });

  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside a ServicesProvider.');
  return services;
}
