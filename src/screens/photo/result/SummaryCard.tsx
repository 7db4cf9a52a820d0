import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CopyButton } from '@/components/CopyButton';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import type { MessageKey } from '@/i18n/formatMessage';
import { useI18n } from '@/i18n/useI18n';
import type { PhotoJob } from '@/storage/photoJobs';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { JobBadges } from '../JobBadges';
import { JobThumbnail } from '../JobImage';
import { PhotoViewer } from './PhotoViewer';
import { formatItemAsText, type ResultItem } from './resultItems';

function getCountMessage(item: ResultItem): MessageKey {
  if ('src' in item) return 'photo.lineCount';
  return 'amount' in item ? 'photo.itemCount' : 'photo.resultCount';
}

/** `items` is not empty. */
export function SummaryCard({ job, items }: { job: PhotoJob; items: ResultItem[] }): ReactNode {
  const { t } = useI18n();
  const script = useSettings(selectKazakhScript);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('photo.openPhoto')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.photo}
      >
        <JobThumbnail job={job} />
        <View style={styles.counts}>
          <AppText variant="button">
            {t(getCountMessage(items[0]), { count: items.length })}
          </AppText>
          <Row gap={SPACING.xs} style={layoutStyles.wrap}>
            <JobBadges job={job} />
          </Row>
        </View>
        <Icon name="expand-outline" color="textSecondary" />
      </Touchable>
      <CopyButton text={items.map((item) => formatItemAsText(item, script)).join('\n')} />
      {isViewerOpen && <PhotoViewer job={job} onClose={() => setIsViewerOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  photo: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  counts: { flex: 1, gap: 2 },
});
