import { countCodePoints } from '@tildes/domain/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/i18n/formatCount';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';

import { AppText } from './AppText';

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const { t, language } = useI18n();
  const length = countCodePoints(text);
  const formattedLimit = formatCount(limit, language);
  return (
    <View style={layoutStyles.shrink}>
      <AppText variant="caption" language="en" color={length > limit ? 'error' : 'textHint'}>
        {`${formatCount(length, language)} / ${formattedLimit}`}
      </AppText>
      {length > limit && (
        <AppText role="alert" variant="caption" color="error">
          {t('speech.tooLong', { limit: formattedLimit })}
        </AppText>
      )}
    </View>
  );
}
