import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { historyRepository } from '@/storage/history';
import { getSettings } from '@/storage/settings';

import { CHINESE_VOICE, createFakeAdapters } from '../fakeAdapters';
import { FAKE_TRANSCRIPTS, reverseText } from '../fakeTranslationApi';
import { advanceTime, pressControl, renderWithProviders } from '../renderWithProviders';

const getInput = () => screen.getByLabelText('Text to translate');
const getHistory = () => [...historyRepository.store.getState().records.values()];

async function translateText(text: string) {
  fireEvent.changeText(getInput(), text);
  fireEvent.press(screen.getByRole('button', { name: 'Translate' }));
  await advanceTime();
}

async function renderWithResult(result: { isUnverified?: boolean; showPinyin?: boolean } = {}) {
  const { isUnverified = false, showPinyin = true } = result;
  const adapters = await renderWithProviders({
    settings: { showPinyin, translateLanguages: { source: 'en', target: 'zh' } },
  });
  adapters.api.translateText.mockResolvedValueOnce({
    isOk: true,
    value: { text: '你好', pinyin: 'nǐ hǎo', isUnverified },
  });
  return adapters;
}

async function recordSpeech() {
  await pressControl('Start speaking');
  await pressControl('Finish speaking');
}

describe('typed text', () => {
  test('acceptance 2: offline script conversion is shown and saved to History', async () => {
    const { network, api } = await renderWithProviders({
      settings: { translateLanguages: { source: 'kk-Arab', target: 'kk-Cyrl' } },
    });
    network.isOnline.mockResolvedValue(false);
    await translateText('سالەم');

    expect(screen.getByText('Сәлем')).toBeOnTheScreen();
    expect(getHistory()).toMatchObject([{ sourceText: 'سالەم', resultText: 'Сәлем' }]);
    expect(api.translateText).not.toHaveBeenCalled();
  });

  test('acceptance 3: Chinese is translated to Kazakh and gets a History row', async () => {
    const { api } = await renderWithProviders({
      settings: { translateLanguages: { source: 'zh', target: 'kk-Cyrl' } },
    });
    const value = { text: 'Сәлем', pinyin: null, isUnverified: false };
    api.translateText.mockResolvedValueOnce({ isOk: true, value });
    await translateText('你好');
    expect(screen.getByText('Сәлем')).toBeOnTheScreen();

    await pressControl('History');
    expect(screen.getByRole('button', { name: 'Сәлем' })).toHaveTextContent(/你好/);
  });

  test('acceptance 4: pinyin is shown under a Chinese result when it is on', async () => {
    await renderWithResult();
    await translateText('Hello');
    expect(screen.getByText('hǎo')).toBeOnTheScreen();
  });

  test('acceptance 4: no pinyin is shown when it is off', async () => {
    await renderWithResult({ showPinyin: false });
    await translateText('Hello');
    expect(screen.getByText('你好')).toBeOnTheScreen();
    expect(screen.queryByText(/hǎo/)).toBeNull();
  });

  test('acceptance 12: a service error shows a message and keeps the input', async () => {
    await renderWithProviders();
    await translateText('FAIL');
    expect(screen.getByText('Translation failed, try again')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('FAIL');
  });

  test('offline, a pair that needs the server says so', async () => {
    const { network } = await renderWithProviders();
    network.isOnline.mockResolvedValue(false);
    await translateText('Сәлем');
    expect(screen.getByText('No connection; translation needs internet.')).toBeOnTheScreen();
  });

  test('a double tap adds one History entry', async () => {
    await renderWithProviders();
    await translateText('Сәлем');
    await translateText('Сәлем');
    expect(getHistory()).toHaveLength(1);
  });

  test.each([
    ['abc', 'cba'],
    ['FAIL', 'Translation failed, try again'],
  ])('the outcome for "%s" is announced to a screen reader', async (text, announcement) => {
    await renderWithProviders();
    await translateText(text);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(announcement);
  });

  test('is not read aloud unasked', async () => {
    const { synthesizer } = await renderWithProviders();
    await translateText('Сәлем');
    expect(synthesizer.speakText).not.toHaveBeenCalled();
  });

  test('blank text cannot be translated', async () => {
    await renderWithProviders();
    fireEvent.changeText(getInput(), ' \n');
    expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  });

  test('text over 2,000 characters is blocked with a counter', async () => {
    await renderWithProviders();
    fireEvent.changeText(getInput(), 'а'.repeat(2001));
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  });

  test('the limit counts code points', async () => {
    await renderWithProviders();
    fireEvent.changeText(getInput(), '𠮷'.repeat(2000));
    expect(screen.getByRole('button', { name: 'Translate' })).toBeEnabled();
  });

  test('Paste fills the box from the clipboard', async () => {
    await renderWithProviders();
    jest.mocked(getStringAsync).mockResolvedValueOnce('Сәлем');
    await pressControl('Paste');
    expect(getInput()).toHaveDisplayValue('Сәлем');
  });

  test('a phrasebook sentence is translated offline', async () => {
    const { network } = await renderWithProviders();
    network.isOnline.mockResolvedValue(false);
    await pressControl('Phrases');
    fireEvent.changeText(screen.getByLabelText('Search'), 'ambulance');
    await pressControl(/救护车/);
    expect(getHistory()).toMatchObject([{ resultText: expect.stringContaining('救护车') }]);
  });
});

describe('languages', () => {
  test('text in the target language is translated the other way', async () => {
    await renderWithProviders();
    await translateText('请空腹');
    expect(getHistory()).toMatchObject([{ sourceLang: 'zh', targetLang: 'kk-Cyrl' }]);
    expect(screen.getByText('腹空请')).toBeOnTheScreen();
  });

  test('swapping moves the result into the box', async () => {
    await renderWithResult();
    await translateText('Hello');
    await pressControl('Swap languages');
    expect(getSettings().translateLanguages).toEqual({ source: 'zh', target: 'en' });
    expect(getInput()).toHaveDisplayValue('你好');
  });

  test('swapping keeps text that has not been translated yet', async () => {
    await renderWithResult();
    await translateText('Hello');
    fireEvent.changeText(getInput(), '再见');
    await pressControl('Swap languages');
    expect(getInput()).toHaveDisplayValue('再见');
  });

  test('choosing another source hides the previous result', async () => {
    await renderWithProviders();
    await translateText('abc');
    expect(screen.getByText('cba')).toBeOnTheScreen();
    await pressControl(/^Translate from/);
    await pressControl('Русский');
    expect(screen.queryByText('cba')).toBeNull();
  });

  test('choosing another target translates the text again', async () => {
    await renderWithProviders();
    await translateText('Сәлем');
    await pressControl(/^Translate to/);
    await pressControl('Русский');
    expect(getHistory().map((entry) => entry.targetLang)).toEqual(['zh', 'ru']);
  });
});

describe('the source bubble', () => {
  const longText = 'My head has been aching since yesterday evening';

  test('does not repeat a long text that the box holds', async () => {
    await renderWithResult();
    await translateText(longText);
    expect(screen.queryByText(longText)).toBeNull();
  });

  test('shows a long text once the box is cleared', async () => {
    await renderWithResult();
    await translateText(longText);
    await pressControl('Clear');
    expect(screen.getByText(longText)).toBeOnTheScreen();
  });

  test('highlights the numbers of a long text', async () => {
    await renderWithResult();
    await translateText(`${longText}, and my fever is 39`);
    expect(screen.getByText('39')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  test('does not underline a Chinese numeral', async () => {
    await renderWithProviders();
    await translateText('每天二次');
    expect(screen.getByText('二')).not.toHaveStyle({ textDecorationLine: 'underline' });
  });
});

describe('a result', () => {
  test('is translated back', async () => {
    await renderWithResult();
    await translateText('Hello');
    expect(screen.getByLabelText('Translated back: 好你')).toBeOnTheScreen();
  });

  test('can be copied', async () => {
    await renderWithResult();
    await translateText('Hello');
    await pressControl('Copy');
    expect(setStringAsync).toHaveBeenCalledWith('你好');
  });

  test('can be made a favourite', async () => {
    await renderWithResult();
    await translateText('Hello');
    await pressControl('Add to favourites');
    expect(getHistory()).toMatchObject([{ favourite: true }]);
  });

  test('cannot be read aloud without a voice', async () => {
    const adapters = createFakeAdapters();
    adapters.synthesizer.listVoices.mockResolvedValue([]);
    await renderWithProviders({ adapters });
    await translateText('Сәлем');
    expect(screen.getByRole('button', { name: 'Read aloud' })).toBeDisabled();
    expect(screen.getByText('Voice not installed.')).toBeOnTheScreen();
  });

  test('that is unverified is marked and never read aloud', async () => {
    const { synthesizer } = await renderWithResult({ isUnverified: true });
    await recordSpeech();
    expect(screen.getByText(/may be wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Read aloud' })).toBeDisabled();
    expect(synthesizer.speakText).not.toHaveBeenCalled();
  });

  test('that is unverified warns the reader of the full-screen view in their language', async () => {
    await renderWithResult({ isUnverified: true });
    await translateText('Hello');
    await pressControl('Show full screen');
    expect(screen.getByText(/可能有误/)).toBeOnTheScreen();
  });
});

describe('speech', () => {
  const transcript = FAKE_TRANSCRIPTS['kk-Cyrl'];

  test('fills the box and is saved as a voice translation', async () => {
    await renderWithProviders();
    await recordSpeech();
    expect(getInput()).toHaveDisplayValue(transcript);
    expect(getHistory()).toMatchObject([{ mode: 'voice', resultText: reverseText(transcript) }]);
  });

  test('keeps the screen awake while it is recorded', async () => {
    await renderWithProviders();
    expect(useKeepAwake).not.toHaveBeenCalled();
    await pressControl('Start speaking');
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('that replaces untranslated text offers to restore it', async () => {
    await renderWithProviders();
    fireEvent.changeText(getInput(), 'Рақмет');
    await recordSpeech();
    await pressControl('Undo');
    expect(getInput()).toHaveDisplayValue('Рақмет');
  });

  test('is answered aloud at the chosen rate', async () => {
    const { synthesizer } = await renderWithProviders({ settings: { speechRate: 0.8 } });
    await recordSpeech();
    expect(synthesizer.speakText).toHaveBeenCalledWith(
      { text: reverseText(transcript), voice: CHINESE_VOICE, rate: 0.8 },
      expect.anything(),
    );
  });

  test('that times out leaves the box empty and offers a retry', async () => {
    const { api } = await renderWithProviders();
    await translateText('Сәлем');
    api.transcribeSpeech.mockResolvedValueOnce({ isOk: false, failure: 'timeout' });
    await recordSpeech();
    expect(getInput()).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
