import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { DirectionView } from '@/components/DirectionView';
import type { PhotoBox, PhotoJob } from '@/storage/photoJobs';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';

import { JobImage } from '../JobImage';

const MIN_BOX_HEIGHT = 18;
const MAX_BOX_HEIGHT = 180;
const MAX_IMAGE_WIDTH = 1400;
const VERTICAL_MARGIN = 44;
const OUTLINE_GAP = 4;

/** Shows `box` with its surroundings, large enough to read. A long row scrolls sideways. */
export function PhotoExcerpt({ job, box }: { job: PhotoJob; box: PhotoBox }): ReactNode {
  const styles = useStyles();
  const viewportWidth = useWindowDimensions().width - 2 * SPACING.lg;

  const getImageWidthAt = (boxHeight: number): number => (boxHeight / box.height) * job.aspectRatio;
  const fittingWidth = (viewportWidth - 2 * SPACING.md) / box.width;
  const legibleWidth = Math.max(fittingWidth, getImageWidthAt(MIN_BOX_HEIGHT));
  const width = Math.min(legibleWidth, getImageWidthAt(MAX_BOX_HEIGHT), MAX_IMAGE_WIDTH);
  const height = width / job.aspectRatio;
  const boxSize = { width: box.width * width, height: box.height * height };

  return (
    <DirectionView direction="ltr" style={styles.frame}>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <View style={boxSize}>
          <JobImage
            job={job}
            style={[styles.image, { width, height, left: -box.x * width, top: -box.y * height }]}
          />
          <View style={styles.outline} />
        </View>
      </ScrollView>
    </DirectionView>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.tile, backgroundColor: colors.primary },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: VERTICAL_MARGIN,
  },
  image: { position: 'absolute' },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_GAP,
    borderRadius: OUTLINE_GAP,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
