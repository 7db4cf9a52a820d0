import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useI18n } from '@/i18n/useI18n';
import { deleteAllPhotoJobs } from '@/services/photoJobs';
import { useServices } from '@/services/ServicesProvider';
import { historyRepository } from '@/storage/history';
import { useRecords } from '@/storage/recordRepository';
import { sortNewestFirst } from '@/storage/sortNewestFirst';
import { SPACING } from '@/theme/tokens';

import { EmptyHistory } from './EmptyHistory';
import { HistoryListItem } from './HistoryListItem';
import { buildHistoryRows, type HistoryFilter } from './historyRows';

const FILTERS: HistoryFilter[] = ['all', 'favourites'];

export function HistoryScreen(): ReactNode {
  const { t } = useI18n();
  const { files } = useServices();
  const { status, records, unreadableCount } = useRecords(historyRepository);
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [query, setQuery] = useState('');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(() => sortNewestFirst(records.values()), [records]);
  const rows = useMemo(
    () => buildHistoryRows(entries, filter, deferredQuery),
    [entries, filter, deferredQuery],
  );
  const hasEntries = status === 'ready' && entries.length > 0;

  async function clearHistory(): Promise<void> {
    if (await historyRepository.deleteAllRecords()) await deleteAllPhotoJobs(files);
  }

  const header = (
    <BackHeader title={t('history.title')}>
      {(hasEntries || unreadableCount > 0) && (
        <IconButton
          icon="trash-outline"
          label={t('history.clearAll')}
          onPress={() => setIsConfirmingClear(true)}
        />
      )}
    </BackHeader>
  );

  return (
    <Screen layout="bare" header={header}>
      <View style={styles.controls}>
        {hasEntries && <SearchField query={query} onChange={setQuery} />}
        {hasEntries && (
          <SegmentedControl
            label={t('history.title')}
            options={FILTERS.map((value) => ({ value, label: t(`common.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        )}
        {unreadableCount > 0 && (
          <Notice message={t('history.unreadable', { count: unreadableCount })} />
        )}
      </View>

      {hasEntries && rows.length > 0 ? (
        <FlashList
          key={filter}
          data={rows}
          keyExtractor={(row) => row.entry.id}
          renderItem={({ item }) => <HistoryListItem {...item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyHistory status={status} hasEntries={hasEntries} isSearching={deferredQuery !== ''} />
      )}

      {isConfirmingClear && (
        <ConfirmSheet
          title={t('history.clearTitle')}
          message={t('history.clearWarning')}
          confirmLabel={t('history.clearAll')}
          onConfirm={clearHistory}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: SPACING.md },
  list: { paddingBottom: SPACING.xl },
});
