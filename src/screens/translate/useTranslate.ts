import { setPairLanguage, swapLanguages, type LanguagePair } from '@tildes/domain/languagePair';
import type { Language } from '@tildes/domain/languages';
import { MAX_TEXT_LENGTH } from '@tildes/domain/limits';
import { Keyboard } from 'react-native';

import { useTurnPlayback } from '@/components/audio/useTurnPlayback';
import { canSubmitText } from '@/components/canSubmitText';
import { showToast } from '@/components/Toast';
import type { Phrase } from '@/content/phrasebook';
import { useI18n } from '@/i18n/useI18n';
import { getSourceText, type FailedTurn, type Turn } from '@/services/turns/turn';
import { useTurns } from '@/services/turns/useTurns';
import { updateSettings, useSettings } from '@/storage/settings';
import { setTranslateDraft, translateDraftStore } from '@/storage/translateDraft';

import { isReverseDirection } from './isReverseDirection';

interface TranslateModel {
  languages: LanguagePair;
  /** The only turn shown: the latest one, if it is in the selected languages. */
  turn: Turn | undefined;
  submitDraft: () => void;
  submitPhrase: (phrase: Phrase) => void;
  startRecording: () => void;
  cancelRecording: () => void;
  retryTurn: (turn: FailedTurn) => void;
  selectLanguage: (side: keyof LanguagePair, language: Language) => void;
  swapDirection: () => void;
}

function getDraft(): string {
  return translateDraftStore.getState().text.trim();
}

function hasLanguages(turn: Turn, { source, target }: LanguagePair): boolean {
  return turn.source === source && turn.target === target;
}

/** Tells whether the box holds nothing that the user has typed since `turn`. */
function isDraftUnchanged(turn: Turn): boolean {
  return getDraft() === '' || getDraft() === getSourceText(turn);
}

export function useTranslate(): TranslateModel {
  const { t } = useI18n();
  const languages = useSettings((settings) => settings.translateLanguages);
  const playTurn = useTurnPlayback();
  const { controller, turns } = useTurns({
    onTranscribed: replaceDraft,
    onTranslated: (translatedTurn) => {
      if (hasLanguages(translatedTurn, languages)) playTurn(translatedTurn);
    },
  });
  const latestTurn = turns.at(-1);
  const turn = latestTurn && hasLanguages(latestTurn, languages) ? latestTurn : undefined;

  function replaceDraft(transcript: string): void {
    const previousDraft = getDraft();
    setTranslateDraft(transcript);
    if (previousDraft === '' || previousDraft === transcript) return;
    showToast(t('translate.textReplaced'), {
      label: t('common.undo'),
      onPress: () => setTranslateDraft(previousDraft),
    });
  }

  function submitText(pair: LanguagePair, text: string): void {
    if (!canSubmitText(text, MAX_TEXT_LENGTH)) return;
    Keyboard.dismiss();
    // Repeating a turn replaces it, so that a double tap adds one History entry.
    const isRepeated = turn && hasLanguages(turn, pair) && getSourceText(turn) === text;
    if (isRepeated) void controller.correctTurn(turn, text);
    else void controller.submitText({ ...pair, mode: 'text' }, text);
  }

  function submitDraft(): void {
    const text = getDraft();
    const pair = isReverseDirection(text, languages) ? swapLanguages(languages) : languages;
    if (pair !== languages) void updateSettings({ translateLanguages: pair });
    submitText(pair, text);
  }

  function swapDirection(): void {
    const pair = swapLanguages(languages);
    void updateSettings({ translateLanguages: pair });
    if (turn?.status !== 'done' || turn.target !== pair.source || !isDraftUnchanged(turn)) return;
    setTranslateDraft(turn.translation.text);
    submitText(pair, turn.translation.text);
  }

  function selectLanguage(side: keyof LanguagePair, language: Language): void {
    if (language === languages[side]) return;
    const pair = setPairLanguage(languages, side, language);
    void updateSettings({ translateLanguages: pair });
    if (turn?.source === pair.source && isDraftUnchanged(turn)) {
      submitText(pair, getSourceText(turn) ?? '');
    }
  }

  function startRecording(): void {
    Keyboard.dismiss();
    if (turn?.status === 'done' && isDraftUnchanged(turn)) setTranslateDraft('');
    void controller.recordTurn({ ...languages, mode: 'voice' });
  }

  return {
    languages,
    turn,
    submitDraft,
    submitPhrase: (phrase) => controller.submitPhrase({ ...languages, mode: 'text' }, phrase),
    startRecording,
    cancelRecording: () => controller.cancelRecording(),
    retryTurn: (failedTurn) => void controller.retryTurn(failedTurn),
    selectLanguage,
    swapDirection,
  };
}
