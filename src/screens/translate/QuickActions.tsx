import type { LanguagePair } from '@tildes/domain/languagePair';
import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { PhrasebookSheet } from '@/components/PhrasebookSheet';
import type { Phrase } from '@/content/phrasebook';
import { useI18n } from '@/i18n/useI18n';
import { updateSettings, useSettings } from '@/storage/settings';

interface QuickActionsProps {
  languages: LanguagePair;
  onSelectPhrase: (phrase: Phrase) => void;
}

export function QuickActions({ languages, onSelectPhrase }: QuickActionsProps): ReactNode {
  const { t } = useI18n();
  const showPinyin = useSettings((settings) => settings.showPinyin);
  const [isPhrasebookOpen, setIsPhrasebookOpen] = useState(false);

  return (
    <>
      <ChipBar>
        <Chip
          icon="book-outline"
          label={t('phrasebook.title')}
          onPress={() => setIsPhrasebookOpen(true)}
        />
        {languages.target === 'zh' && (
          <Chip
            role="switch"
            aria-checked={showPinyin}
            label={t('translate.pinyin')}
            trailingIcon={showPinyin ? 'checkmark-circle' : 'ellipse-outline'}
            onPress={() => updateSettings({ showPinyin: !showPinyin })}
          />
        )}
      </ChipBar>
      {isPhrasebookOpen && (
        <PhrasebookSheet
          languages={languages}
          onSelect={onSelectPhrase}
          onClose={() => setIsPhrasebookOpen(false)}
        />
      )}
    </>
  );
}
