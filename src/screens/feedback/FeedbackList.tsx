import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import { formatDay } from '@/i18n/formatDate';
import { getTypedLanguage } from '@/i18n/getTypedLanguage';
import { useI18n } from '@/i18n/useI18n';
import { useRecords } from '@/storage/recordRepository';
import { sortNewestFirst } from '@/storage/sortNewestFirst';

import { feedbackRepository } from './feedbackQueue';

export function FeedbackList(): ReactNode {
  const { t } = useI18n();
  const items = sortNewestFirst(useRecords(feedbackRepository).records.values());
  if (items.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('feedback.yourMessages')}</SectionTitle>
      <ListGroup>
        {items.map(({ id, text, createdAt, status }) => (
          <ListRow
            key={id}
            label={text}
            labelLanguage={getTypedLanguage(text)}
            description={formatDay(new Date(createdAt), t)}
            trailing={
              <Badge
                label={t(`feedback.${status}`)}
                icon={status === 'sent' ? 'checkmark' : 'time-outline'}
                color={status === 'sent' ? 'success' : 'warning'}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
