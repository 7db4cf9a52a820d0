import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { Screen } from '@/components/Screen';
import { Tile } from '@/components/Tile';
import { loadTextbook } from '@/content/pinyinLessons';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

import { Scene } from './Scene';

/** The textbook's table of contents. */
export function TextbookScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen header={<LessonHeader title={t('pinyin.textbook')} />}>
      <View style={styles.grid}>
        {loadTextbook().map(({ scene, letters }, index) => {
          const page = index + 1;
          const title = t('pinyin.lesson', { number: page });
          return (
            <Tile
              key={page}
              aria-label={title}
              accessibilityHint={letters.join(', ')}
              onPress={() =>
                router.navigate({ pathname: '/learn/pinyin/textbook/[page]', params: { page } })
              }
              style={styles.tile}
            >
              <Scene scene={scene} height={84} />
              <View style={styles.caption}>
                <AppText variant="caption" color="textHint">
                  {title}
                </AppText>
                <AppText language="en" variant="cardTitle" fixedSize={15}>
                  {letters.join('  ')}
                </AppText>
              </View>
            </Tile>
          );
        })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexBasis: '40%', flexGrow: 1, padding: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
