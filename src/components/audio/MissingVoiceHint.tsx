import type { Language } from '@tildes/domain/languages';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { findReadingSound } from '@/services/audio/findReadingSound';
import { useVoiceStatus } from '@/services/audio/useAudioState';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { VoiceHelpSheet } from './VoiceHelpSheet';

interface MissingVoiceHintProps {
  text: string;
  language: Language;
  color?: ColorName;
  isRotated?: boolean;
}

/** Explains a disabled `SpeakButton` and leads to help. It is absent while `text` can be read. */
export function MissingVoiceHint({
  text,
  language,
  color = 'textSecondary',
  isRotated,
}: MissingVoiceHintProps): ReactNode {
  const { t } = useI18n();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const voiceStatus = useVoiceStatus(language);
  if (voiceStatus !== 'missing' || findReadingSound(text, language, voiceStatus)) return null;

  return (
    <>
      <Touchable onPress={() => setIsHelpOpen(true)} style={styles.hint}>
        <AppText variant="caption" color={color} style={layoutStyles.shrink}>
          {t('speech.voiceMissing')}
        </AppText>
        <Icon name="help-circle-outline" size={18} color={color} />
      </Touchable>
      {isHelpOpen && <VoiceHelpSheet isRotated={isRotated} onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
