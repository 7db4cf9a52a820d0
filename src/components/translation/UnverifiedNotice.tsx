import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { Notice } from '../Notice';

/** Marks a result that failed the server's checks. Only the speaker is asked to rephrase. */
export function UnverifiedNotice({ reader }: { reader: 'speaker' | 'listener' }): ReactNode {
  const { t } = useI18n();
  const key = reader === 'speaker' ? 'speech.unverifiedForSpeaker' : 'speech.unverifiedForListener';
  return <Notice icon="warning" message={t(key)} />;
}
