import { setPairLanguage, swapLanguages, type LanguagePair } from '@tildes/domain/languagePair';
import type { Language } from '@tildes/domain/languages';
import { MAX_TEXT_LENGTH } from '@tildes/domain/limits';
import { Keyboard } from 'react-native';

import { useTurnPlayback } from '@/components/audio/useTurnPlayback';
import { canSubmitText } from '@/components/CharacterCounter';
import type { Phrase } from '@/content/phrasebook';
import { getSourceText, type FailedTurn, type Turn } from '@/services/turns/turn';
import { useTurns } from '@/services/turns/useTurns';
import { updateSettings, useSettings } from '@/storage/settings';
import { setTranslateDraft, translateDraftStore } from '@/storage/translateDraft';

interface TranslateModel {
  languages: LanguagePair;
  /** The latest turn, which is the only one shown. */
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

export function useTranslate(): TranslateModel {
  const languages = useSettings((settings) => settings.translateLanguages);
  const playTurn = useTurnPlayback();
  const { controller, turns } = useTurns({
    onTranscribed: setTranslateDraft,
    onTranslated: (translatedTurn) => {
      if (translatedTurn.mode === 'voice') playTurn(translatedTurn);
    },
  });
  const turn = turns.at(-1);

  function submitText(pair: LanguagePair, text: string): void {
    if (!canSubmitText(text, MAX_TEXT_LENGTH)) return;
    Keyboard.dismiss();
    void controller.submitText({ ...pair, mode: 'text' }, text);
  }

  /** Tells whether the box holds nothing that the user has typed since `shownTurn`. */
  function isDraftUnchanged(shownTurn: Turn): boolean {
    return getDraft() === '' || getDraft() === getSourceText(shownTurn);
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
    void controller.recordTurn({ ...languages, mode: 'voice' });
  }

  return {
    languages,
    turn,
    submitDraft: () => submitText(languages, getDraft()),
    submitPhrase: (phrase) => controller.submitPhrase({ ...languages, mode: 'text' }, phrase),
    startRecording,
    cancelRecording: () => controller.cancelRecording(),
    retryTurn: (failedTurn) => void controller.retryTurn(failedTurn),
    selectLanguage,
    swapDirection,
  };
}
