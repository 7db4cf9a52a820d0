import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import { updateSettings, useSettings } from '@/storage/settings';

const VOICES = [
  { voice: 'A', icon: 'man' },
  { voice: 'B', icon: 'woman' },
] as const;

/** `onChange` is called once the new voice is in effect. */
export function VoiceToggle({ onChange }: { onChange: () => void }): ReactNode {
  const { t } = useI18n();
  const selectedVoice = useSettings((settings) => settings.pinyinVoice);
  return (
    <Row role="radiogroup" aria-label={t('options.pinyinVoice')}>
      {VOICES.map(({ voice, icon }) => (
        <Chip
          key={voice}
          icon={icon}
          label={voice}
          language="en"
          aria-label={t(`options.pinyinVoice-${voice}`)}
          variant={voice === selectedVoice ? 'accent' : 'secondary'}
          isSelected={voice === selectedVoice}
          onPress={() => {
            void updateSettings({ pinyinVoice: voice });
            onChange();
          }}
        />
      ))}
    </Row>
  );
}
