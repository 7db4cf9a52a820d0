import type { HistoryEntry } from '@/storage/history';

import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { getSampleText, SAMPLES } from './sampleTurns';

function createHistoryStorage(app: AppDriver) {
  const modes = ['voice', 'conversation', 'conversation', 'text'] as const;
  const entries = Object.values(SAMPLES).map((sample, index): HistoryEntry => {
    const [sourceLang, targetLang] =
      index % 2 ? (['zh', app.kazakhScript] as const) : ([app.kazakhScript, 'zh'] as const);
    return {
      id: String(index),
      createdAt: new Date(
        Date.now() - index * 420_000 - (index > 2 ? 86_400_000 : 0),
      ).toISOString(),
      sourceLang,
      targetLang,
      sourceText: getSampleText(sample, sourceLang),
      resultText: getSampleText(sample, targetLang),
      pinyin: targetLang === 'zh' ? sample.pinyin : null,
      mode: modes[index],
      favourite: index === 0,
      isUnverified: sample === SAMPLES.dose,
    };
  });
  return Object.fromEntries(entries.map((entry) => [`history/${entry.id}`, entry]));
}

test('History without entries', async ({ app, page }) => {
  await app.openRoute('/history');
  await expect(page.getByText(app.t('history.empty'))).toBeVisible();
  await app.captureScreen('history-empty');
});

test('History with entries', async ({ app, page }) => {
  await app.openRoute('/history', { storage: createHistoryStorage(app) });
  await page.getByText(SAMPLES.question.zh).waitFor();
  await app.captureScreen('history');

  await app.swipeRow(page.getByText(SAMPLES.question.zh));
  await app.captureScreen('history-swipe');
  await app.pressControl('common.delete');
  await app.captureScreen('history-undo');
  await app.pressControl('common.undo');

  await app.pressControl('history.clearAll');
  await app.captureScreen('history-clear');
  await app.pressControl('common.cancel');
  await page.getByText(SAMPLES.pharmacy.zh).click();
  await expect(page.getByText('diàn').first()).toBeVisible();
  await app.captureScreen('history-entry');
});
