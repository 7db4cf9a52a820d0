import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LoadingLabel } from '@/components/LoadingLabel';
import { Notice } from '@/components/Notice';
import { PermissionNotice } from '@/components/PermissionNotice';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import { MAX_PHOTO_JOBS } from '@/storage/photoJobs';
import { useSettings } from '@/storage/settings';
import { SPACING } from '@/theme/tokens';

import { FramingGuide } from './FramingGuide';
import { usePhotoCapture } from './usePhotoCapture';

const GUIDE_HEIGHT_RATIO = 0.21;

export function CaptureCard(): ReactNode {
  const { t } = useI18n();
  const mode = useSettings((settings) => settings.photoMode);
  const guideHeight = useWindowDimensions().height * GUIDE_HEIGHT_RATIO;
  const { status, capturePhoto } = usePhotoCapture();
  const isCameraDenied = status === 'cameraDenied';
  const buttonProps = { disabled: status === 'picking', style: styles.button };

  return (
    <Card>
      {(status === 'idle' || status === 'picking') && (
        <FramingGuide mode={mode} height={guideHeight} />
      )}
      {status === 'idle' && (
        <AppText color="textSecondary" align="center">
          {t(`photo.hint-${mode}`)}
        </AppText>
      )}
      {status === 'picking' && <LoadingLabel label={t('photo.pending')} style={styles.centered} />}
      {isCameraDenied && <PermissionNotice icon="camera" message={t('photo.cameraDenied')} />}
      {status === 'pickFailed' && (
        <Notice color="error" icon="alert-circle" message={t('photo.pickFailed')} />
      )}
      {status === 'tooManyPhotos' && (
        <Notice isAnnounced message={t('photo.tooManyPhotos', { count: MAX_PHOTO_JOBS })} />
      )}
      <Row>
        <Button
          {...buttonProps}
          variant={isCameraDenied ? 'secondary' : 'primary'}
          icon="camera"
          label={t('photo.camera')}
          onPress={() => capturePhoto('camera')}
        />
        <Button
          {...buttonProps}
          variant={isCameraDenied ? 'primary' : 'secondary'}
          icon="images-outline"
          label={t('photo.library')}
          onPress={() => capturePhoto('library')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
