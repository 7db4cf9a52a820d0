import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import type { SavedTranslation } from '@/storage/history';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { SpeakButton } from '../audio/SpeakButton';
import { Button } from '../Button';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { KeepAwake } from '../KeepAwake';
import { LanguageScope } from '../LanguageScope';
import { Row } from '../Row';
import { ResultText } from './ResultText';
import { UnverifiedNotice } from './UnverifiedNotice';

const MAX_DISPLAY_TEXT_LENGTH = 30;

interface FullScreenResultProps {
  entry: SavedTranslation;
  onClose: () => void;
}

/** A translation alone, in large type, for showing to someone else. */
export function FullScreenResult({ entry, onClose }: FullScreenResultProps): ReactNode {
  const { t } = useI18n();
  const [isFlipped, setIsFlipped] = useState(false);

  const { resultText: text, targetLang, pinyin, isUnverified } = entry;
  // A long Kazakh or Russian word would not fit on one line at the display size.
  const fitsDisplaySize = targetLang === 'zh' && text.length <= MAX_DISPLAY_TEXT_LENGTH;

  return (
    <FullScreenModal onClose={onClose}>
      <KeepAwake />
      <View style={[layoutStyles.fill, isFlipped && layoutStyles.rotated]}>
        <ScrollView contentContainerStyle={styles.content}>
          <ResultText
            text={text}
            language={targetLang}
            pinyin={pinyin}
            variant={fitsDisplaySize ? 'display' : 'resultLarge'}
          />
          {isUnverified && (
            <LanguageScope language={targetLang}>
              <UnverifiedNotice reader="listener" />
            </LanguageScope>
          )}
        </ScrollView>
      </View>
      <Row style={styles.actions}>
        <SpeakButton text={text} language={targetLang} disabled={isUnverified} />
        <Button label={t('common.close')} onPress={onClose} style={layoutStyles.fill} />
        <IconButton
          icon="sync-outline"
          label={t('translate.flipText')}
          onPress={() => setIsFlipped(!isFlipped)}
        />
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl, gap: SPACING.lg },
  actions: { padding: SPACING.lg },
});
