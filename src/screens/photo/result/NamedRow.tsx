import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useI18n } from '@/i18n/useI18n';
import type { BillRow, LabRow } from '@/storage/photoJobs';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { formatKazakh } from './resultItems';

interface NamedRowProps {
  row: LabRow | BillRow;
  printedName: string;
  /** The unit or the quantity, under the figure. */
  detail: string;
  /** The figure. */
  children: ReactNode;
}

/** A table row's Kazakh and printed names beside its figure. */
export function NamedRow({ row, printedName, detail, children }: NamedRowProps): ReactNode {
  const { t } = useI18n();
  const script = useSettings(selectKazakhScript);
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText language={script} weight="700">
          {formatKazakh(row.kk, script)}
        </AppText>
        <AppText language="zh" variant="caption" color="textHint">
          {printedName}
        </AppText>
        {row.isMachineTranslated && (
          <AppText variant="caption" color="warning">
            {t('photo.machineTranslated')}
          </AppText>
        )}
      </View>
      <View style={styles.figure}>
        {children}
        <AppText language="en" variant="caption" color="textHint">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  figure: { maxWidth: '50%', alignItems: 'flex-end' },
});
