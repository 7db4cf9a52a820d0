import { useState } from 'react';

import { useServices } from '@/services/ServicesProvider';
import type { ImageSource } from '@/services/imagePicker';
import { useAppStateChange } from '@/services/useAppStateChange';
import { MAX_PHOTO_JOBS, photoJobRepository } from '@/storage/photoJobs';

import { startPhotoJob } from './startPhotoJob';

type CaptureStatus = 'idle' | 'picking' | 'cameraDenied' | 'pickFailed' | 'tooManyPhotos';

interface PhotoCapture {
  status: CaptureStatus;
  capturePhoto: (source: ImageSource) => void;
}

export function usePhotoCapture(): PhotoCapture {
  const services = useServices();
  const { imagePicker } = services;
  const [status, setStatus] = useState<CaptureStatus>('idle');

  async function pickAndStartJob(source: ImageSource): Promise<CaptureStatus> {
    if ((await photoJobRepository.countStoredRecords()) >= MAX_PHOTO_JOBS) return 'tooManyPhotos';
    if (source === 'camera' && !(await imagePicker.requestCameraPermission()))
      return 'cameraDenied';
    const image = await imagePicker.pickImage(source);
    if (image) startPhotoJob(services, image);
    return 'idle';
  }

  function capturePhoto(source: ImageSource): void {
    setStatus('picking');
    pickAndStartJob(source).then(setStatus, () => setStatus('pickFailed'));
  }

  useAppStateChange('active', async () => {
    if (status === 'cameraDenied' && (await imagePicker.hasCameraPermission())) setStatus('idle');
  });

  return { status, capturePhoto };
}
