import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { expoFileStore } from '@/services/fileStore';
import { createExpoAdapters } from '@/startup/createExpoAdapters';
import { registerApp } from '@/startup/registerApp';

import { browserCameraPermission } from './browserCameraPermission';
import { browserFileStore } from './browserFileStore';
import { ServerBanner } from './ServerBanner';

const isBrowser = Platform.OS === 'web';

// On a phone, localhost is the phone. The server runs on the computer that serves the bundle.
const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${hostname}:3000`;

// In a browser, expo-audio leaves play() unhandled, and it rejects when a clip is stopped at once.
function ignoreInterruptedPlayback(event: PromiseRejectionEvent): void {
  if (!/^AbortError: The play\(\) request/.test(String(event.reason))) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

if (isBrowser) addEventListener('unhandledrejection', ignoreInterruptedPlayback, { capture: true });

const adapters = createExpoAdapters(serverUrl, isBrowser ? browserFileStore : expoFileStore);
const imagePicker = { ...adapters.imagePicker, ...(isBrowser && browserCameraPermission) };

registerApp({ ...adapters, imagePicker }, <ServerBanner serverUrl={serverUrl} />);
