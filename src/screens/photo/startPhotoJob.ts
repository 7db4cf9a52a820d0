import { router } from 'expo-router';

import type { PickedImage } from '@/services/imagePicker';
import { createPhotoJob, runPhotoJob } from '@/services/photoJobs';
import type { Services } from '@/services/ServicesProvider';
import { getSettings } from '@/storage/settings';

/** Starts a job for `image` in the selected mode and opens the job's screen. */
export function startPhotoJob({ api, files }: Services, image: PickedImage): void {
  const job = createPhotoJob(files, image, getSettings().photoMode);
  void runPhotoJob(api, files, job);
  router.navigate(`/photos/${job.id}`);
}
