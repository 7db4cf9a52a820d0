import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MissingVoiceHint } from '@/components/audio/MissingVoiceHint';
import { SpeakButton } from '@/components/audio/SpeakButton';
import { Card } from '@/components/Card';
import { CopyButton } from '@/components/CopyButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useI18n } from '@/i18n/useI18n';
import type { PhotoJob } from '@/storage/photoJobs';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { layoutStyles } from '@/theme/layoutStyles';

import { PhotoExcerpt } from './PhotoExcerpt';
import { formatItemAsText, isLowConfidence, type ResultItem } from './resultItems';
import { ResultItemView } from './ResultItemView';

interface ItemSheetProps {
  job: PhotoJob;
  item: ResultItem;
  onClose: () => void;
}

/** One row or line below the part of the photo that it was read from. */
export function ItemSheet({ job, item, onClose }: ItemSheetProps): ReactNode {
  const { t } = useI18n();
  const script = useSettings(selectKazakhScript);
  const speech = { text: item.kk, language: 'kk-Cyrl' } as const;

  return (
    <Sheet title={t('photo.inPhoto')} onClose={onClose}>
      <PhotoExcerpt job={job} box={item.box} />
      <Card>
        <ResultItemView item={item} />
      </Card>
      <Row>
        <SpeakButton {...speech} variant="primary" disabled={isLowConfidence(item)} />
        <View style={layoutStyles.fill}>
          <MissingVoiceHint {...speech} />
        </View>
        <CopyButton variant="secondary" text={formatItemAsText(item, script)} />
      </Row>
    </Sheet>
  );
}
