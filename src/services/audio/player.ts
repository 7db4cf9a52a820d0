import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { setAudioMode } from './audioMode';

export interface Player {
  /** Resolves when the file has played or `signal` aborts. Rejects if playback stalls. */
  playFile: (uri: string, rate: number, signal: AbortSignal) => Promise<void>;
}

const STATUS_INTERVAL_MS = 250;
const STALL_TIMEOUT_MS = 4000;

// A player emits no error event, and lost audio focus only pauses it, so a position that stops
// advancing is the one sign of failure.
function playUntilFinished(player: AudioPlayer, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    let position = 0;
    let stallTimer = setTimeout(failPlayback, STALL_TIMEOUT_MS);

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish) return finishPlayback();
      if (status.currentTime === position) return;
      position = status.currentTime;
      clearTimeout(stallTimer);
      stallTimer = setTimeout(failPlayback, STALL_TIMEOUT_MS);
    });

    function removeListeners(): void {
      clearTimeout(stallTimer);
      subscription.remove();
      signal.removeEventListener('abort', finishPlayback);
    }

    function finishPlayback(): void {
      removeListeners();
      resolve();
    }

    function failPlayback(): void {
      removeListeners();
      reject(new Error(`Playback made no progress for ${STALL_TIMEOUT_MS} ms.`));
    }

    signal.addEventListener('abort', finishPlayback);
    player.play();
  });
}

export const expoPlayer: Player = {
  async playFile(uri, rate, signal) {
    await setAudioMode('playback');
    if (signal.aborted) return;
    // Without keepAudioSessionActive, iOS ends the audio session 100 ms after the file, which cuts
    // off a recording or an utterance that follows.
    const player = createAudioPlayer(
      { uri },
      { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS },
    );
    try {
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate, 'high');
      await playUntilFinished(player, signal);
    } finally {
      player.pause();
      player.remove();
      player.release();
    }
  },
};
