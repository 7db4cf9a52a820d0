import type { AppDriver } from '../support/appDriver';
import { getConversationHalf } from '../support/conversationHalf';
import { expect, test } from '../support/fixtures';
import { SAMPLES, stubMicrophone, stubTurn } from './sampleTurns';

async function openConversation(app: AppDriver) {
  const conversationLanguages = { source: app.kazakhScript, target: 'zh' } as const;
  await app.openRoute('/conversation', { settings: { conversationLanguages } });
  await stubMicrophone(app);
  return {
    patient: getConversationHalf(app, 'bottom', app.kazakhScript),
    doctor: getConversationHalf(app, 'top', 'zh'),
  };
}

test('a conversation', async ({ app, page }) => {
  const { patient, doctor } = await openConversation(app);
  await app.captureScreen('conversation-empty');
  await stubTurn(app, SAMPLES.question);
  await doctor.recordTurn();
  await expect(patient.element).toContainText(SAMPLES.question.zh);
  await app.captureScreen('conversation-doctor');

  await stubTurn(app, SAMPLES.headache);
  await patient.startRecording();
  await page.waitForTimeout(3500);
  await app.captureScreen('conversation-recording');
  await page.clock.setSystemTime(Date.now() + 47_000);
  await app.captureScreen('conversation-time-limit');
  await patient.pressControl('speech.finishRecording');
  await expect(doctor.element).toContainText(SAMPLES.headache.zh);
  await app.captureScreen('conversation-patient');

  await patient.pressControl('conversation.correct');
  await app.captureScreen('conversation-correction');
  await page.keyboard.press('Escape');
  await doctor.pressControl('phrasebook.title');
  await app.captureScreen('conversation-phrasebook');
});

test('a conversation in which things go wrong', async ({ app, page }) => {
  const { patient, doctor } = await openConversation(app);
  await app.stubEndpoint('/transcribe', { text: '' });
  await patient.recordTurn();
  await expect(patient.element.getByRole('alert')).toBeVisible();
  await app.captureScreen('conversation-nothing-heard');

  await stubTurn(app, SAMPLES.dose, true);
  await doctor.recordTurn();
  await expect(patient.element).toContainText(SAMPLES.dose.zh);
  await app.captureScreen('conversation-unverified');

  await app.stubEndpoint('/transcribe', {}, 504);
  await patient.recordTurn();
  await app.captureScreen('conversation-timeout');
  await app.stallEndpoint('/transcribe');
  await patient.pressControl('common.retry');
  await app.captureScreen('conversation-loading');

  await app.pressControl('conversation.newConversation');
  await page.evaluate(() => void Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route('**/transcribe', (route) => route.abort('internetdisconnected'));
  await patient.recordTurn();
  await app.captureScreen('conversation-offline');
  await app.denyMicrophone();
  await patient.pressControl('speech.startRecording');
  await app.captureScreen('conversation-denied');
});
