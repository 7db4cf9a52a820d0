import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { PhrasebookSheet } from '@/components/PhrasebookSheet';
import { useI18n } from '@/i18n/useI18n';
import type { TurnRequest } from '@/services/turns/turn';
import type { TurnController } from '@/services/turns/turnController';

import { useHalfAppearance } from './halfAppearance';
import { TypingSheet } from './TypingSheet';

interface TextEntryButtonsProps {
  request: TurnRequest;
  controller: TurnController;
  /** Hides the buttons without unmounting them, which would lose unsent text. */
  isHidden: boolean;
}

/** The two ways to take a turn without speaking: the phrasebook and the keyboard. */
export function TextEntryButtons({
  request,
  controller,
  isHidden,
}: TextEntryButtonsProps): ReactNode {
  const { t } = useI18n();
  const { controlVariant, isRotated } = useHalfAppearance();
  const [openSheet, setOpenSheet] = useState<'phrasebook' | 'typing' | null>(null);
  const [draft, setDraft] = useState('');
  if (isHidden) return null;

  return (
    <>
      <IconButton
        icon="book-outline"
        variant={controlVariant}
        label={t('phrasebook.title')}
        onPress={() => setOpenSheet('phrasebook')}
      />
      <IconButton
        icon="keypad-outline"
        variant={controlVariant}
        label={t('conversation.typeInstead')}
        onPress={() => setOpenSheet('typing')}
      />
      {openSheet === 'phrasebook' && (
        <PhrasebookSheet
          languages={request}
          isRotated={isRotated}
          onSelect={(phrase) => controller.submitPhrase(request, phrase)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'typing' && (
        <TypingSheet
          title={t('conversation.typeInstead')}
          text={draft}
          onChange={setDraft}
          onSubmit={(text) => {
            setDraft('');
            void controller.submitText(request, text);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
