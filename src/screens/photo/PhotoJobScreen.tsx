import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { BackHeader, goBack } from '@/components/ScreenHeader';
import { useI18n } from '@/i18n/useI18n';
import { deletePhotoJob } from '@/services/photoJobs';
import { useServices } from '@/services/ServicesProvider';
import { photoJobRepository } from '@/storage/photoJobs';
import { useRecords } from '@/storage/recordRepository';

import { JobProgressView } from './JobProgressView';
import { ModeSheet } from './ModeSheet';
import { ResultView } from './result/ResultView';

export function PhotoJobScreen(): ReactNode {
  const { t } = useI18n();
  const { files } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, records } = useRecords(photoJobRepository);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isChoosingMode, setIsChoosingMode] = useState(false);

  const job = records.get(id);
  if (!job) return <MissingRecordScreen status={status} onRetry={photoJobRepository.loadRecords} />;

  const hasResult = job.lines.length > 0;
  const modeAction = { label: t('photo.mode'), onPress: () => setIsChoosingMode(true) };
  const header = (
    <BackHeader
      title={t(`photo.mode-${job.photoMode}`)}
      titleAction={hasResult ? modeAction : undefined}
    >
      <IconButton
        icon="trash-outline"
        label={t('photo.deletePhoto')}
        onPress={() => setIsConfirmingDelete(true)}
      />
    </BackHeader>
  );

  return (
    <>
      {hasResult ? (
        <ResultView key={job.photoMode} job={job} header={header} />
      ) : (
        <JobProgressView job={job} header={header} />
      )}
      {isChoosingMode && <ModeSheet job={job} onClose={() => setIsChoosingMode(false)} />}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('photo.deletePhoto')}
          message={t('photo.deleteWarning')}
          confirmLabel={t('common.delete')}
          onClose={() => setIsConfirmingDelete(false)}
          onConfirm={() => deletePhotoJob(files, id).then(goBack)}
        />
      )}
    </>
  );
}
