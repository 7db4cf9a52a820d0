import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import { useI18n } from '@/i18n/useI18n';
import type { PhotoJob } from '@/storage/photoJobs';
import { SPACING } from '@/theme/tokens';

import { BillTotalCard } from './BillTotalCard';
import { ItemSheet } from './ItemSheet';
import type { ResultItem } from './resultItems';
import { ResultItemView } from './ResultItemView';
import { SummaryCard } from './SummaryCard';

const VIEWS = ['table', 'text'] as const;

export function ResultView({ job, header }: { job: PhotoJob; header: ReactNode }): ReactNode {
  const { t } = useI18n();
  const [view, setView] = useState<(typeof VIEWS)[number]>('table');
  const [selectedItem, setSelectedItem] = useState<ResultItem | null>(null);

  const tableRows = job.photoMode === 'lab' ? job.labRows : job.billRows;
  const hasTable = tableRows.length > 0;
  const items: ResultItem[] = hasTable && view === 'table' ? tableRows : job.lines;

  const summary = (
    <View style={styles.summary}>
      <SummaryCard job={job} items={items} />
      <BillTotalCard job={job} />
      {hasTable && (
        <SegmentedControl
          label={t('photo.view')}
          options={VIEWS.map((value) => ({ value, label: t(`photo.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {!hasTable && job.photoMode !== 'general' && (
        <Notice color="accent" message={t('photo.noTable')} />
      )}
      <SectionTitle>{t('photo.compareHint')}</SectionTitle>
    </View>
  );

  return (
    <Screen
      layout="bare"
      header={header}
      footer={<Notice isCompact message={t('photo.disclaimer')} />}
    >
      <FlashList
        data={items}
        ListHeaderComponent={summary}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <Touchable onPress={() => setSelectedItem(item)} style={styles.item}>
              <ResultItemView item={item} />
            </Touchable>
          </CardSegment>
        )}
      />
      {selectedItem && (
        <ItemSheet job={job} item={selectedItem} onClose={() => setSelectedItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: 6, gap: SPACING.md },
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
