import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { MessageKey } from '@/i18n/formatMessage';
import { useI18n } from '@/i18n/useI18n';
import type { PhotoJob } from '@/storage/photoJobs';

type JobError = NonNullable<PhotoJob['error']>;

const ERROR_MESSAGES: Record<JobError, MessageKey> = {
  offline: 'speech.offline',
  busy: 'speech.busy',
  timeout: 'photo.error-timeout',
  tooLarge: 'photo.error-tooLarge',
  failed: 'photo.error-failed',
  interrupted: 'photo.error-interrupted',
};

export function JobErrorNotice({ error }: { error: JobError }): ReactNode {
  return <Notice color="error" icon="alert-circle" message={useI18n().t(ERROR_MESSAGES[error])} />;
}
