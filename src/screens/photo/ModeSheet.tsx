import { useState, type ReactNode } from 'react';

import type { ApiFailure, PhotoMode } from '@/api/translationApi';
import { ListGroup } from '@/components/ListGroup';
import { LoadingLabel } from '@/components/LoadingLabel';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useI18n } from '@/i18n/useI18n';
import { abortPhotoJob, changePhotoMode } from '@/services/photoJobs';
import { useServices } from '@/services/ServicesProvider';
import type { PhotoJob } from '@/storage/photoJobs';
import { PHOTO_MODES } from '@/storage/settings';

import { JobErrorNotice } from './JobErrorNotice';

/** Reads a photo that was taken in the wrong mode again. Closing the sheet aborts the request. */
export function ModeSheet({ job, onClose }: { job: PhotoJob; onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const { api, files } = useServices();
  const [pendingMode, setPendingMode] = useState<PhotoMode | null>(null);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  function closeSheet(): void {
    abortPhotoJob(job.id);
    onClose();
  }

  async function selectMode(photoMode: PhotoMode): Promise<void> {
    if (photoMode === job.photoMode) return closeSheet();
    setPendingMode(photoMode);
    setFailure(null);
    const outcome = await changePhotoMode(api, files, job, photoMode);
    if (outcome === 'aborted') return;
    if (outcome === 'done') return onClose();
    setPendingMode(null);
    setFailure(outcome);
  }

  return (
    <Sheet title={t('photo.mode')} onClose={closeSheet}>
      {pendingMode && <LoadingLabel color="accent" label={t('photo.reading')} />}
      {failure && <JobErrorNotice error={failure} />}
      <ListGroup>
        {PHOTO_MODES.map((photoMode) => (
          <RadioRow
            key={photoMode}
            label={t(`photo.mode-${photoMode}`)}
            isSelected={photoMode === (pendingMode ?? job.photoMode)}
            onPress={() => selectMode(photoMode)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
