import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { formatDay, formatTime } from '@/i18n/formatDate';
import { useI18n, type I18n } from '@/i18n/useI18n';
import { runPhotoJob } from '@/services/photoJobs';
import { useServices } from '@/services/ServicesProvider';
import { canRetryJob, type PhotoJob } from '@/storage/photoJobs';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { JobBadges } from './JobBadges';
import { JobThumbnail } from './JobImage';

function describeJob(job: PhotoJob, t: I18n['t']): string {
  if (job.status !== 'done') return t(`photo.${job.status}`);
  const createdAt = new Date(job.createdAt);
  return job.lines.length === 0
    ? t('photo.noText')
    : `${formatDay(createdAt, t)} ${formatTime(createdAt)}`;
}

export function JobListItem({ job }: { job: PhotoJob }): ReactNode {
  const { t } = useI18n();
  const { api, files } = useServices();
  const hasFailed = job.status === 'failed';

  return (
    <Row style={styles.item}>
      <Touchable onPress={() => router.navigate(`/photos/${job.id}`)} style={styles.summary}>
        <JobThumbnail job={job} />
        <View style={layoutStyles.fill}>
          <AppText variant="button">{t(`photo.mode-${job.photoMode}`)}</AppText>
          <AppText variant="caption" color={hasFailed ? 'error' : 'textSecondary'}>
            {describeJob(job, t)}
          </AppText>
          <Row gap={SPACING.xs} style={layoutStyles.wrap}>
            <JobBadges job={job} />
          </Row>
        </View>
        {!canRetryJob(job) && <Icon name="chevron-forward" size={18} color="textHint" />}
      </Touchable>
      {canRetryJob(job) && (
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          onPress={() => runPhotoJob(api, files, job)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
