import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';

interface TextFieldProps extends AppTextInputProps {
  /** Shows a counter. Longer text is kept and marked, so that pasting never cuts it. */
  characterLimit?: number;
}

/** A form field with a visible label. */
export function TextField({ characterLimit, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" weight="700" color="textSecondary">
        {inputProps.label}
      </AppText>
      <AppTextInput
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {characterLimit !== undefined && (
        <CharacterCounter text={inputProps.value} limit={characterLimit} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 112, maxHeight: 200, paddingTop: SPACING.md, paddingBottom: SPACING.md },
}));
