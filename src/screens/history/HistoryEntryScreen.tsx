import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { TranslationCard } from '@/components/translation/TranslationCard';
import { formatDay } from '@/i18n/formatDate';
import { useI18n } from '@/i18n/useI18n';
import { historyRepository, type HistoryEntry } from '@/storage/history';
import { useRecords } from '@/storage/recordRepository';
import { updateSettings } from '@/storage/settings';
import { setTranslateDraft } from '@/storage/translateDraft';

import { EntryCaption } from './EntryCaption';

function openInTranslate({ sourceLang, targetLang, sourceText }: HistoryEntry): void {
  void updateSettings({ translateLanguages: { source: sourceLang, target: targetLang } });
  setTranslateDraft(sourceText);
  router.dismissTo('/');
}

export function HistoryEntryScreen(): ReactNode {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, records } = useRecords(historyRepository);
  const entry = records.get(id);

  if (!entry)
    return <MissingRecordScreen status={status} onRetry={historyRepository.loadRecords} />;
  return (
    <Screen
      header={<BackHeader title={formatDay(new Date(entry.createdAt), t)} />}
      footer={
        <Button
          icon="pencil"
          label={t('history.editInTranslate')}
          onPress={() => openInTranslate(entry)}
        />
      }
    >
      <TranslationCard entry={entry} />
      <EntryCaption entry={entry} />
    </Screen>
  );
}
