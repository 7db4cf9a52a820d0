import { FlashList } from '@shopify/flash-list';
import type { Word } from '@tildes/domain/study/word';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { Chip } from '@/components/Chip';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { useLessonSounds } from '@/components/lessons/useLessonSounds';
import { reloadStudyDay } from '@/components/lessons/useStudyDay';
import { WordListItem } from '@/components/lessons/WordListItem';
import { LoadStatusView } from '@/components/LoadStatusView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StatusView } from '@/components/StatusView';
import { searchWordBank } from '@/content/words';
import { formatCount } from '@/i18n/formatCount';
import { useI18n } from '@/i18n/useI18n';
import { useRecords } from '@/storage/recordRepository';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { wordProgressRepository } from '@/storage/study';
import { SPACING } from '@/theme/tokens';

import { filterWords, openMemorisation, type WordFilter } from './wordFilter';
import { WordFilterBar } from './WordFilterBar';

const EMPTY_FILTER: WordFilter = { category: undefined, isFavouritesOnly: false };

function WordList({ words }: { words: Word[] }): ReactNode {
  const script = useSettings(selectKazakhScript);
  const { getBilingualSounds } = useLessonSounds();
  return (
    <FlashList
      data={words}
      keyExtractor={(word) => word.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === words.length - 1}>
          <View style={styles.item}>
            <WordListItem word={item} script={script} getSounds={() => getBilingualSounds(item)} />
          </View>
        </CardSegment>
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

export function WordBankScreen(): ReactNode {
  const { t, language } = useI18n();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredQuery = useDeferredValue(query);
  const { status, records } = useRecords(wordProgressRepository);
  const words = useMemo(
    () => filterWords(searchWordBank(deferredQuery), filter, records),
    [deferredQuery, filter, records],
  );

  function renderResults(): ReactNode {
    // A new key returns the list to its top.
    const listKey = [filter.category, filter.isFavouritesOnly, deferredQuery].join();
    if (words.length > 0) return <WordList key={listKey} words={words} />;
    if (filter.isFavouritesOnly && status !== 'ready')
      return <LoadStatusView status={status} onRetry={reloadStudyDay} />;
    const message =
      deferredQuery === ''
        ? {
            icon: 'star' as const,
            title: t('words.noFavourites'),
            hint: t('words.noFavouritesHint'),
          }
        : {
            icon: 'search' as const,
            title: t('common.noMatches'),
            hint: t('common.noMatchesHint'),
          };
    return (
      <View style={styles.empty}>
        <StatusView {...message}>
          {(filter.category || filter.isFavouritesOnly) && (
            <Chip label={t('words.showAll')} onPress={() => setFilter(EMPTY_FILTER)} />
          )}
        </StatusView>
      </View>
    );
  }

  const footer = query === '' && words.length > 0 && (
    <Button
      label={t('words.memorise')}
      caption={t('words.wordCount', {
        count: words.length,
        total: formatCount(words.length, language),
      })}
      onPress={() => openMemorisation(filter)}
    />
  );

  return (
    <Screen layout="bare" header={<LessonHeader title={t('words.title')} />} footer={footer}>
      <View style={styles.controls}>
        <SearchField query={query} onChange={setQuery} placeholder={t('words.searchPlaceholder')} />
        <WordFilterBar filter={filter} onChange={setFilter} />
      </View>
      {renderResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md, gap: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg },
  empty: { flex: 1, padding: SPACING.lg },
});
