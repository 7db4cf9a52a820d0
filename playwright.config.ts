import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { APP_PORT, MICROPHONE_FILE, SERVER_PORT } from './e2e/support/environment';
import type { AppOptions } from './e2e/support/fixtures';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

const SCREENSHOT_VARIANTS = [
  ...(['en', 'zh', 'kk-Cyrl', 'kk-Arab'] as const).flatMap((uiLang) => [
    { name: uiLang, viewport: REGULAR_PHONE, settings: { uiLang } },
    { name: `${uiLang}-xl`, viewport: SMALL_PHONE, settings: { uiLang, fontSize: 'XL' as const } },
  ]),
  {
    name: 'eye-comfort',
    viewport: REGULAR_PHONE,
    settings: { uiLang: 'kk-Cyrl' as const, eyeCare: true },
  },
];

const BROWSER_BUILD_SERVER = {
  // Without --clear, Metro reuses the server address that an earlier build inlined.
  command: `expo export --clear --output-dir dist --platform web dev && serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT}`,
  env: { EXPO_PUBLIC_SERVER_URL: `http://localhost:${SERVER_PORT}`, NO_UPDATE_CHECK: '1' },
  port: APP_PORT,
  timeout: 600_000,
};

const API_SERVER = {
  command: 'npx tsx dev/main.ts',
  cwd: 'server',
  env: { PORT: String(SERVER_PORT) },
  url: `http://localhost:${SERVER_PORT}/health`,
  timeout: 600_000,
};

export default defineConfig<AppOptions>({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  // With APP_URL, the tests use a running `npm run dev` instead.
  webServer: process.env.APP_URL ? [] : [BROWSER_BUILD_SERVER, API_SERVER],
  use: {
    baseURL: process.env.APP_URL ?? `http://localhost:${APP_PORT}`,
    viewport: REGULAR_PHONE,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}%noloop`,
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', workers: 1 },
    { name: 'benchmark', testDir: 'e2e/benchmark', use: { isServerStubbed: true } },
    ...SCREENSHOT_VARIANTS.map(({ name, viewport, settings }) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: { viewport, settings, isServerStubbed: true },
    })),
  ],
});
