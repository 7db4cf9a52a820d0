import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { useColors } from '@/theme/useColors';

import { LanguageScope } from './LanguageScope';

interface FullScreenModalProps {
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole screen for as long as it is mounted. */
export function FullScreenModal({ onClose, children }: FullScreenModalProps): ReactNode {
  const { language } = useI18n();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const backgroundColor = useColors().card;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <LanguageScope
        language={language}
        style={[layoutStyles.fill, { paddingTop, paddingBottom, backgroundColor }]}
      >
        {children}
      </LanguageScope>
    </Modal>
  );
}
