import Constants from 'expo-constants';

import { expoFileStore } from '@/services/fileStore';
import { createExpoAdapters } from '@/startup/createExpoAdapters';
import { registerApp } from '@/startup/registerApp';

const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
if (typeof serverUrl !== 'string') {
  throw new Error('This build has no server address. Set TILDES_SERVER_URL and build again.');
}

registerApp(createExpoAdapters(serverUrl, expoFileStore));
