import { getConversationHalf } from '../support/conversationHalf';
import { expect, test } from '../support/fixtures';
import { loadClipIntoMicrophone, skipWithoutSpeechFiles } from '../support/speechClips';

skipWithoutSpeechFiles();

/** The speaker recalls a wish made at her own wedding. */
const KAZAKH_CLIP = 'kk/08.m4a';
/** The speaker says that everyone uses the transport system. */
const CHINESE_CLIP = 'zh/04.m4a';

test('spoken Kazakh appears as a transcript, as Chinese and as pinyin', async ({ app, page }) => {
  await app.openRoute('/');
  const durationMs = await loadClipIntoMicrophone(page, KAZAKH_CLIP);
  await app.pressControl('speech.startRecording');
  await page.getByText(app.t('speech.listening')).waitFor();
  await page.waitForTimeout(durationMs);
  await app.pressControl('speech.finishRecording');

  await expect(page.getByRole('textbox')).toHaveValue(/тілек айтқан/);
  await expect(page.getByText('我', { exact: true }).first()).toBeVisible();
  await expect(page.getByText('wǒ', { exact: true }).first()).toBeVisible();
});

test('a Kazakh and a Chinese speaker each read the other in their own script', async ({
  app,
  page,
}) => {
  const conversationLanguages = { source: 'kk-Arab', target: 'zh' } as const;
  await app.openRoute('/conversation', { settings: { conversationLanguages } });
  const kazakhHalf = getConversationHalf(app, 'bottom', 'kk-Arab');
  const chineseHalf = getConversationHalf(app, 'top', 'zh');

  await kazakhHalf.recordTurn(await loadClipIntoMicrophone(page, KAZAKH_CLIP));
  await expect(kazakhHalf.element).toContainText('تىلەك ايتقان');
  await expect(chineseHalf.element).toContainText('我');

  await chineseHalf.recordTurn(await loadClipIntoMicrophone(page, CHINESE_CLIP));
  await expect(chineseHalf.element).toContainText('交通系统');
  await expect(kazakhHalf.element).toContainText('جۇيە');
});
