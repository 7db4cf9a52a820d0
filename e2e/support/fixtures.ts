import { test as base } from '@playwright/test';

import type { Settings } from '@/storage/settings';

import { AppDriver } from './appDriver';

export interface AppOptions {
  settings: Partial<Settings>;
  /** Screenshot scenarios answer every request themselves, so they need no server. */
  isServerStubbed: boolean;
}

export const test = base.extend<AppOptions & { app: AppDriver }>({
  settings: [{ uiLang: 'en' }, { option: true }],
  isServerStubbed: [false, { option: true }],
  app: async ({ page, settings, isServerStubbed }, provideFixture, { project }) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page, settings, project.name.replace('screenshots-', ''));
    if (isServerStubbed) await app.stubEndpoint('/health', { engines: {}, database: 'ready' });

    await provideFixture(app);
    base.expect(pageErrors).toEqual([]);
  },
});

export const { expect } = test;
