import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import { Button } from './Button';
import { LoadingLabel } from './LoadingLabel';
import { StatusView } from './StatusView';

interface LoadStatusViewProps {
  status: 'loading' | 'failed';
  onRetry: () => void;
}

/** Stands in a screen's place until its stored data is ready. */
export function LoadStatusView({ status, onRetry }: LoadStatusViewProps): ReactNode {
  const { t } = useI18n();
  if (status === 'loading')
    return <LoadingLabel label={t('common.loading')} style={styles.loading} />;
  return (
    <StatusView
      icon="construct"
      color="error"
      title={t('shell.crashTitle')}
      hint={t('shell.crashHint')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center' },
});
