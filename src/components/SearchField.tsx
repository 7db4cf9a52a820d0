import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  placeholder?: string;
}

export function SearchField({ query, onChange, placeholder }: SearchFieldProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="search-outline" size={18} color="textHint" />
      <AppTextInput
        role="searchbox"
        label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minHeight: 46 },
}));
