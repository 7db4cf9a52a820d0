import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface PagerProps {
  /** The catalogue whose `previous` and `next` messages name the buttons. */
  catalogue: 'alphabet' | 'characters' | 'pinyin';
  index: number;
  count: number;
  /** Whether the first item follows the last. */
  isCyclic?: boolean;
  onChange: (index: number) => void;
  /** Stands between the two buttons. */
  children: ReactNode;
}

export function Pager({
  catalogue,
  index,
  count,
  isCyclic = true,
  onChange,
  children,
}: PagerProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t(`${catalogue}.previous`)}
        disabled={!isCyclic && index === 0}
        onPress={() => onChange((index + count - 1) % count)}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={t(`${catalogue}.next`)}
        disabled={!isCyclic && index === count - 1}
        onPress={() => onChange((index + 1) % count)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ pager: { justifyContent: 'space-between' } });
