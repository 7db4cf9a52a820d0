import * as Speech from 'expo-speech';

import { CHINESE_VOICE } from '../../../test/fakeAdapters';
import { expoSpeechSynthesizer } from './speechSynthesizer';

jest.mock('./audioMode');
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const speech = jest.mocked(Speech);

async function listVoiceIds(localesById: Record<string, string>) {
  speech.getAvailableVoicesAsync.mockResolvedValue(
    Object.entries(localesById).map(([identifier, language]) => ({
      identifier,
      language,
      name: identifier,
      quality: Speech.VoiceQuality.Default,
    })),
  );
  return (await expoSpeechSynthesizer.listVoices()).map((voice) => voice.id);
}

function speakText(text: string, signal = new AbortController().signal) {
  return expoSpeechSynthesizer.speakText({ text, voice: CHINESE_VOICE, rate: 1 }, signal);
}

beforeEach(() => {
  jest.useFakeTimers();
  speech.speak.mockReset().mockImplementation((_, options) => options?.onDone?.());
});

test('queries the voices on Android only after the engine has started', async () => {
  await jest.isolateModulesAsync(async () => {
    jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', 'android');
    const { speak, getAvailableVoicesAsync } = jest.requireMock('expo-speech');
    speak.mockReset();
    getAvailableVoicesAsync.mockReset().mockResolvedValue([]);
    const voices = jest.requireActual('./speechSynthesizer').expoSpeechSynthesizer.listVoices();
    await jest.advanceTimersByTimeAsync(1000);
    expect(getAvailableVoicesAsync).not.toHaveBeenCalled();
    speak.mock.calls[0][1].onStart();
    await voices;
    expect(getAvailableVoicesAsync).toHaveBeenCalled();
  });
});

test('lists mainland Mandarin first and no Cantonese', async () => {
  expect(await listVoiceIds({ hk: 'zh-HK', tw: 'zh-TW', cn: 'zh-CN' })).toEqual(['cn', 'tw']);
});

test('omits voices that send the text to a server', async () => {
  expect(await listVoiceIds({ 'ru-network': 'ru-RU', 'ru-local': 'ru-RU' })).toEqual(['ru-local']);
});

test('lists no voices when the device never answers', async () => {
  speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => undefined));
  const voices = expoSpeechSynthesizer.listVoices();
  await jest.runAllTimersAsync();
  expect(await voices).toEqual([]);
});

test('speaks sentence by sentence without splitting a decimal', async () => {
  await speakText('每次0.5克。饭后吃');
  expect(speech.speak.mock.calls.map(([text]) => text)).toEqual(['每次0.5克。', '饭后吃']);
});

test('fails when the voice never starts', async () => {
  speech.speak.mockReset();
  const assertion = expect(speakText('你好')).rejects.toThrow('did not start');
  await jest.runAllTimersAsync();
  await assertion;
});

test('skips the remaining sentences when aborted', async () => {
  const controller = new AbortController();
  speech.speak.mockImplementation(() => controller.abort());
  await speakText('一。二。', controller.signal);
  expect(speech.speak).toHaveBeenCalledTimes(1);
  expect(speech.stop).toHaveBeenCalled();
});
