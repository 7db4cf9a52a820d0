import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { historyRepository } from '@/storage/history';

import { CHINESE_VOICE, createFakeAdapters, RECORDING_URI } from '../fakeAdapters';
import { FAKE_TRANSCRIPTS, reverseText } from '../fakeTranslationApi';
import {
  advanceTime,
  changeAppState,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';

const TRANSLATION = reverseText(FAKE_TRANSCRIPTS.en);

const getTopHalf = () => within(screen.getByTestId('top-half'));
const getBottomHalf = () => within(screen.getByTestId('bottom-half'));

function renderConversation(adapters = createFakeAdapters()) {
  const conversationLanguages = { source: 'en', target: 'zh' } as const;
  return renderWithProviders({
    url: '/conversation',
    adapters,
    settings: { conversationLanguages },
  });
}

async function recordEnglishTurn() {
  await pressControl('Start speaking');
  await pressControl('Finish speaking');
}

describe('a turn', () => {
  test('shows its transcript and its translation in both halves', async () => {
    await renderConversation();
    await recordEnglishTurn();
    for (const half of [getTopHalf(), getBottomHalf()]) {
      expect(half.getAllByText(FAKE_TRANSCRIPTS.en)[0]).toBeOnTheScreen();
      expect(half.getByText(TRANSLATION)).toBeOnTheScreen();
    }
  });

  test('shows its transcript before the translation arrives', async () => {
    const { api } = await renderConversation();
    api.translateText.mockReturnValue(new Promise(() => undefined));
    await recordEnglishTurn();
    expect(getBottomHalf().getByText(FAKE_TRANSCRIPTS.en)).toBeOnTheScreen();
  });

  test("is spoken in the listener's language", async () => {
    const { synthesizer } = await renderConversation();
    await recordEnglishTurn();
    expect(synthesizer.speakText.mock.calls[0][0]).toMatchObject({
      text: TRANSLATION,
      voice: CHINESE_VOICE,
    });
  });

  test('can be replayed', async () => {
    const { synthesizer } = await renderConversation();
    await recordEnglishTurn();
    await pressControl('朗读');
    expect(synthesizer.speakText).toHaveBeenCalledTimes(2);
  });

  test('can be corrected', async () => {
    await renderConversation();
    await recordEnglishTurn();
    await pressControl('Correct the text');
    fireEvent.changeText(screen.getByDisplayValue(FAKE_TRANSCRIPTS.en), 'abc');
    await pressControl('Translate', getBottomHalf());
    expect(getTopHalf().getByText('cba')).toBeOnTheScreen();
    expect(screen.queryByText(TRANSLATION)).toBeNull();
  });

  test('keeps an unsent correction when its sheet is closed', async () => {
    await renderConversation();
    await recordEnglishTurn();
    await pressControl('Correct the text');
    fireEvent.changeText(screen.getByDisplayValue(FAKE_TRANSCRIPTS.en), 'abc');
    await pressControl('Close');
    await pressControl('Correct the text');
    expect(screen.getByDisplayValue('abc')).toBeOnTheScreen();
  });

  test('can be typed', async () => {
    await renderConversation();
    await pressControl('改用打字');
    fireEvent.changeText(screen.getByLabelText('您要说的话'), '请坐');
    await pressControl('翻译');
    expect(getBottomHalf().getByText('坐请')).toBeOnTheScreen();
  });

  test('is saved to History as a conversation', async () => {
    await renderConversation();
    await recordEnglishTurn();
    const entries = [...historyRepository.store.getState().records.values()];
    expect(entries).toMatchObject([{ mode: 'conversation' }]);
  });

  test('that is unverified warns each person in their language and is not spoken', async () => {
    const { api, synthesizer } = await renderConversation();
    const value = { text: '吃五片', pinyin: null, isUnverified: true };
    api.translateText.mockResolvedValueOnce({ isOk: true, value });
    await recordEnglishTurn();
    expect(getBottomHalf().getByText(/Say it again/)).toBeOnTheScreen();
    expect(getTopHalf().getByText(/先别照做/)).toBeOnTheScreen();
    expect(synthesizer.speakText).not.toHaveBeenCalled();
  });
});

describe('the microphone', () => {
  async function holdMicrophone(durationMs: number) {
    fireEvent(screen.getByRole('button', { name: 'Start speaking' }), 'longPress');
    await advanceTime(durationMs);
    fireEvent(screen.getByRole('button', { name: 'Finish speaking' }), 'pressOut');
    await advanceTime();
  }

  async function renderWithDeniedMicrophone() {
    const { recorder } = await renderConversation();
    recorder.hasPermission.mockResolvedValue(false);
    await pressControl('Start speaking');
    return recorder;
  }

  test('acceptance 5: when denied, an explanation leads to the device settings', async () => {
    await renderWithDeniedMicrophone();
    expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('is checked again on return from the device settings', async () => {
    const recorder = await renderWithDeniedMicrophone();
    recorder.hasPermission.mockResolvedValue(true);
    await changeAppState('active');
    expect(screen.queryByText(/needs the microphone/)).toBeNull();
  });

  test('when held, finishes the turn on release', async () => {
    await renderConversation();
    await holdMicrophone(1500);
    expect(getTopHalf().getByText(TRANSLATION)).toBeOnTheScreen();
  });

  test('after a slow tap, keeps recording', async () => {
    await renderConversation();
    await holdMicrophone(200);
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('of the other half is disabled during a recording', async () => {
    await renderConversation();
    await pressControl('Start speaking');
    expect(screen.getByRole('button', { name: '开始说话' })).toBeDisabled();
  });

  test('counts down near the time limit', async () => {
    await renderConversation();
    await pressControl('Start speaking');
    await advanceTime(52_000);
    expect(screen.getByText('8 s left')).toBeOnTheScreen();
  });

  test('stops when the app goes to the background', async () => {
    await renderConversation();
    await pressControl('Start speaking');
    await changeAppState('background');
    expect(screen.getByText(/recording was interrupted/)).toBeOnTheScreen();
  });

  test('discards its recording when the user leaves the tab', async () => {
    const { api, files } = await renderConversation();
    await pressControl('Start speaking');
    await pressControl('Translate');
    expect(files.deleteFile).toHaveBeenCalledWith(RECORDING_URI);
    expect(api.transcribeSpeech).not.toHaveBeenCalled();
  });
});

test('a half keeps its language, Russian included, after a restart', async () => {
  await renderConversation();
  await pressControl(/^我的语言/);
  await pressControl('Русский');
  await relaunchApp({ url: '/conversation' });
  expect(getTopHalf().getByText('Нажмите на микрофон и говорите')).toBeOnTheScreen();
});
