import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import type { Settings } from '@/storage/settings';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

interface ColorSwatchesProps<Name extends string> {
  label: string;
  colorsByName: Record<Name, string>;
  selectedName: Name;
  onSelect: (name: Name) => void;
}

export function ColorSwatches<Name extends Settings['bubbleColor' | 'pageColor']>({
  label,
  colorsByName,
  selectedName,
  onSelect,
}: ColorSwatchesProps<Name>): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={0}>
      {(Object.keys(colorsByName) as Name[]).map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`options.color-${name}`)}
          aria-checked={name === selectedName}
          onPress={() => onSelect(name)}
          style={styles.target}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: colorsByName[name] },
              name === selectedName && styles.selected,
            ]}
          >
            {name === selectedName && <Icon name="checkmark" size={16} />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 5 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.onPrimarySecondary,
  },
  selected: { borderWidth: 2, borderColor: colors.primary },
}));
