import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

const { name, slug, scheme, version, backgroundColor } = expo;

// Native projects are built from the root configuration, so this one holds only what Metro serves.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  backgroundColor,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  platforms: ['ios', 'android', 'web'],
};

export default config;
