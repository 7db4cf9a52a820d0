import { createAudioPlayer } from 'expo-audio';

import { expoPlayer } from './player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const URI = 'file:///cache/clip-0.mp3';

async function startPlayback() {
  const nativePlayer = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(nativePlayer);
  const controller = new AbortController();
  const playback = expoPlayer.playFile(URI, 1, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  const [[, emitStatus]] = nativePlayer.addListener.mock.calls;
  return { nativePlayer, controller, playback, emitStatus };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('keeps the iOS audio session active', async () => {
  await startPlayback();
  expect(jest.mocked(createAudioPlayer).mock.calls).toMatchObject([
    [{ uri: URI }, { keepAudioSessionActive: true }],
  ]);
});

test('releases the player when the file ends', async () => {
  const { nativePlayer, playback, emitStatus } = await startPlayback();
  emitStatus({ didJustFinish: true });
  await playback;
  expect(nativePlayer.release).toHaveBeenCalled();
});

test('pauses the player when aborted', async () => {
  const { nativePlayer, controller, playback } = await startPlayback();
  controller.abort();
  await playback;
  expect(nativePlayer.pause).toHaveBeenCalled();
});

test('keeps playing while the position advances', async () => {
  const { nativePlayer, emitStatus } = await startPlayback();
  for (const currentTime of [3, 6, 9]) {
    await jest.advanceTimersByTimeAsync(3000);
    emitStatus({ currentTime });
  }
  expect(nativePlayer.pause).not.toHaveBeenCalled();
});

test('rejects when the position stops advancing', async () => {
  const { playback } = await startPlayback();
  jest.runAllTimers();
  await expect(playback).rejects.toThrow('no progress');
});
