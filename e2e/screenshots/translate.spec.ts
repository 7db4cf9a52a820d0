import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { getSampleText, SAMPLES, stubMicrophone, stubTurn } from './sampleTurns';

async function openTranslate(app: AppDriver, isFromChinese = false) {
  const [source, target] = isFromChinese
    ? (['zh', app.kazakhScript] as const)
    : ([app.kazakhScript, 'zh'] as const);
  await app.openRoute('/', { settings: { translateLanguages: { source, target } } });
}

async function translateText(app: AppDriver, text: string) {
  await app.page.getByRole('textbox').fill(text);
  await app.pressControl('speech.translate');
}

test('first launch', async ({ app }) => {
  await app.openRoute('/', { settings: { uiLang: null } });
  await expect(app.getControl('中文')).toBeVisible();
  await app.captureScreen('welcome');
});

test('Translate, from speech to a result', async ({ app, page }) => {
  await openTranslate(app);
  await app.captureScreen('translate-empty');
  await stubMicrophone(app);
  await stubTurn(app, SAMPLES.pharmacy);
  await app.pressControl('speech.startRecording');
  await expect(page.getByText(/0:0[4-9] \/ 1:00/)).toBeVisible();
  await app.captureScreen('translate-recording');
  await app.pressControl('speech.finishRecording');
  await page.getByText('diàn').waitFor();
  await app.pressControl('common.clear');
  await app.captureScreen('translate-result');
  await app.pressControl('translate.showFullScreen');
  await app.captureScreen('translate-full-screen');
  await app.pressControl('common.close');
  await app.pressControl('options.translationOptions');
  await app.captureScreen('translate-options');
  await app.pressControl('options.layout-sideBySide');
  await app.pressControl('common.close');
  await app.captureScreen('translate-side-by-side');
  await app.pressControl('phrasebook.title');
  await app.captureScreen('translate-phrasebook');
  await app.pressControl('common.close');
  await page.getByRole('button', { name: app.t('translate.targetLanguage') }).click();
  await app.captureScreen('translate-languages');
});

test('Translate, when something goes wrong', async ({ app, page }) => {
  await openTranslate(app, true);
  await app.stallEndpoint('/translate');
  await translateText(app, SAMPLES.dose.zh);
  await app.captureScreen('translate-loading');
  await app.stubEndpoint('/translate', {}, 500);
  await app.pressControl('speech.translate');
  await expect(app.getControl(app.t('common.retry'))).toBeVisible();
  await app.captureScreen('translate-failed');
  await stubTurn(app, SAMPLES.dose, true);
  await app.pressControl('common.retry');
  await app.captureScreen('translate-unverified');
  await app.pressControl('speech.voiceMissing');
  await app.captureScreen('translate-voice-help');
  await app.pressControl('common.close');
  await page.getByRole('textbox').fill(getSampleText(SAMPLES.dose, 'zh').repeat(150));
  await app.denyMicrophone();
  await app.pressControl('speech.startRecording');
  await app.captureScreen('translate-too-long-and-denied');
});
