import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ProgressCount } from '@/components/lessons/ProgressCount';
import { LearningOptionsButton } from '@/components/options/LearningOptionsButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { goBack } from '@/components/ScreenHeader';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

interface SessionHeaderProps {
  /** Names the progress bar for screen readers. */
  label: string;
  doneCount: number;
  totalCount: number;
  canUndo: boolean;
  onUndo: () => void;
}

export function SessionHeader({
  label,
  doneCount,
  totalCount,
  canUndo,
  onUndo,
}: SessionHeaderProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      <ProgressBar label={label} value={doneCount} max={totalCount} style={layoutStyles.fill} />
      <ProgressCount value={doneCount} max={totalCount} />
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <LearningOptionsButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
