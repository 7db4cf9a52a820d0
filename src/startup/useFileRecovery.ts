import { useEffect } from 'react';

import { startPhotoJob } from '@/screens/photo/startPhotoJob';
import { deleteOrphanedPhotos } from '@/services/photoJobs';
import { useServices, type Services } from '@/services/ServicesProvider';

async function recoverFiles(services: Services): Promise<void> {
  // The pending image is one of the temporary files, so it is stored before they are deleted.
  const pendingImage = await services.imagePicker.recoverImage();
  if (pendingImage) startPhotoJob(services, pendingImage);
  services.files.deleteTemporaryFiles();
  await deleteOrphanedPhotos(services.files);
}

/**
 * Handles the files that a terminated process left. It resumes the photo that was being taken when
 * Android stopped the app, and deletes all other recordings and images that no record refers to.
 */
export function useFileRecovery(): void {
  const services = useServices();
  useEffect(() => {
    // After a failure, the next launch deletes the remaining files.
    recoverFiles(services).catch(() => undefined);
  }, [services]);
}
