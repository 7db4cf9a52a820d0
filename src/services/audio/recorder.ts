import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { setAudioMode } from './audioMode';

export interface RecorderStatus {
  /** False once the system has taken the microphone away, as a call does. */
  isRecording: boolean;
  /** In dBFS: average power on iOS and peak amplitude on Android. */
  level: number;
}

export interface Recorder {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  startRecording: () => Promise<void>;
  getStatus: () => RecorderStatus;
  /** Resolves to the recording's URI. The caller deletes the file. */
  stopRecording: () => Promise<string>;
}

const SILENCE_LEVEL = -160;

// 16 kHz mono is the recogniser's input format, so the server need not resample.
const SPEECH_PRESET: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 40_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac', audioSource: 'voice_recognition' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

/** Resolves to whether the recorder's next status event reports an error. */
function waitForStopError(nativeRecorder: AudioRecorder): Promise<boolean> {
  return new Promise((resolve) => {
    const subscription = nativeRecorder.addListener('recordingStatusUpdate', ({ hasError }) => {
      subscription.remove();
      resolve(hasError);
    });
  });
}

function createRecorder(nativeRecorder: AudioRecorder): Recorder {
  return {
    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    async startRecording() {
      await setAudioMode('recording');
      // iOS creates a new file only when given options, and starts a prepared recorder by itself
      // on foreground, so the whole preset is passed and record() always follows at once.
      await nativeRecorder.prepareToRecordAsync(SPEECH_PRESET);
      try {
        nativeRecorder.record();
        // iOS ignores a failed start.
        if (!nativeRecorder.isRecording) throw new Error('The audio recorder did not start.');
      } catch (error) {
        // Android refuses to prepare again until the recorder has been stopped.
        await nativeRecorder.stop();
        throw error;
      }
    },

    getStatus() {
      const { isRecording, metering } = nativeRecorder.getStatus();
      return { isRecording, level: metering ?? SILENCE_LEVEL };
    },

    async stopRecording() {
      // Android follows every stop with an event, which is the only report of an unplayable file.
      const hasStopError = Platform.OS === 'android' && waitForStopError(nativeRecorder);
      await nativeRecorder.stop();
      if ((await hasStopError) || !nativeRecorder.uri) {
        throw new Error('The audio recorder produced no valid file.');
      }
      return nativeRecorder.uri;
    },
  };
}

export function useExpoRecorder(): Recorder {
  const nativeRecorder = useAudioRecorder(SPEECH_PRESET);
  return useMemo(() => createRecorder(nativeRecorder), [nativeRecorder]);
}
