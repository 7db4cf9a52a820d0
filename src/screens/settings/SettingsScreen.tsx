import { isKazakh, SPOKEN_LANGUAGES } from '@tildes/domain/languages';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EraseDataSheet } from '@/components/EraseDataSheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import {
  ArabicFontOption,
  BubbleColorOption,
  EyeCareOption,
  FontSizeOption,
  LayoutOption,
  PageColorOption,
  PinyinOption,
} from '@/components/options/appearanceOptions';
import { BubblePreview } from '@/components/options/BubblePreview';
import {
  DailyGoalOption,
  KazakhScriptOption,
  LessonVoiceOption,
  PinyinVoiceOption,
  RepeatCountOption,
} from '@/components/options/learningOptions';
import { SpeechRateOption, StopAfterPauseOption } from '@/components/options/speechOptions';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SectionTitle } from '@/components/SectionTitle';
import { useI18n } from '@/i18n/useI18n';
import { useAudioState } from '@/services/audio/useAudioState';
import { useSettings } from '@/storage/settings';
import { SPACING } from '@/theme/tokens';

import { InterfaceLanguageOption } from './InterfaceLanguageOption';

const ARABIC_FONT_SAMPLE = 'سالەمەتسىز بە!';

export function SettingsScreen(): ReactNode {
  const { t, language } = useI18n();
  const [isErasing, setIsErasing] = useState(false);
  const hasPin = useSettings((settings) => settings.pinHash !== null);
  const installed = useAudioState(
    ({ voices }) => new Set(voices?.map((voice) => voice.language)).size,
  );

  return (
    <Screen header={<TabHeader title={t('shell.settingsTab')} />}>
      <ListGroup>
        <InterfaceLanguageOption />
        {!isKazakh(language) && <KazakhScriptOption />}
      </ListGroup>

      <SectionTitle>{t('settings.translation')}</SectionTitle>
      <ListGroup>
        <View style={styles.preview}>
          <BubblePreview />
        </View>
        <BubbleColorOption />
        <FontSizeOption />
        <PinyinOption />
        <LayoutOption />
      </ListGroup>

      <SectionTitle>{t('settings.speech')}</SectionTitle>
      <ListGroup>
        <SpeechRateOption />
        <ListRow
          icon="person-circle-outline"
          label={t('settings.voices')}
          value={t('settings.installedVoices', { installed, total: SPOKEN_LANGUAGES.length })}
          onPress={() => router.navigate('/voices')}
        />
        <StopAfterPauseOption />
      </ListGroup>

      <SectionTitle>{t('settings.appearance')}</SectionTitle>
      <ListGroup>
        <PageColorOption />
        <EyeCareOption />
        <View>
          <ArabicFontOption />
          <AppText language="kk-Arab" variant="heading" align="center" style={styles.fontSample}>
            {ARABIC_FONT_SAMPLE}
          </AppText>
        </View>
      </ListGroup>

      <SectionTitle>{t('settings.learning')}</SectionTitle>
      <ListGroup>
        <DailyGoalOption />
        <RepeatCountOption />
        <PinyinVoiceOption />
        <LessonVoiceOption />
      </ListGroup>

      <SectionTitle>{t('settings.support')}</SectionTitle>
      <ListGroup>
        <ListRow
          icon="help-circle-outline"
          label={t('help.title')}
          onPress={() => router.navigate('/help')}
        />
        <ListRow
          icon="chatbox-outline"
          label={t('feedback.title')}
          onPress={() => router.navigate('/feedback')}
        />
        <ListRow
          icon="information-circle-outline"
          label={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </ListGroup>

      <SectionTitle>{t('settings.privacy')}</SectionTitle>
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          label={t('account.pinTitle')}
          value={t(hasPin ? 'settings.on' : 'settings.off')}
          onPress={() => router.navigate('/pin')}
        />
        <ListRow
          icon="trash-outline"
          color="error"
          label={t('account.deleteAccount')}
          onPress={() => setIsErasing(true)}
        />
      </ListGroup>

      {isErasing && (
        <EraseDataSheet
          title={t('account.deleteAccount')}
          message={t('account.deleteWarning')}
          onClose={() => setIsErasing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingVertical: SPACING.lg },
  fontSample: { paddingBottom: SPACING.sm },
});
