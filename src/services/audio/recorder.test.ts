import { renderHook } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { Platform } from 'react-native';

import { RECORDING_URI } from '../../../test/fakeAdapters';
import { useExpoRecorder } from './recorder';

jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

function createRecorder({ hasStopError = false } = {}) {
  let emitStatus: ((status: { hasError: boolean }) => void) | undefined;
  const nativeRecorder = {
    uri: RECORDING_URI,
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => emitStatus?.({ hasError: hasStopError })),
    getStatus: () => ({ isRecording: false }),
    addListener: (_: string, listener: typeof emitStatus) => {
      emitStatus = listener;
      return { remove: jest.fn() };
    },
  };
  (Audio.useAudioRecorder as jest.Mock).mockReturnValue(nativeRecorder);
  return { recorder: renderHook(useExpoRecorder).result.current, nativeRecorder };
}

test('sets a mode that records under the iOS silent switch', async () => {
  await createRecorder().recorder.startRecording();
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
});

test('prepares each recording with the complete preset', async () => {
  const { recorder, nativeRecorder } = createRecorder();
  await recorder.startRecording();
  await recorder.stopRecording();
  await recorder.startRecording();
  const preset = { extension: '.m4a', numberOfChannels: 1, isMeteringEnabled: true };
  expect(nativeRecorder.prepareToRecordAsync.mock.calls).toMatchObject([[preset], [preset]]);
});

test('rejects and stops a recorder that did not start', async () => {
  const { recorder, nativeRecorder } = createRecorder();
  nativeRecorder.isRecording = false;
  await expect(recorder.startRecording()).rejects.toThrow('did not start');
  expect(nativeRecorder.stop).toHaveBeenCalled();
});

test('reports a missing level as silence', () => {
  expect(createRecorder().recorder.getStatus().level).toBe(-160);
});

test("stopping resolves to the file's URI", async () => {
  expect(await createRecorder().recorder.stopRecording()).toBe(RECORDING_URI);
});

test('stopping rejects when Android reports an error in its status event', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const stopping = createRecorder({ hasStopError: true }).recorder.stopRecording();
  platform.restore();
  await expect(stopping).rejects.toThrow('no valid file');
});
