import { EXERCISE_TYPES, QUESTION_COUNT } from '@tildes/domain/pinyin/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonHeader } from '@/components/lessons/LessonHeader';
import { LessonTile } from '@/components/lessons/LessonTile';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

import { RecentResults } from './exercises/RecentResults';
import { listTableItems, PINYIN_TABLES } from './tables/tables';
import { TextbookCover } from './textbook/TextbookCover';

export function PinyinScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen header={<LessonHeader title={t('pinyin.title')} />}>
      <TextbookCover />
      <SectionTitle>{t('pinyin.sounds')}</SectionTitle>
      <View style={styles.grid}>
        {PINYIN_TABLES.map((table) => (
          <LessonTile
            key={table.id}
            href={{ pathname: '/learn/pinyin/tables/[table]', params: { table: table.id } }}
            title={t(`pinyin.table-${table.id}`)}
            caption={t('pinyin.soundCount', { count: listTableItems(table).length })}
            tint={table.tint}
            symbol={{ text: table.symbol, language: 'en' }}
          />
        ))}
      </View>
      <SectionTitle>{t('pinyin.practice')}</SectionTitle>
      <View style={styles.grid}>
        <LessonTile
          href="/learn/pinyin/blending"
          title={t('pinyin.blending')}
          caption={t('pinyin.blendingCaption')}
          tint="successTint"
          symbol="puzzle-piece"
        />
        <LessonTile
          href="/learn/pinyin/lookup"
          title={t('pinyin.lookup')}
          caption={t('pinyin.lookupCaption')}
          tint="lowTint"
          symbol="magnifying-glass-tilted-left"
        />
        {EXERCISE_TYPES.map((type) => (
          <LessonTile
            key={type}
            href={{ pathname: '/learn/pinyin/exercises/[type]', params: { type } }}
            title={t(`pinyin.exercise-${type}`)}
            caption={t('pinyin.questionCount', { count: QUESTION_COUNT })}
            tint={type === 'fill' ? 'warningTint' : 'plumTint'}
            symbol={type === 'fill' ? 'pencil' : 'bullseye'}
          />
        ))}
      </View>
      <RecentResults />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
