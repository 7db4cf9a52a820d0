import { MAX_RECORDING_SECONDS } from '@tildes/domain/limits';
import { createStore } from 'zustand';

import { playHaptic } from '../haptics';
import { endsInPause, METER_INTERVAL_MS } from './pauseDetection';
import type { Recorder } from './recorder';
import { playSound, type Sound, type SoundOutputs } from './sounds';
import type { Voice } from './speechSynthesizer';

export type AudioActivity =
  | { status: 'idle' }
  | { status: 'preparing' }
  | { status: 'recording'; elapsedMs: number; levels: number[] }
  | { status: 'stopping' }
  | { status: 'playing'; playbackId: string; soundIndex: number };

export interface AudioState {
  activity: AudioActivity;
  /** Null until the device has listed them. */
  voices: Voice[] | null;
}

type StopReason = 'finished' | 'cancelled' | 'interrupted';

export type RecordingOutcome =
  | { kind: 'recorded'; uri: string }
  | { kind: 'cancelled' | 'interrupted' | 'permissionDenied' | 'recordingFailed' };

export type PlaybackOutcome = 'finished' | 'stopped' | 'failed';

/**
 * The one owner of the microphone and the speaker, which it uses one at a time:
 *
 *     idle or playing -> preparing -> recording -> stopping -> idle
 *     idle or playing -> playing -> idle
 */
export class AudioSession {
  readonly store = createStore<AudioState>(() => ({ activity: { status: 'idle' }, voices: null }));
  private playbackController = new AbortController();
  private stopReason: StopReason | null = null;
  private onStopRequested: ((reason: StopReason) => void) | null = null;

  constructor(private readonly devices: SoundOutputs & { recorder: Recorder }) {}

  get isMicrophoneInUse(): boolean {
    const { status } = this.store.getState().activity;
    return status !== 'idle' && status !== 'playing';
  }

  async refreshVoices(): Promise<void> {
    const voices = await this.devices.synthesizer.listVoices().catch(() => []);
    this.store.setState({ voices });
  }

  /** Plays `sounds` in order in place of any current playback. Never plays over a recording. */
  async playSounds(playbackId: string, sounds: Sound[]): Promise<PlaybackOutcome> {
    if (this.isMicrophoneInUse) return 'stopped';
    this.stopPlayback();
    this.playbackController = new AbortController();
    const { signal } = this.playbackController;
    try {
      for (const [soundIndex, sound] of sounds.entries()) {
        this.setActivity({ status: 'playing', playbackId, soundIndex });
        await playSound(sound, this.devices, this.store.getState().voices ?? [], signal);
        if (signal.aborted) return 'stopped';
      }
      return 'finished';
    } catch {
      return signal.aborted ? 'stopped' : 'failed';
    } finally {
      if (!signal.aborted) this.setActivity({ status: 'idle' });
    }
  }

  /** Stops the current playback, or only the one with `playbackId` if that is given. */
  stopPlayback(playbackId?: string): void {
    const { activity } = this.store.getState();
    if (activity.status !== 'playing') return;
    if (playbackId !== undefined && playbackId !== activity.playbackId) return;
    this.playbackController.abort();
    this.setActivity({ status: 'idle' });
  }

  /** Resolves when the recording ends. The caller deletes a recorded file. */
  async recordSpeech(options: { stopAfterPause: boolean }): Promise<RecordingOutcome> {
    if (this.isMicrophoneInUse) return { kind: 'cancelled' };
    this.stopPlayback();
    this.stopReason = null;
    this.setActivity({ status: 'preparing' });
    try {
      if (!(await this.obtainPermission())) return { kind: 'permissionDenied' };
      return await this.captureAudio(options.stopAfterPause);
    } catch {
      return { kind: 'recordingFailed' };
    } finally {
      this.setActivity({ status: 'idle' });
    }
  }

  /** Only `finished` keeps the audio: a sentence that was cut off can mean its opposite. */
  stopRecording(reason: StopReason): void {
    this.stopReason ??= reason;
    this.onStopRequested?.(reason);
  }

  private async obtainPermission(): Promise<boolean> {
    if (await this.devices.recorder.hasPermission()) return true;
    const isGranted = await this.devices.recorder.requestPermission();
    // Android reports its permission dialog as the app going to the background.
    if (this.stopReason === 'interrupted') this.stopReason = null;
    return isGranted;
  }

  private async captureAudio(stopAfterPause: boolean): Promise<RecordingOutcome> {
    const { recorder, files } = this.devices;
    // iOS suppresses haptics while it records.
    playHaptic('impact');
    await recorder.startRecording();
    const reason = this.stopReason ? 'cancelled' : await this.meterUntilStopped(stopAfterPause);

    this.setActivity({ status: 'stopping' });
    const uri = await recorder.stopRecording();
    playHaptic('impact');
    if (reason === 'finished') return { kind: 'recorded', uri };
    files.deleteFile(uri);
    return { kind: reason };
  }

  private async meterUntilStopped(stopAfterPause: boolean): Promise<StopReason> {
    const startTime = Date.now();
    let levels: number[] = [];
    this.setActivity({ status: 'recording', elapsedMs: 0, levels });

    const meterTimer = setInterval(() => {
      const { isRecording, level } = this.devices.recorder.getStatus();
      const elapsedMs = Date.now() - startTime;
      levels = [...levels, level];
      this.setActivity({ status: 'recording', elapsedMs, levels });

      const isAtLimit = elapsedMs >= MAX_RECORDING_SECONDS * 1000 - METER_INTERVAL_MS;
      if (!isRecording) this.stopRecording('interrupted');
      else if (isAtLimit || (stopAfterPause && endsInPause(levels))) this.stopRecording('finished');
    }, METER_INTERVAL_MS);

    const reason = await new Promise<StopReason>((resolve) => {
      this.onStopRequested = resolve;
    });
    clearInterval(meterTimer);
    return reason;
  }

  private setActivity(activity: AudioActivity): void {
    this.store.setState({ activity });
  }
}
