import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LoadStatusView } from '@/components/LoadStatusView';
import { SectionTitle } from '@/components/SectionTitle';
import { formatDay } from '@/i18n/formatDate';
import { useI18n } from '@/i18n/useI18n';
import { useRecords } from '@/storage/recordRepository';

import { exerciseResultRepository } from './exerciseResults';

const MAX_RESULT_COUNT = 10;

export function RecentResults(): ReactNode {
  const { t } = useI18n();
  const { status, records } = useRecords(exerciseResultRepository);
  if (status === 'failed')
    return <LoadStatusView status={status} onRetry={exerciseResultRepository.loadRecords} />;
  if (records.size === 0) return null;

  const results = [...records.values()]
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, MAX_RESULT_COUNT);
  return (
    <>
      <SectionTitle>{t('pinyin.results')}</SectionTitle>
      <ListGroup>
        {results.map(({ id, type, score, total, at }) => (
          <ListRow
            key={id}
            label={t(`pinyin.exercise-${type}`)}
            description={formatDay(new Date(at), t)}
            value={`${score} / ${total}`}
            valueLanguage="en"
          />
        ))}
      </ListGroup>
    </>
  );
}
