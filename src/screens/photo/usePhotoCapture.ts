import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesProvider';
import type { ImageSource, PickedImage } from '@/services/imagePicker';
import { createPhotoJob, runPhotoJob } from '@/services/photoJobs';
import { useAppStateChange } from '@/services/useAppStateChange';
import { MAX_PHOTO_JOBS, photoJobRepository } from '@/storage/photoJobs';
import { getSettings } from '@/storage/settings';

export type CaptureStatus = 'idle' | 'picking' | 'cameraDenied' | 'pickFailed' | 'tooManyPhotos';

interface PhotoCapture {
  status: CaptureStatus;
  /** Gets an image, starts a job for it in the selected mode and opens the job's screen. */
  capturePhoto: (source: ImageSource) => void;
}

export function usePhotoCapture(): PhotoCapture {
  const { api, files, imagePicker } = useServices();
  const [status, setStatus] = useState<CaptureStatus>('idle');

  const startJob = useCallback(
    (image: PickedImage | null): void => {
      if (image === null) return;
      const job = createPhotoJob(files, image, getSettings().photoMode);
      void runPhotoJob(api, files, job);
      router.navigate(`/photos/${job.id}`);
    },
    [api, files],
  );

  async function pickAndStartJob(source: ImageSource): Promise<CaptureStatus> {
    if ((await photoJobRepository.countStoredRecords()) >= MAX_PHOTO_JOBS) return 'tooManyPhotos';
    if (source === 'camera' && !(await imagePicker.requestCameraPermission()))
      return 'cameraDenied';
    startJob(await imagePicker.pickImage(source));
    return 'idle';
  }

  function capturePhoto(source: ImageSource): void {
    setStatus('picking');
    pickAndStartJob(source).then(setStatus, () => setStatus('pickFailed'));
  }

  useEffect(() => {
    imagePicker
      .recoverImage()
      .then(startJob)
      .catch(() => setStatus('pickFailed'));
  }, [imagePicker, startJob]);

  useAppStateChange('active', async () => {
    if (status === 'cameraDenied' && (await imagePicker.hasCameraPermission())) setStatus('idle');
  });

  return { status, capturePhoto };
}
