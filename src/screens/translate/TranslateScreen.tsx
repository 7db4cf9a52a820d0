import type { ReactNode } from 'react';

import { HistoryButton } from '@/components/HistoryButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import { useI18n } from '@/i18n/useI18n';

import { Composer } from './Composer';
import { LanguageBar } from './LanguageBar';
import { TranslationOptionsButton } from './TranslationOptionsButton';
import { TurnPanel } from './TurnPanel';
import { useTranslate } from './useTranslate';

export function TranslateScreen(): ReactNode {
  const { t } = useI18n();
  const { languages, turn, ...actions } = useTranslate();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isRecording = turn?.status === 'recording';

  const header = (
    <TabHeader title={t('shell.translateTab')}>
      <HistoryButton />
      <TranslationOptionsButton target={languages.target} />
    </TabHeader>
  );
  const footer = (
    <Composer
      language={languages.source}
      translatedText={turn?.status === 'done' ? turn.sourceText : undefined}
      isRecording={isRecording}
      onSubmit={actions.submitDraft}
      onStartRecording={actions.startRecording}
      onCancelRecording={actions.cancelRecording}
    />
  );

  return (
    <Screen layout="bare" header={!isKeyboardVisible && header} footer={footer}>
      <LanguageBar
        languages={languages}
        isDisabled={isRecording || turn?.status === 'transcribing'}
        onSelect={actions.selectLanguage}
        onSwap={actions.swapDirection}
      />
      <TurnPanel
        key={turn?.id}
        turn={turn}
        languages={languages}
        onRetry={actions.retryTurn}
        onSelectPhrase={actions.submitPhrase}
      />
    </Screen>
  );
}
