import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { HistoryButton } from '@/components/HistoryButton';
import { LoadStatusView } from '@/components/LoadStatusView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SectionTitle } from '@/components/SectionTitle';
import { useI18n } from '@/i18n/useI18n';
import { photoJobRepository } from '@/storage/photoJobs';
import { useRecords } from '@/storage/recordRepository';
import { sortNewestFirst } from '@/storage/sortNewestFirst';
import { SPACING } from '@/theme/tokens';

import { CaptureCard } from './CaptureCard';
import { JobListItem } from './JobListItem';
import { ModeSelector } from './ModeSelector';

export function PhotoScreen(): ReactNode {
  const { t } = useI18n();
  const { status, records } = useRecords(photoJobRepository);
  const jobs = useMemo(() => sortNewestFirst(records.values()), [records]);

  const header = (
    <TabHeader title={t('photo.title')}>
      <HistoryButton />
    </TabHeader>
  );

  return (
    <Screen layout="bare" header={header}>
      <FlashList
        data={jobs}
        keyExtractor={(job) => job.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.controls}>
            <ModeSelector />
            <CaptureCard />
            {jobs.length > 0 && <SectionTitle>{t('photo.recent')}</SectionTitle>}
            {status === 'failed' && (
              <LoadStatusView status={status} onRetry={photoJobRepository.loadRecords} />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === jobs.length - 1}>
            <JobListItem job={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.xl },
  controls: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    gap: SPACING.md,
  },
});
