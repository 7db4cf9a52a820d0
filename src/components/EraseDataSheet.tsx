import { createSearchKey } from '@tildes/domain/searchKey';
import { useState, type ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/services/ServicesProvider';
import { eraseStoredData } from '@/storage/erasure';

import { ConfirmSheet } from './ConfirmSheet';
import { TextField } from './TextField';
import { showToast } from './Toast';

interface EraseDataSheetProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** Erases all of the user's data after a typed confirmation. The app then returns to first launch. */
export function EraseDataSheet(sheetProps: EraseDataSheetProps): ReactNode {
  const { t } = useI18n();
  const { files } = useServices();
  const [typedText, setTypedText] = useState('');
  const word = t('account.confirmationWord');

  // The files go first, so that a failure never removes the PIN from what is left.
  async function eraseUserData(): Promise<void> {
    try {
      files.deleteAllPhotos();
      files.deleteTemporaryFiles();
      await eraseStoredData();
    } catch {
      showToast(t('account.eraseFailed'));
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={t('account.eraseEverything')}
      canConfirm={createSearchKey(typedText) === createSearchKey(word)}
      onConfirm={eraseUserData}
    >
      <TextField
        label={t('account.typeToConfirm', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="none"
      />
    </ConfirmSheet>
  );
}
