import { MAX_TEXT_LENGTH } from '@tildes/domain/limits';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { canSubmitText } from '@/components/canSubmitText';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useI18n } from '@/i18n/useI18n';

interface TypingSheetProps {
  title: string;
  text: string;
  onChange: (text: string) => void;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** It is never rotated, because the keyboard cannot be: the phone is handed over for typing. */
export function TypingSheet({
  title,
  text,
  onChange,
  onSubmit,
  onClose,
}: TypingSheetProps): ReactNode {
  const { t } = useI18n();
  const submitButton = (
    <Button
      label={t('speech.translate')}
      disabled={!canSubmitText(text, MAX_TEXT_LENGTH)}
      onPress={() => {
        onClose();
        onSubmit(text.trim());
      }}
    />
  );

  return (
    <Sheet title={title} footer={submitButton} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        variant="bodyLarge"
        label={t('conversation.yourWords')}
        value={text}
        onChangeText={onChange}
        characterLimit={MAX_TEXT_LENGTH}
      />
    </Sheet>
  );
}
