import type { LabFlag } from '@tildes/domain/lab/labFlag';
import { computeRangeBar } from '@tildes/domain/lab/rangeBar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { DirectionView } from '@/components/DirectionView';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import type { LabRow } from '@/storage/photoJobs';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, type StatusColor } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { NamedRow } from './NamedRow';
import { formatKazakh } from './resultItems';

const FLAG_COLORS: Record<LabFlag, StatusColor> = { high: 'error', low: 'low', normal: 'success' };
const MARKER_SIZE = 14;

/** A value or a range: in Kazakh if it was printed in words, otherwise as printed, left to right. */
function PrintedField({
  text,
  kazakh,
  ...textProps
}: AppTextProps & { text: string; kazakh: string | null }): ReactNode {
  const script = useSettings(selectKazakhScript);
  return (
    <AppText {...textProps} language={kazakh ? script : 'en'}>
      {kazakh ? formatKazakh(kazakh, script) : text}
    </AppText>
  );
}

function RangeBar({ row, color }: { row: LabRow; color: StatusColor }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const bar = computeRangeBar(row);
  if (bar === null) return null;
  return (
    <DirectionView direction="ltr" aria-hidden style={styles.track}>
      <View
        style={[
          styles.normalSpan,
          { left: `${100 * bar.normalStart}%`, right: `${100 - 100 * bar.normalEnd}%` },
        ]}
      />
      <View style={[styles.marker, { left: `${100 * bar.valuePosition}%`, backgroundColor }]} />
    </DirectionView>
  );
}

export function LabRowView({ row }: { row: LabRow }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { flag } = row;
  const valueColor = flag && flag !== 'normal' ? FLAG_COLORS[flag] : 'text';

  return (
    <>
      <NamedRow row={row} printedName={row.item} detail={row.unit}>
        <PrintedField
          text={row.isUncertain ? `${row.value}?` : row.value}
          kazakh={row.valueKk}
          variant={row.valueKk ? 'cardTitle' : 'heading'}
          color={row.isUncertain ? 'warning' : valueColor}
          align="end"
        />
      </NamedRow>
      {row.range !== '' && (
        <Row>
          <PrintedField
            text={row.range}
            kazakh={row.rangeKk}
            variant="caption"
            color="textSecondary"
            style={styles.range}
          />
          {flag && <RangeBar row={row} color={FLAG_COLORS[flag]} />}
          {flag && (
            <View style={styles.flag}>
              <Badge color={FLAG_COLORS[flag]} label={t(`photo.flag-${flag}`)} />
            </View>
          )}
        </Row>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  range: { minWidth: '24%', flexShrink: 1 },
  flag: { minWidth: '29%', alignItems: 'flex-end' },
  track: {
    flex: 1,
    minWidth: 48,
    height: 8,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.track,
  },
  normalSpan: {
    position: 'absolute',
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: colors.success,
    opacity: 0.28,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
