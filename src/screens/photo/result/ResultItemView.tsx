import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useI18n } from '@/i18n/useI18n';
import type { BillRow, PhotoLine } from '@/storage/photoJobs';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { SPACING } from '@/theme/tokens';

import { LabRowView } from './LabRowView';
import { NamedRow } from './NamedRow';
import { formatKazakh, formatYuan, isLowConfidence, type ResultItem } from './resultItems';

function LineView({ line }: { line: PhotoLine }): ReactNode {
  const script = useSettings(selectKazakhScript);
  return (
    <View style={styles.line}>
      <AppText language="zh" color="textSecondary" style={styles.original}>
        {line.src}
      </AppText>
      <AppText language={script} weight="500" style={styles.translation}>
        {formatKazakh(line.kk, script)}
      </AppText>
    </View>
  );
}

function BillRowView({ row }: { row: BillRow }): ReactNode {
  return (
    <NamedRow row={row} printedName={row.name} detail={row.qty === null ? '' : `× ${row.qty}`}>
      <AppText language="en" variant="cardTitle" weight="700">
        {formatYuan(row.amount)}
      </AppText>
    </NamedRow>
  );
}

export function ResultItemView({ item }: { item: ResultItem }): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.item}>
      {'src' in item && <LineView line={item} />}
      {'amount' in item && <BillRowView row={item} />}
      {'range' in item && <LabRowView row={item} />}
      {isLowConfidence(item) && (
        <Badge
          color="warning"
          icon="warning"
          label={t('src' in item ? 'speech.unverifiedBadge' : 'photo.checkPhoto')}
          style={styles.badge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  original: { flex: 2 },
  translation: { flex: 3 },
  badge: { alignSelf: 'flex-end' },
});
