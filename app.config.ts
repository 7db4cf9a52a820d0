import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the server's address, from TILDES_SERVER_URL, to the static configuration in app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.TILDES_SERVER_URL;
  if (serverUrl !== undefined && !serverUrl.startsWith('https://')) {
    throw new Error(`TILDES_SERVER_URL must start with https://, but is "${serverUrl}".`);
  }
  return { ...config, extra: { ...config.extra, serverUrl } };
}
