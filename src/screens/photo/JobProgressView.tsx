import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LoadingLabel } from '@/components/LoadingLabel';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useI18n } from '@/i18n/useI18n';
import { cancelPhotoJob, runPhotoJob } from '@/services/photoJobs';
import { useServices } from '@/services/ServicesProvider';
import { canRetryJob, isRunning, type PhotoJob } from '@/storage/photoJobs';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { JobErrorNotice } from './JobErrorNotice';
import { JobImage } from './JobImage';

/** A job without a result: running, failed, or done without finding any text. */
export function JobProgressView({ job, header }: { job: PhotoJob; header: ReactNode }): ReactNode {
  const { t } = useI18n();
  const { api, files } = useServices();
  const styles = useStyles();
  useAnnouncement(job.status === 'done' ? t('photo.noText') : undefined);

  return (
    <Screen layout="fixed" header={header}>
      <View style={styles.frame}>
        <JobImage job={job} contentFit="contain" style={layoutStyles.fill} />
      </View>
      {isRunning(job) && (
        <>
          <LoadingLabel color="accent" label={t('photo.reading')} style={styles.status} />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => cancelPhotoJob(job)}
          />
        </>
      )}
      {job.error !== null && <JobErrorNotice error={job.error} />}
      {job.status === 'done' && (
        <>
          <AppText role="alert" variant="cardTitle" align="center">
            {t('photo.noText')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('photo.noTextHint')}
          </AppText>
        </>
      )}
      {canRetryJob(job) && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => runPhotoJob(api, files, job)}
        />
      )}
      {!isRunning(job) && !canRetryJob(job) && (
        <Button icon="camera" label={t('photo.takeAnother')} onPress={goBack} />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flex: 1,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  status: { justifyContent: 'center', paddingVertical: SPACING.md },
}));
