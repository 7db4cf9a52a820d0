import type { LanguagePair } from '@tildes/domain/languagePair';
import type { Language } from '@tildes/domain/languages';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LevelMeter } from '@/components/audio/LevelMeter';
import { MicrophoneButton } from '@/components/audio/MicrophoneButton';
import { RecordingStatus } from '@/components/audio/RecordingStatus';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import { getSourceText, type Turn, type TurnRequest } from '@/services/turns/turn';
import type { TurnController } from '@/services/turns/turnController';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useHalfAppearance } from './halfAppearance';
import { TextEntryButtons } from './TextEntryButtons';
import { TurnList } from './TurnList';
import { TypingSheet } from './TypingSheet';

interface ConversationHalfProps {
  /** `source` is this half's language. */
  languages: LanguagePair;
  turns: Turn[];
  controller: TurnController;
  onSelectLanguage: (language: Language) => void;
}

/** One speaker's side of the screen. */
export function ConversationHalf({
  languages,
  turns,
  controller,
  onSelectLanguage,
}: ConversationHalfProps): ReactNode {
  const { t } = useI18n();
  const half = useHalfAppearance();
  const backgroundColor = useColors()[half.background];
  const [correction, setCorrection] = useState<{ turn: Turn; text: string } | null>(null);
  const [isCorrecting, setIsCorrecting] = useState(false);

  const request: TurnRequest = { ...languages, mode: 'conversation' };
  const recordingTurn = turns.find((turn) => turn.status === 'recording');
  const isRecording = recordingTurn?.source === languages.source;

  // A correction outlives its sheet, which a tap beside the keyboard closes.
  function openCorrection(turn: Turn): void {
    if (correction?.turn.id !== turn.id) setCorrection({ turn, text: getSourceText(turn) ?? '' });
    setIsCorrecting(true);
  }

  return (
    <Card style={[styles.half, { backgroundColor }]}>
      {isRecording ? (
        <View style={styles.recording}>
          <RecordingStatus color={half.highlight} timerColor={half.secondaryText} />
          <LevelMeter color={half.highlight} />
          <AppText variant="caption" color={half.secondaryText} align="center">
            {t('speech.finishHint')}
          </AppText>
        </View>
      ) : (
        <TurnList
          turns={turns}
          onRetry={(turn) => controller.retryTurn(turn)}
          onCorrect={openCorrection}
        />
      )}

      <Row style={styles.controls}>
        <View style={styles.leading}>
          <LanguagePicker
            isCompact
            title={t('conversation.myLanguage')}
            language={languages.source}
            variant={half.controlVariant}
            isRotated={half.isRotated}
            disabled={recordingTurn !== undefined}
            onSelect={onSelectLanguage}
            style={styles.picker}
          />
        </View>
        <MicrophoneButton
          variant={half.microphoneVariant}
          isRecording={isRecording}
          disabled={recordingTurn !== undefined && !isRecording}
          onStart={() => controller.recordTurn(request)}
        />
        <Row gap={6} style={styles.trailing}>
          <TextEntryButtons
            request={request}
            controller={controller}
            isHidden={recordingTurn !== undefined}
          />
          {isRecording && (
            <IconButton
              icon="close"
              variant={half.controlVariant}
              label={t('speech.cancelRecording')}
              onPress={() => controller.cancelRecording()}
            />
          )}
        </Row>
      </Row>

      {isCorrecting && correction && (
        <TypingSheet
          title={t('conversation.correct')}
          text={correction.text}
          onChange={(text) => setCorrection({ ...correction, text })}
          onSubmit={(text) => controller.correctTurn(correction.turn, text)}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  recording: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: SPACING.lg },
  controls: { padding: SPACING.md, paddingTop: SPACING.xs, gap: SPACING.xs },
  leading: { flex: 1, alignItems: 'flex-start' },
  picker: { paddingStart: SPACING.sm, paddingEnd: SPACING.xs, gap: 2 },
  trailing: { flex: 1, justifyContent: 'flex-end' },
});
