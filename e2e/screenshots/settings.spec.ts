import type { MessageKey } from '@/i18n/formatMessage';

import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';

async function openRow(app: AppDriver, key: MessageKey) {
  await app.page
    .getByRole('button', { name: app.t(key) })
    .first()
    .click();
}

async function enterPin(app: AppDriver, pin: string) {
  for (const digit of pin) await app.getControl(digit).click();
  await app.pressControl('account.submitPin');
}

test('Settings and its pages', async ({ app, page }) => {
  await app.openRoute('/settings');
  await app.captureScreen('settings');
  await page.getByText(app.t('options.lessonVoice')).scrollIntoViewIfNeeded();
  await app.captureScreen('settings-learning');

  const pages = { voices: 'settings.voices', help: 'help.title', about: 'about.title' } as const;
  for (const [name, key] of Object.entries(pages)) {
    await openRow(app, key);
    await app.captureScreen(`settings-${name}`);
    await app.pressControl('common.back');
  }

  await openRow(app, 'account.deleteAccount');
  await app.captureScreen('settings-delete-account');
  await app.pressControl('common.cancel');

  await app.stubEndpoint('/feedback', {}, 503);
  await openRow(app, 'feedback.title');
  await page.getByRole('textbox').first().fill(app.t('help.question-voice'));
  await app.pressControl('feedback.send');
  await expect(page.getByText(app.t('feedback.queued'), { exact: true })).toBeAttached();
  await app.captureScreen('settings-feedback');
});

test('the PIN lock', async ({ app, page }) => {
  await app.openRoute('/pin');
  await app.captureScreen('pin');
  await app.pressControl('account.setPin');
  await enterPin(app, '1234');
  await app.captureScreen('pin-new');
  await enterPin(app, '1234');
  await expect(page.getByText(app.t('account.pinSaved'))).toBeVisible();

  await page.reload();
  await app.getControl('1').click();
  await app.captureScreen('lock');
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(app, '0000');
  await app.captureScreen('lock-countdown');
  await app.pressControl('account.forgotPin');
  await app.captureScreen('lock-forgotten');
});
