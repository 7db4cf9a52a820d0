import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import type { ColorName } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface BackTranslationProps {
  text: string;
  language: Language;
  color?: ColorName;
}

/** The result translated back, by which the speaker can notice a wrong meaning. */
export function BackTranslation({
  text,
  language,
  color = 'textSecondary',
}: BackTranslationProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row accessible aria-label={t('speech.backTranslation', { text })} gap={6}>
      <Icon name="return-down-back" size={16} color={color} />
      <AppText language={language} color={color} align="natural" style={layoutStyles.shrink}>
        {text}
      </AppText>
    </Row>
  );
}
