import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesProvider';
import type { PhotoJob } from '@/storage/photoJobs';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/tokens';

export function JobImage({ job, ...imageProps }: { job: PhotoJob } & ImageProps): ReactNode {
  const uri = useServices().files.resolvePhotoUri(job.imageUri);
  // A disk cache would keep a copy of a medical document after its deletion.
  return <Image source={{ uri }} cachePolicy="memory" recyclingKey={job.id} {...imageProps} />;
}

export function JobThumbnail({ job }: { job: PhotoJob }): ReactNode {
  return <JobImage job={job} style={useStyles().thumbnail} />;
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: {
    width: 56,
    height: 46,
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
}));
