import { convertFenToYuan } from '@tildes/domain/bill/amount';
import { computeBillTotal } from '@tildes/domain/bill/billTotal';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useI18n } from '@/i18n/useI18n';
import type { PhotoJob } from '@/storage/photoJobs';
import { createStyleHook } from '@/theme/createStyleHook';

import { formatYuan } from './resultItems';

export function BillTotalCard({ job }: { job: PhotoJob }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  if (job.total === null) return null;
  const { sumFen, hasMismatch } = computeBillTotal(job.billRows, job.printedTotal);

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="label" color="textSecondary">
          {t(job.printedTotal === null ? 'photo.summedTotal' : 'photo.printedTotal')}
        </AppText>
        <AppText language="en" variant="pageTitle">
          {formatYuan(job.total)}
        </AppText>
      </Card>
      {hasMismatch && (
        <Notice
          icon="warning"
          message={t('photo.mismatch', { sum: formatYuan(convertFenToYuan(sumFen)) })}
        />
      )}
      {job.isTotalUncertain && <Notice icon="warning" message={t('photo.uncertainTotal')} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 2, backgroundColor: colors.accentTint, borderColor: colors.accentTint },
}));
