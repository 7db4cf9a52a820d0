import type { Language } from '@tildes/domain/languages';

import { formatMessage, type MessageKey } from '@/i18n/formatMessage';

import type { AppDriver } from './appDriver';

/** Drives one half of the Conversation screen, whose controls are in its own language. */
export function getConversationHalf(app: AppDriver, side: 'top' | 'bottom', language: Language) {
  const element = app.page.getByTestId(`${side}-half`);
  const pressControl = (key: MessageKey) =>
    app.getControl(formatMessage(language, key), element).click();

  async function startRecording() {
    await pressControl('speech.startRecording');
    await element.getByText(formatMessage(language, 'speech.listening')).waitFor();
  }

  async function recordTurn(durationMs = 300) {
    await startRecording();
    await app.page.waitForTimeout(durationMs);
    await pressControl('speech.finishRecording');
  }

  return { element, pressControl, startRecording, recordTurn };
}
