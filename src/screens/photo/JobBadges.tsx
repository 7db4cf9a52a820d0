import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { useI18n } from '@/i18n/useI18n';
import type { PhotoJob } from '@/storage/photoJobs';

/** Counts the rows that need attention. Nothing says that all is normal, since a row can be missed. */
export function JobBadges({ job }: { job: PhotoJob }): ReactNode {
  const { t } = useI18n();
  const outOfRangeCount = job.labRows.filter(
    ({ flag }) => flag === 'high' || flag === 'low',
  ).length;
  const uncertainCount = [...job.labRows, ...job.billRows].filter((row) => row.isUncertain).length;
  return (
    <>
      {outOfRangeCount > 0 && (
        <Badge color="error" label={t('photo.outOfRangeCount', { count: outOfRangeCount })} />
      )}
      {uncertainCount > 0 && (
        <Badge color="warning" label={t('photo.uncertainCount', { count: uncertainCount })} />
      )}
    </>
  );
}
