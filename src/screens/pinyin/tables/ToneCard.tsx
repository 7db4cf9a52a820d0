import { getTone } from '@tildes/domain/pinyin/tones';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Tile } from '@/components/Tile';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/toneColors';

import { PitchContour } from '../PitchContour';

interface ToneCardProps {
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ToneCard({ text, isSelected, onPress }: ToneCardProps): ReactNode {
  const { t } = useI18n();
  const tone = getTone(text);
  const name = t(`pinyin.tone-${tone}`);
  return (
    <Tile
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <PitchContour tone={tone} width={72} />
      <View style={layoutStyles.fill}>
        <AppText variant="button">{name}</AppText>
        <AppText variant="caption" color="textHint">
          {t(`pinyin.contour-${tone}`)}
        </AppText>
      </View>
      <AppText language="en" variant="result" color={TONE_COLORS[tone]}>
        {text}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
