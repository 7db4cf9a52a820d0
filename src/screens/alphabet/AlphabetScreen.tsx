import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { DirectionView } from '@/components/DirectionView';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { Screen } from '@/components/Screen';
import { Tile } from '@/components/Tile';
import { loadLetters } from '@/content/letters';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/tokens';

import { useAlphabetScript } from './useAlphabetScript';

export function AlphabetScreen(): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const script = useAlphabetScript();
  return (
    <Screen header={<LessonHeader title={t(`alphabet.title-${script}`)} />}>
      <DirectionView direction={script === 'kk-Arab' ? 'rtl' : 'ltr'} style={styles.grid}>
        {loadLetters(script).map((letter) => (
          <View key={letter.id} style={styles.cell}>
            <Tile
              aria-label={letter.glyph}
              onPress={() =>
                router.navigate({
                  pathname: '/learn/alphabet/[script]/[letter]',
                  params: { script, letter: letter.id },
                })
              }
              style={[styles.tile, letter.isVowel && styles.vowel]}
            >
              <AppText
                language={script}
                variant="result"
                fixedSize={25}
                color={letter.isVowel ? 'accent' : 'text'}
                align="center"
              >
                {letter.glyph}
              </AppText>
              <AppText language="en" variant="caption" color="textSecondary" align="center">
                {letter.ipa || '–'}
              </AppText>
            </Tile>
          </View>
        ))}
      </DirectionView>
      <Badge color="accent" icon="ellipse" label={t('alphabet.vowels')} style={styles.legend} />
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  tile: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  vowel: { backgroundColor: colors.accentTint },
  legend: { alignSelf: 'center' },
}));
