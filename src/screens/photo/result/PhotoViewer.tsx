import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/FullScreenModal';
import { useI18n } from '@/i18n/useI18n';
import type { PhotoJob } from '@/storage/photoJobs';
import { SPACING } from '@/theme/tokens';

import { JobImage } from '../JobImage';

const MAX_HEIGHT_RATIO = 0.75;

/** The whole photo, with pinch and double-tap zoom. */
export function PhotoViewer({ job, onClose }: { job: PhotoJob; onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const { width, height } = useWindowDimensions();
  const imageSize = fitContainer(job.aspectRatio, { width, height: height * MAX_HEIGHT_RATIO });

  return (
    <FullScreenModal onClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewport}>
        <ResumableZoom>
          <JobImage job={job} allowDownscaling={false} style={imageSize} />
        </ResumableZoom>
      </GestureHandlerRootView>
      <Button label={t('common.close')} onPress={onClose} style={styles.button} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  button: { margin: SPACING.lg },
});
