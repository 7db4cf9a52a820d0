import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Chip } from './Chip';

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; language?: Language }[];
  value: Value;
  onChange: (value: Value) => void;
  isCompact?: boolean;
}

/** A row of buttons, exactly one of which is selected. Long labels wrap to a second row. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          language={option.language}
          isCompact={isCompact}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, !isCompact && { minWidth: `${88 / options.length}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  segment: { flexGrow: 1, paddingHorizontal: 10 },
});
