import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';

interface OptionRowProps {
  icon: IconName;
  label: string;
  children: ReactNode;
}

/** A label and its control, which moves below the label when the two do not fit side by side. */
export function OptionRow({ icon, label, children }: OptionRowProps): ReactNode {
  return (
    <Row style={styles.row}>
      <Row gap={10} style={styles.label}>
        <Icon name={icon} color="textSecondary" />
        <AppText variant="label" style={layoutStyles.shrink}>
          {label}
        </AppText>
      </Row>
      <View style={styles.control}>{children}</View>
    </Row>
  );
}

export function ChoiceRow<Value extends string | number>({
  icon,
  ...controlProps
}: SegmentedControlProps<Value> & { icon: IconName }): ReactNode {
  return (
    <OptionRow icon={icon} label={controlProps.label}>
      <SegmentedControl isCompact {...controlProps} />
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: SPACING.sm, rowGap: SPACING.xs },
  // On a shared line the label takes nearly all spare width. On its own line the control takes all.
  label: { flexGrow: 1000, maxWidth: '100%', minHeight: 36 },
  control: { flexGrow: 1, maxWidth: '100%' },
});
