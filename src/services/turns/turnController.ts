import { swapLanguages } from '@tildes/domain/languagePair';
import { isKazakh } from '@tildes/domain/languages';
import { countCodePoints, MAX_TEXT_LENGTH } from '@tildes/domain/limits';
import { convertScript } from '@tildes/domain/script/convertScript';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { ApiFailure, Translation } from '@/api/translationApi';
import { getPhraseText, type Phrase } from '@/content/phrasebook';
import { saveToHistory } from '@/storage/history';
import { getSettings } from '@/storage/settings';

import { playHaptic } from '../haptics';
import type { Services } from '../ServicesProvider';
import {
  getRecordingUri,
  createSavedTranslation,
  type DoneTurn,
  type FailedTurn,
  type Turn,
  type TurnFailure,
  type TurnProgress,
  type TurnRequest,
} from './turn';

const TRANSCRIPTION_FAILURES: Record<ApiFailure, TurnFailure> = {
  offline: 'offline',
  busy: 'busy',
  timeout: 'transcriptionTimeout',
  tooLarge: 'transcriptionFailed',
  failed: 'transcriptionFailed',
};

const TRANSLATION_FAILURES: Record<ApiFailure, TurnFailure> = {
  offline: 'offline',
  busy: 'busy',
  timeout: 'translationFailed',
  tooLarge: 'translationFailed',
  failed: 'translationFailed',
};

/** Both are called for the latest turn only, so a late response never disturbs a newer turn. */
export interface TurnListeners {
  onTranscribed?: (text: string) => void;
  onTranslated?: (turn: DoneTurn) => void;
}

/** One run of a turn. A retry or a correction starts a new attempt and aborts the previous one. */
interface Attempt {
  id: string;
  request: TurnRequest;
  signal: AbortSignal;
}

/**
 * The state machine behind Translate and Conversation. A turn goes
 *
 *     recording -> transcribing -> translating -> done
 *
 * and a typed turn starts at translating. Each step can end in failed, from which a retry repeats
 * that step.
 */
export class TurnController {
  readonly store = createStore<{ turns: Turn[] }>(() => ({ turns: [] }));
  private readonly abortControllers = new Map<string, AbortController>();
  private listeners: TurnListeners = {};

  constructor(private readonly services: Pick<Services, 'api' | 'audio' | 'files'>) {}

  setListeners(listeners: TurnListeners): void {
    this.listeners = listeners;
  }

  async recordTurn(request: TurnRequest): Promise<void> {
    const { audio, files } = this.services;
    if (audio.isMicrophoneInUse) return;
    const attempt = this.startNewTurn(request);
    this.setProgress(attempt, { status: 'recording' });

    const outcome = await audio.recordSpeech({ stopAfterPause: getSettings().stopAfterPause });
    if (outcome.kind === 'cancelled') return this.removeTurn(attempt.id);
    if (outcome.kind !== 'recorded') {
      return this.setProgress(attempt, { status: 'failed', failure: outcome.kind });
    }
    if (attempt.signal.aborted) return files.deleteFile(outcome.uri);
    await this.transcribeRecording(attempt, outcome.uri);
  }

  submitText(request: TurnRequest, text: string): Promise<void> {
    return this.translateText(this.startNewTurn(request), text);
  }

  /** A phrasebook sentence has its translation with it, so it needs no server. */
  submitPhrase(request: TurnRequest, phrase: Phrase): void {
    this.completeTurn(this.startNewTurn(request), getPhraseText(phrase, request.source), {
      text: getPhraseText(phrase, request.target),
      pinyin: request.target === 'zh' ? phrase.pinyin : null,
      isUnverified: false,
    });
  }

  correctTurn(turn: Turn, text: string): Promise<void> {
    this.services.audio.stopPlayback();
    return this.translateText(this.startAttempt(turn.id, turn), text);
  }

  async retryTurn(turn: FailedTurn): Promise<void> {
    const attempt = this.startAttempt(turn.id, turn);
    if (turn.recordingUri) await this.transcribeRecording(attempt, turn.recordingUri);
    else if (turn.sourceText) await this.translateText(attempt, turn.sourceText);
  }

  removeTurn(id: string): void {
    this.abortControllers.get(id)?.abort();
    this.abortControllers.delete(id);
    this.setTurns(this.turns.filter((turn) => turn.id !== id));
  }

  cancelRecording(): void {
    const isRecording = this.turns.some((turn) => turn.status === 'recording');
    if (isRecording) this.services.audio.stopRecording('cancelled');
  }

  removeAllTurns(): void {
    this.cancelRecording();
    this.turns.forEach((turn) => this.removeTurn(turn.id));
  }

  private get turns(): Turn[] {
    return this.store.getState().turns;
  }

  private isLatest({ id }: Attempt): boolean {
    return this.turns.at(-1)?.id === id;
  }

  private startNewTurn(request: TurnRequest): Attempt {
    this.cancelRecording();
    this.services.audio.stopPlayback();
    this.turns.filter((turn) => turn.status === 'failed').forEach(({ id }) => this.removeTurn(id));
    return this.startAttempt(randomUUID(), request);
  }

  private startAttempt(id: string, { source, target, mode }: TurnRequest): Attempt {
    const abortController = new AbortController();
    this.abortControllers.get(id)?.abort();
    this.abortControllers.set(id, abortController);
    return { id, request: { source, target, mode }, signal: abortController.signal };
  }

  private async transcribeRecording(attempt: Attempt, recordingUri: string): Promise<void> {
    const { request, signal } = attempt;
    this.setProgress(attempt, { status: 'transcribing', recordingUri });
    const response = await this.services.api.transcribeSpeech(recordingUri, request.source, signal);
    if (signal.aborted) return;
    if (!response.isOk) {
      const failure = TRANSCRIPTION_FAILURES[response.failure];
      return this.setProgress(attempt, { status: 'failed', failure, recordingUri });
    }

    const { text } = response.value;
    if (!text) return this.setProgress(attempt, { status: 'failed', failure: 'nothingHeard' });
    if (this.isLatest(attempt)) this.listeners.onTranscribed?.(text);
    await this.translateText(attempt, text);
  }

  private async translateText(attempt: Attempt, sourceText: string): Promise<void> {
    const { source, target } = attempt.request;
    if (isKazakh(source) && isKazakh(target)) {
      const text = convertScript(sourceText, target);
      return this.completeTurn(attempt, sourceText, { text, pinyin: null, isUnverified: false });
    }

    this.setProgress(attempt, { status: 'translating', sourceText });
    // Pinyin is requested even while hidden, so that switching it on needs no new request.
    const body = { source, target, text: sourceText, wantPinyin: target === 'zh' };
    const response = await this.services.api.translateText(body, attempt.signal);
    if (attempt.signal.aborted) return;
    if (!response.isOk) {
      const failure = TRANSLATION_FAILURES[response.failure];
      return this.setProgress(attempt, { status: 'failed', failure, sourceText });
    }
    this.completeTurn(attempt, sourceText, response.value);
    await this.translateBack(attempt, sourceText, response.value);
  }

  private completeTurn(attempt: Attempt, sourceText: string, translation: Translation): void {
    const progress = { status: 'done', sourceText, translation } as const;
    const turn = { id: attempt.id, ...attempt.request, ...progress };
    this.setProgress(attempt, progress);
    if (this.isLatest(attempt)) this.listeners.onTranslated?.(turn);
    void saveToHistory(createSavedTranslation(turn));
  }

  /** The back-translation is only an aid, so the turn stays done without it. */
  private async translateBack(
    attempt: Attempt,
    sourceText: string,
    translation: Translation,
  ): Promise<void> {
    if (countCodePoints(translation.text) > MAX_TEXT_LENGTH) return;
    const body = {
      ...swapLanguages(attempt.request),
      text: translation.text,
      wantPinyin: false,
      isBackground: true,
    };
    const response = await this.services.api.translateText(body, attempt.signal);
    if (!response.isOk) return;
    const backTranslation = response.value.text;
    this.setProgress(attempt, { status: 'done', sourceText, translation, backTranslation });
  }

  private setProgress({ id, request, signal }: Attempt, progress: TurnProgress): void {
    if (signal.aborted) return;
    if (progress.status === 'failed') playHaptic('error');
    const updatedTurn: Turn = { id, ...request, ...progress };
    const isListed = this.turns.some((turn) => turn.id === id);
    this.setTurns(
      isListed
        ? this.turns.map((turn) => (turn.id === id ? updatedTurn : turn))
        : [...this.turns, updatedTurn],
    );
  }

  /** Also deletes each recording that no turn refers to any more. */
  private setTurns(turns: Turn[]): void {
    const remainingUris = turns.map(getRecordingUri);
    for (const uri of this.turns.map(getRecordingUri)) {
      if (uri && !remainingUris.includes(uri)) this.services.files.deleteFile(uri);
    }
    this.store.setState({ turns });
  }
}
