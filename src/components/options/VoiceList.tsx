import type { Language, SpokenLanguage } from '@tildes/domain/languages';
import { useState, type ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { findVoice } from '@/services/audio/sounds';
import { useAudioState } from '@/services/audio/useAudioState';
import { updateSettings, useSettings } from '@/storage/settings';

import { usePlayback } from '../audio/usePlayback';
import { VoiceHelpSheet } from '../audio/VoiceHelpSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { RadioRow } from '../RadioRow';
import { SectionTitle } from '../SectionTitle';

const VOICE_SAMPLES: Record<SpokenLanguage, { text: string; language: Language }> = {
  kk: { text: 'Сәлеметсіз бе, халіңіз қалай?', language: 'kk-Cyrl' },
  zh: { text: '您好，今天感觉怎么样？', language: 'zh' },
  en: { text: 'Hello, how are you today?', language: 'en' },
  ru: { text: 'Здравствуйте, как вы себя чувствуете?', language: 'ru' },
};

/** The device's voices for one language. Choosing one plays a sample. */
export function VoiceList({ language }: { language: SpokenLanguage }): ReactNode {
  const { t } = useI18n();
  const { playSounds } = usePlayback();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const voiceId = useSettings((settings) => settings.voiceId);
  const deviceVoices = useAudioState((state) => state.voices);

  const voices = (deviceVoices ?? []).filter((voice) => voice.language === language);
  const selectedVoice = findVoice(voices, language, voiceId);

  function selectVoice(id: string): void {
    void updateSettings({ voiceId: { ...voiceId, [language]: id } });
    void playSounds([{ kind: 'speech', ...VOICE_SAMPLES[language] }]);
  }

  return (
    <>
      <SectionTitle>{t('options.voiceOf', { language: t(`languages.${language}`) })}</SectionTitle>
      <ListGroup>
        {deviceVoices === null && <ListRow label={t('common.loading')} />}
        {deviceVoices !== null && voices.length === 0 && (
          <ListRow
            icon="volume-mute-outline"
            label={t('speech.voiceMissing')}
            description={t('speech.voiceHelpTitle')}
            onPress={() => setIsHelpOpen(true)}
          />
        )}
        {voices.map((voice, index) => (
          <RadioRow
            key={voice.id}
            icon="volume-medium-outline"
            // Android names a voice by its identifier.
            label={
              voice.name === voice.id ? t('options.voiceNumber', { number: index + 1 }) : voice.name
            }
            description={voice.locale}
            isSelected={voice === selectedVoice}
            onPress={() => selectVoice(voice.id)}
          />
        ))}
      </ListGroup>
      {isHelpOpen && <VoiceHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
