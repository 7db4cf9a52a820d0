import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { LoadStatusView } from '@/components/LoadStatusView';
import { goBack } from '@/components/ScreenHeader';
import { StatusView } from '@/components/StatusView';
import { useI18n } from '@/i18n/useI18n';
import { historyRepository } from '@/storage/history';
import type { RecordState } from '@/storage/recordRepository';

interface EmptyHistoryProps {
  status: RecordState<unknown>['status'];
  /** Whether there are entries that the search or the filter hides. */
  hasEntries: boolean;
  isSearching: boolean;
}

export function EmptyHistory({ status, hasEntries, isSearching }: EmptyHistoryProps): ReactNode {
  const { t } = useI18n();

  if (status !== 'ready') {
    return <LoadStatusView status={status} onRetry={historyRepository.loadRecords} />;
  }
  if (!hasEntries) {
    return (
      <StatusView icon="time" title={t('history.empty')} hint={t('history.emptyHint')}>
        <Button label={t('history.startTranslating')} onPress={goBack} />
      </StatusView>
    );
  }
  if (isSearching) {
    return (
      <StatusView icon="search" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
    );
  }
  return (
    <StatusView
      icon="star"
      color="warning"
      title={t('history.noFavourites')}
      hint={t('history.noFavouritesHint')}
    />
  );
}
