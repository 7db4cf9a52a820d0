import { getSpokenLanguage, type Language } from '@tildes/domain/languages';
import { MAX_TEXT_LENGTH } from '@tildes/domain/limits';
import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppTextInput } from '@/components/AppTextInput';
import { LevelMeter } from '@/components/audio/LevelMeter';
import { MicrophoneButton } from '@/components/audio/MicrophoneButton';
import { RecordingStatus } from '@/components/audio/RecordingStatus';
import { Button } from '@/components/Button';
import { canSubmitText } from '@/components/canSubmitText';
import { Card } from '@/components/Card';
import { CharacterCounter } from '@/components/CharacterCounter';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { showToast } from '@/components/Toast';
import { useI18n } from '@/i18n/useI18n';
import { setTranslateDraft, translateDraftStore } from '@/storage/translateDraft';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

const MAX_INPUT_HEIGHT_RATIO = 0.14;

interface ComposerProps {
  language: Language;
  /** The source text of the result on the screen. */
  translatedText: string | undefined;
  isRecording: boolean;
  onSubmit: () => void;
  onStartRecording: () => void;
  onCancelRecording: () => void;
}

/** The text box, which turns into the recording panel around the same microphone button. */
export function Composer({
  language,
  translatedText,
  isRecording,
  onSubmit,
  onStartRecording,
  onCancelRecording,
}: ComposerProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const isTranslated = useStore(translateDraftStore, ({ text }) => text.trim() === translatedText);
  return (
    <Card style={[styles.card, isRecording && styles.recordingCard]}>
      {isRecording ? (
        <View style={styles.meter}>
          <RecordingStatus />
          <LevelMeter />
        </View>
      ) : (
        <DraftInput language={language} isTranslated={isTranslated} />
      )}
      <Row>
        <Row style={layoutStyles.fill}>
          {!isRecording && <DraftActions isTranslated={isTranslated} onSubmit={onSubmit} />}
        </Row>
        <MicrophoneButton isRecording={isRecording} onStart={onStartRecording} />
        {isRecording && (
          <View style={styles.trailing}>
            <IconButton
              icon="close"
              label={t('speech.cancelRecording')}
              onPress={onCancelRecording}
            />
          </View>
        )}
      </Row>
    </Card>
  );
}

function DraftInput({
  language,
  isTranslated,
}: {
  language: Language;
  isTranslated: boolean;
}): ReactNode {
  const { t } = useI18n();
  const { text } = useStore(translateDraftStore);
  const maxHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_RATIO;
  return (
    <View>
      <AppTextInput
        multiline
        variant="bodyLarge"
        label={t('translate.inputLabel')}
        placeholder={t(`translate.placeholder-${getSpokenLanguage(language)}`)}
        value={text}
        onChangeText={setTranslateDraft}
        style={{ minHeight: MIN_TOUCH_SIZE, maxHeight }}
      />
      {text !== '' && !isTranslated && <CharacterCounter text={text} limit={MAX_TEXT_LENGTH} />}
    </View>
  );
}

function DraftActions({
  isTranslated,
  onSubmit,
}: {
  isTranslated: boolean;
  onSubmit: () => void;
}): ReactNode {
  const { t } = useI18n();
  const isEmpty = useStore(translateDraftStore, ({ text }) => text === '');
  const canSubmit = useStore(translateDraftStore, ({ text }) =>
    canSubmitText(text, MAX_TEXT_LENGTH),
  );

  async function pasteText(): Promise<void> {
    const text = await getStringAsync();
    if (text) setTranslateDraft(text);
    else showToast(t('translate.clipboardEmpty'));
  }

  if (isEmpty) {
    return (
      <>
        <Chip icon="clipboard-outline" label={t('translate.paste')} onPress={pasteText} />
        <CharacterCounter text="" limit={MAX_TEXT_LENGTH} />
      </>
    );
  }
  return (
    <>
      <IconButton icon="close" label={t('common.clear')} onPress={() => setTranslateDraft('')} />
      <Button
        variant={isTranslated ? 'secondary' : 'accent'}
        label={t('speech.translate')}
        disabled={!canSubmit}
        onPress={onSubmit}
        style={layoutStyles.fill}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.md },
  recordingCard: {
    paddingVertical: SPACING.lg,
    borderColor: colors.accent,
    boxShadow: `0px 0px 0px 1px ${colors.accent}`,
  },
  meter: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  trailing: { flex: 1, alignItems: 'flex-end' },
}));
