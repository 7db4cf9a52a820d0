import type { PhotoMode, PhotoReading } from '@/api/translationApi';

import { SAMPLE_PHOTO_READINGS } from '../../test/samplePhotoReadings';
import type { AppDriver } from '../support/appDriver';
import { chooseDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';

async function readDocument(app: AppDriver, mode: PhotoMode, overrides?: Partial<PhotoReading>) {
  await app.stubEndpoint('/photo', { ...SAMPLE_PHOTO_READINGS[mode], ...overrides });
  await chooseDocument(app, mode);
}

test('photo results', async ({ app, page }) => {
  await app.openRoute('/photo');
  await app.captureScreen('photo-empty');

  const labRows = SAMPLE_PHOTO_READINGS.lab.labRows.map((row, index) => ({
    ...row,
    isUncertain: index === 3,
  }));
  await readDocument(app, 'lab', { labRows });
  await expect(page.getByText('7.2')).toBeVisible();
  await app.captureScreen('photo-lab');
  await page.getByText(/^\u2066?4\u2069? /).click();
  await app.captureScreen('photo-viewer');
  await app.pressControl('common.close');
  await page.getByText('7.2').click();
  await app.captureScreen('photo-row');
  await app.pressControl('common.close');
  await app.pressControl('common.back');

  await readDocument(app, 'bill', { printedTotal: 45.5 });
  await app.captureScreen('photo-bill');
  await app.pressControl('common.back');
  await readDocument(app, 'general');
  await app.captureScreen('photo-general');
  await page.getByRole('button', { name: app.t('photo.mode') }).click();
  await app.stallEndpoint('/photo');
  await app.pressControl('photo.mode-bill');
  await app.captureScreen('photo-mode');
  await app.pressControl('common.close');
  await app.pressControl('common.back');
  await app.captureScreen('photo');
});

test('a photo without a result', async ({ app, page }) => {
  await app.openRoute('/photo');
  await app.stallEndpoint('/photo');
  await chooseDocument(app, 'bill');
  await app.captureScreen('photo-reading');
  await app.pressControl('common.cancel');
  await app.captureScreen('photo-failed');
  await app.stubEndpoint('/photo', { ...SAMPLE_PHOTO_READINGS.general, lines: [] });
  await app.pressControl('common.retry');
  await expect(page.getByRole('alert')).toHaveText(app.t('photo.noText'));
  await app.captureScreen('photo-no-text');
});

test('a photo with too much text', async ({ app, page }) => {
  await app.openRoute('/photo');
  await app.stubEndpoint('/photo', {}, 413);
  await chooseDocument(app, 'lab');
  await expect(page.getByRole('alert')).toHaveText(app.t('photo.error-tooLarge'));
  await app.captureScreen('photo-too-much-text');
});

test('Photo with the camera denied', async ({ app, page }) => {
  await app.openRoute('/photo');
  await app.denyCamera();
  await app.pressControl('photo.camera');
  await expect(page.getByRole('alert')).toHaveText(app.t('photo.cameraDenied'));
  await app.captureScreen('photo-camera-denied');
});
