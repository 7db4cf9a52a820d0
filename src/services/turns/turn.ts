import type { LanguagePair } from '@tildes/domain/languagePair';

import type { Translation } from '@/api/translationApi';
import type { HistoryEntry, SavedTranslation } from '@/storage/history';

/** Each value is also the name of its message in the `speech` catalogue. */
export type TurnFailure =
  | 'permissionDenied'
  | 'recordingFailed'
  | 'interrupted'
  | 'nothingHeard'
  | 'offline'
  | 'busy'
  | 'transcriptionTimeout'
  | 'transcriptionFailed'
  | 'translationFailed';

export interface TurnRequest extends LanguagePair {
  mode: HistoryEntry['mode'];
}

export type TurnProgress =
  | { status: 'recording' }
  | { status: 'transcribing'; recordingUri: string }
  | { status: 'translating'; sourceText: string }
  | { status: 'done'; sourceText: string; translation: Translation; backTranslation?: string }
  | { status: 'failed'; failure: TurnFailure; sourceText?: string; recordingUri?: string };

/** One utterance, spoken or typed, on its way to a translation. */
export type Turn = { id: string } & TurnRequest & TurnProgress;
export type DoneTurn = Extract<Turn, { status: 'done' }>;
export type FailedTurn = Extract<Turn, { status: 'failed' }>;

export function getSourceText(turn: Turn): string | undefined {
  return 'sourceText' in turn ? turn.sourceText : undefined;
}

export function getRecordingUri(turn: Turn): string | undefined {
  return 'recordingUri' in turn ? turn.recordingUri : undefined;
}

/** Tells whether the turn kept its text or recording, so that the speaker need not repeat it. */
export function canRetry(turn: FailedTurn): boolean {
  return turn.sourceText !== undefined || turn.recordingUri !== undefined;
}

export function createSavedTranslation(turn: DoneTurn): SavedTranslation {
  return {
    id: turn.id,
    sourceLang: turn.source,
    targetLang: turn.target,
    mode: turn.mode,
    sourceText: turn.sourceText,
    resultText: turn.translation.text,
    pinyin: turn.translation.pinyin,
    isUnverified: turn.translation.isUnverified,
  };
}
