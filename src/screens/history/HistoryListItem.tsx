import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CardSegment } from '@/components/CardSegment';
import { FavouriteButton } from '@/components/FavouriteButton';
import { SectionTitle } from '@/components/SectionTitle';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { formatDay } from '@/i18n/formatDate';
import { useI18n } from '@/i18n/useI18n';
import { deletePhotoJob } from '@/services/photoJobs';
import { useServices } from '@/services/ServicesProvider';
import { historyRepository, toggleFavourite } from '@/storage/history';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { EntryCaption } from './EntryCaption';
import type { HistoryRow } from './historyRows';
import { SwipeToDelete } from './SwipeToDelete';

/** One entry. The entries of a day together look like one card under the day's title. */
export const HistoryListItem = memo(function HistoryListItem({
  entry,
  isFirstOfDay,
  isLastOfDay,
}: HistoryRow): ReactNode {
  const { t } = useI18n();
  const { files } = useServices();
  // The list recycles items, so the state names its entry and cannot carry over to another.
  const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);
  const isSwiped = swipedEntryId === entry.id;

  function openEntry(): void {
    if (isSwiped) return setSwipedEntryId(null);
    router.navigate(entry.mode === 'photo' ? `/photos/${entry.id}` : `/history/${entry.id}`);
  }

  async function deleteEntry(): Promise<void> {
    setSwipedEntryId(null);
    if (!(await historyRepository.deleteRecord(entry.id))) return;
    showToast(t('history.deleted'), {
      label: t('common.undo'),
      onPress: () => historyRepository.saveRecord(entry),
      onExpire: () => entry.mode === 'photo' && deletePhotoJob(files, entry.id),
    });
  }

  return (
    <>
      {isFirstOfDay && (
        <View style={styles.dayTitle}>
          <SectionTitle>{formatDay(new Date(entry.createdAt), t)}</SectionTitle>
        </View>
      )}
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <SwipeToDelete
          isOpen={isSwiped}
          onOpenChange={(isOpen) => setSwipedEntryId(isOpen ? entry.id : null)}
          onDelete={deleteEntry}
        >
          <Touchable
            accessibilityHint={t(`history.mode-${entry.mode}`)}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={deleteEntry}
            onPress={openEntry}
            style={styles.content}
          >
            <EntryCaption entry={entry} />
            <AppText language={entry.sourceLang} color="textSecondary" numberOfLines={2}>
              {entry.sourceText}
            </AppText>
            <AppText language={entry.targetLang} variant="bodyLarge" weight="700" numberOfLines={2}>
              {entry.resultText}
            </AppText>
            {entry.isUnverified && (
              <Badge
                color="warning"
                icon="warning"
                label={t('speech.unverifiedBadge')}
                style={styles.badge}
              />
            )}
          </Touchable>
          <FavouriteButton
            isFavourite={entry.favourite}
            onPress={() => toggleFavourite(entry)}
            style={styles.favourite}
          />
        </SwipeToDelete>
      </CardSegment>
    </>
  );
});

const styles = StyleSheet.create({
  dayTitle: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  content: {
    gap: 2,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: MIN_TOUCH_SIZE,
  },
  badge: { alignSelf: 'flex-start' },
  favourite: { position: 'absolute', top: 2, end: 2 },
});
