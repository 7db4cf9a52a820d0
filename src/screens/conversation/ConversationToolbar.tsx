import type { LanguagePair } from '@tildes/domain/languagePair';
import { getSpokenLanguage } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HistoryButton } from '@/components/HistoryButton';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { FontSizeOption } from '@/components/options/appearanceOptions';
import { OptionsButton } from '@/components/options/OptionsButton';
import { SpeechRateOption, StopAfterPauseOption } from '@/components/options/speechOptions';
import { VoiceList } from '@/components/options/VoiceList';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

interface ConversationToolbarProps {
  languages: LanguagePair;
  isRecording: boolean;
  hasTurns: boolean;
  onSwap: () => void;
  onClear: () => void;
}

/** The owner's controls between the halves, in the interface language. */
export function ConversationToolbar({
  languages,
  isRecording,
  hasTurns,
  onSwap,
  onClear,
}: ConversationToolbarProps): ReactNode {
  const { t } = useI18n();
  const spokenLanguages = new Set([languages.target, languages.source].map(getSpokenLanguage));

  return (
    <Row gap={SPACING.md} style={styles.toolbar}>
      <HistoryButton variant="plain" />
      <IconButton
        variant="plain"
        icon="swap-vertical"
        label={t('languages.swap')}
        disabled={isRecording}
        onPress={onSwap}
      />
      <IconButton
        variant="plain"
        icon="add-circle-outline"
        label={t('conversation.newConversation')}
        disabled={isRecording || !hasTurns}
        onPress={onClear}
      />
      <OptionsButton variant="plain" title={t('conversation.options')}>
        <ListGroup>
          <StopAfterPauseOption />
          <FontSizeOption />
          <SpeechRateOption />
        </ListGroup>
        {[...spokenLanguages].map((language) => (
          <VoiceList key={language} language={language} />
        ))}
      </OptionsButton>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'center' },
});
