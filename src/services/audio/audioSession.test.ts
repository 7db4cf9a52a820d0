import { updateSettings } from '@/storage/settings';

import { createDeferred } from '../../../test/createDeferred';
import { CHINESE_VOICE, createFakeAdapters, RECORDING_URI } from '../../../test/fakeAdapters';
import { AudioSession } from './audioSession';
import type { Sound } from './sounds';

const GREETING: Sound = { kind: 'speech', text: '你好', language: 'zh' };

async function createSession() {
  const adapters = createFakeAdapters();
  const session = new AudioSession(adapters);
  await session.refreshVoices();

  async function startRecording(stopAfterPause = false) {
    const outcome = session.recordSpeech({ stopAfterPause });
    await jest.advanceTimersByTimeAsync(0);
    return { outcome };
  }

  function startPendingSpeech() {
    adapters.synthesizer.speakText.mockImplementationOnce(
      (_, signal) => new Promise((resolve) => signal.addEventListener('abort', () => resolve())),
    );
    return session.playSounds('endless', [GREETING]);
  }

  const getStatus = () => session.store.getState().activity.status;
  return { ...adapters, session, startRecording, startPendingSpeech, getStatus };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('recording', () => {
  test('goes from idle through preparing, recording and stopping to idle', async () => {
    const { session, startRecording } = await createSession();
    const statuses: string[] = [];
    session.store.subscribe(({ activity }) => statuses.push(activity.status));
    const { outcome } = await startRecording();
    session.stopRecording('finished');
    expect(await outcome).toEqual({ kind: 'recorded', uri: RECORDING_URI });
    expect(statuses).toEqual(['preparing', 'recording', 'stopping', 'idle']);
  });

  test('does not start when permission is denied', async () => {
    const { recorder, startRecording } = await createSession();
    recorder.hasPermission.mockResolvedValue(false);
    expect(await (await startRecording()).outcome).toEqual({ kind: 'permissionDenied' });
    expect(recorder.startRecording).not.toHaveBeenCalled();
  });

  test('starts after a permission dialog that sent the app to the background', async () => {
    const { session, recorder, startRecording, getStatus } = await createSession();
    recorder.hasPermission.mockResolvedValue(false);
    recorder.requestPermission.mockImplementation(async () => {
      session.stopRecording('interrupted');
      return true;
    });
    await startRecording();
    expect(getStatus()).toBe('recording');
  });

  test('returns to idle when the recorder fails to start', async () => {
    const { recorder, startRecording, getStatus } = await createSession();
    recorder.startRecording.mockRejectedValue(new Error('busy'));
    expect(await (await startRecording()).outcome).toEqual({ kind: 'recordingFailed' });
    expect(getStatus()).toBe('idle');
  });

  test('stopped while preparing is discarded once the recorder has started', async () => {
    const { session, recorder, startRecording } = await createSession();
    const preparation = createDeferred();
    recorder.startRecording.mockReturnValue(preparation.promise);
    const { outcome } = await startRecording();
    session.stopRecording('finished');
    preparation.resolve();
    expect(await outcome).toEqual({ kind: 'cancelled' });
    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  test.each(['cancelled', 'interrupted'] as const)('that is %s loses its file', async (reason) => {
    const { session, files, startRecording } = await createSession();
    const { outcome } = await startRecording();
    session.stopRecording(reason);
    expect(await outcome).toEqual({ kind: reason });
    expect(files.deleteFile).toHaveBeenCalledWith(RECORDING_URI);
  });

  test('is interrupted when the system takes the microphone', async () => {
    const { recorder, startRecording } = await createSession();
    const { outcome } = await startRecording();
    recorder.getStatus.mockReturnValue({ isRecording: false, level: -160 });
    await jest.advanceTimersByTimeAsync(100);
    expect(await outcome).toEqual({ kind: 'interrupted' });
  });

  test('finishes by itself at 60 seconds', async () => {
    const { startRecording, getStatus } = await createSession();
    const { outcome } = await startRecording();
    await jest.advanceTimersByTimeAsync(59_000);
    expect(getStatus()).toBe('recording');
    await jest.advanceTimersByTimeAsync(1000);
    expect(await outcome).toMatchObject({ kind: 'recorded' });
  });

  test.each([
    [true, 'idle'],
    [false, 'recording'],
  ])('with stopAfterPause %s is %s after a pause', async (stopAfterPause, expectedStatus) => {
    const { recorder, startRecording, getStatus } = await createSession();
    await startRecording(stopAfterPause);
    await jest.advanceTimersByTimeAsync(1000);
    recorder.getStatus.mockReturnValue({ isRecording: true, level: -55 });
    await jest.advanceTimersByTimeAsync(2000);
    expect(getStatus()).toBe(expectedStatus);
  });

  test('cannot start while another is running', async () => {
    const { recorder, startRecording } = await createSession();
    await startRecording();
    await startRecording();
    expect(recorder.startRecording).toHaveBeenCalledTimes(1);
  });

  test('stops the playback first', async () => {
    const { startRecording, startPendingSpeech, getStatus } = await createSession();
    const playback = startPendingSpeech();
    await startRecording();
    expect(await playback).toBe('stopped');
    expect(getStatus()).toBe('recording');
  });
});

describe('playback', () => {
  test('returns to idle when it has finished', async () => {
    const { session, getStatus } = await createSession();
    expect(await session.playSounds('id', [GREETING])).toBe('finished');
    expect(getStatus()).toBe('idle');
  });

  test('replaces the one before it', async () => {
    const { session, startPendingSpeech } = await createSession();
    const firstPlayback = startPendingSpeech();
    await session.playSounds('second', [GREETING]);
    expect(await firstPlayback).toBe('stopped');
  });

  test('is not stopped through the id of another', async () => {
    const { session, startPendingSpeech, getStatus } = await createSession();
    void startPendingSpeech();
    session.stopPlayback('other');
    expect(getStatus()).toBe('playing');
  });

  test('never starts during a recording', async () => {
    const { session, synthesizer, startRecording } = await createSession();
    await startRecording();
    await session.playSounds('id', [GREETING]);
    expect(synthesizer.speakText).not.toHaveBeenCalled();
  });

  test('fails for a language without a voice', async () => {
    const { session } = await createSession();
    const outcome = await session.playSounds('id', [{ ...GREETING, language: 'ru' }]);
    expect(outcome).toBe('failed');
  });

  test('converts the Arabic script before speaking it', async () => {
    const { session, synthesizer } = await createSession();
    await session.playSounds('id', [{ kind: 'speech', text: 'سالەم', language: 'kk-Arab' }]);
    expect(synthesizer.speakText.mock.calls[0][0].text).toBe('Сәлем');
  });

  test('uses an installed voice when the chosen one was removed', async () => {
    const { session, synthesizer } = await createSession();
    await updateSettings({ voiceId: { zh: 'removed' } });
    await session.playSounds('id', [GREETING]);
    expect(synthesizer.speakText.mock.calls[0][0].voice).toBe(CHINESE_VOICE);
  });

  test('deletes the temporary file of a clip', async () => {
    const { session, files, player } = await createSession();
    const clip = { pack: 1, byteOffset: 0, byteLength: 9 };
    await session.playSounds('id', [{ kind: 'clip', clip }]);
    expect(files.deleteFile).toHaveBeenCalledWith(player.playFile.mock.calls[0][0]);
  });
});
