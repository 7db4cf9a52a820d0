import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import type { RecordState } from '@/storage/recordRepository';

import { LoadStatusView } from './LoadStatusView';
import { Screen } from './Screen';
import { BackHeader } from './ScreenHeader';
import { StatusView } from './StatusView';

interface MissingRecordScreenProps {
  status: RecordState<unknown>['status'];
  onRetry: () => void;
}

/** The screen of a saved translation that has not loaded yet or has been deleted. */
export function MissingRecordScreen({ status, onRetry }: MissingRecordScreenProps): ReactNode {
  const { t } = useI18n();
  return (
    <Screen header={<BackHeader title={t('history.title')} />}>
      {status === 'ready' ? (
        <StatusView icon="trash" title={t('history.entryMissing')} />
      ) : (
        <LoadStatusView status={status} onRetry={onRetry} />
      )}
    </Screen>
  );
}
