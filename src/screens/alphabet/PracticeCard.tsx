import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LevelMeter } from '@/components/audio/LevelMeter';
import { MicrophoneButton } from '@/components/audio/MicrophoneButton';
import { usePlayback } from '@/components/audio/usePlayback';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { PermissionNotice } from '@/components/PermissionNotice';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import type { RecordingOutcome } from '@/services/audio/audioSession';
import type { Sound } from '@/services/audio/sounds';
import { useServices } from '@/services/ServicesProvider';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

const COMPARISON_PAUSE: Sound = { kind: 'pause', durationMs: 400 };

/** Records the learner and plays the recording after the reference. It is deleted on leaving. */
export function PracticeCard({ getSounds }: { getSounds: () => Sound[] }): ReactNode {
  const { t } = useI18n();
  const { audio, files } = useServices();
  const { playSounds } = usePlayback();
  const [outcome, setOutcome] = useState<RecordingOutcome | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  const isFocused = useRef(false);
  const uri = outcome?.kind === 'recorded' ? outcome.uri : null;

  useEffect(() => (uri === null ? undefined : () => files.deleteFile(uri)), [files, uri]);
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
        audio.stopRecording('cancelled');
      };
    }, [audio]),
  );

  async function recordAttempt(): Promise<void> {
    setOutcome(null);
    setIsRecording(true);
    const result = await audio.recordSpeech({ stopAfterPause: true });
    setIsRecording(false);
    if (result.kind !== 'recorded') return setOutcome(result);
    if (!isFocused.current) return files.deleteFile(result.uri);
    setOutcome(result);
    await playSounds([...getSounds(), COMPARISON_PAUSE, { kind: 'recording', uri: result.uri }]);
  }

  return (
    <Card>
      <Row gap={SPACING.lg}>
        <View style={layoutStyles.fill}>
          <AppText variant="cardTitle">{t('alphabet.practiceTitle')}</AppText>
          {isRecording ? (
            <LevelMeter height={36} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t('alphabet.practiceHint')}
            </AppText>
          )}
        </View>
        <MicrophoneButton variant="accent" isRecording={isRecording} onStart={recordAttempt} />
      </Row>
      {uri !== null && (
        <Row style={layoutStyles.wrap}>
          <Chip
            icon="volume-high-outline"
            label={t('alphabet.playReference')}
            onPress={() => playSounds(getSounds())}
            style={styles.choice}
          />
          <Chip
            icon="person-outline"
            label={t('alphabet.playRecording')}
            onPress={() => playSounds([{ kind: 'recording', uri }])}
            style={styles.choice}
          />
        </Row>
      )}
      {outcome?.kind === 'permissionDenied' && (
        <PermissionNotice icon="mic-off" message={t('alphabet.microphoneDenied')} />
      )}
      {(outcome?.kind === 'recordingFailed' || outcome?.kind === 'interrupted') && (
        <Notice icon="mic-off" message={t(`speech.${outcome.kind}`)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
