import { setAudioModeAsync } from 'expo-audio';

/**
 * Always sets a complete mode: omitted fields are reset, and without `playsInSilentMode` the iOS
 * silent switch mutes playback and blocks recording.
 */
export function setAudioMode(purpose: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
