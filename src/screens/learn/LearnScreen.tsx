import { isKazakh } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LessonTile } from '@/components/lessons/LessonTile';
import { StreakButton } from '@/components/lessons/StreakButton';
import { useStudyDay } from '@/components/lessons/useStudyDay';
import { LearningOptionsButton } from '@/components/options/LearningOptionsButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

import { TodayCard } from './TodayCard';

function KazakhTiles(): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <LessonTile
        href="/learn/alphabet/kk-Arab"
        title={t('alphabet.title-kk-Arab')}
        caption={t('learn.letterCount', { count: 33 })}
        tint="accentTint"
        symbol={{ text: 'ا ب', language: 'kk-Arab' }}
      />
      <LessonTile
        href="/learn/alphabet/kk-Cyrl"
        title={t('alphabet.title-kk-Cyrl')}
        caption={t('learn.letterCount', { count: 42 })}
        tint="lowTint"
        symbol={{ text: 'Әә', language: 'kk-Cyrl' }}
      />
      <LessonTile
        href="/learn/kids"
        title={t('alphabet.kidsTitle')}
        caption={t('learn.kidsCaption')}
        tint="warningTint"
        symbol="teddy-bear"
      />
    </>
  );
}

function ChineseTiles(): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <LessonTile
        href="/learn/pinyin"
        title={t('pinyin.title')}
        caption={t('learn.pinyinCaption')}
        tint="plumTint"
        symbol={{ text: 'ā', language: 'en' }}
      />
      <LessonTile
        href="/learn/characters"
        title={t('characters.title')}
        caption={t('learn.charactersCaption')}
        tint="errorTint"
        symbol={{ text: '字', language: 'zh' }}
      />
    </>
  );
}

interface LanguageSectionProps {
  language: 'kk' | 'zh';
  /** Tiles that follow the language's own. */
  children?: ReactNode;
}

function LanguageSection({ language, children }: LanguageSectionProps): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <AppText role="heading" variant="cardTitle">
        {t(`languages.${language}`)}
      </AppText>
      <View style={styles.grid}>
        {language === 'kk' ? <KazakhTiles /> : <ChineseTiles />}
        {children}
      </View>
    </>
  );
}

export function LearnScreen(): ReactNode {
  const { t, language } = useI18n();
  const day = useStudyDay();
  const header = (
    <TabHeader title={t('shell.learnTab')}>
      {day.status === 'ready' && <StreakButton streak={day.streak} />}
      <LearningOptionsButton />
    </TabHeader>
  );

  // A Kazakh speaker comes to learn Chinese, and anyone else to learn Kazakh.
  const [studiedLanguage, otherLanguage] = isKazakh(language)
    ? (['zh', 'kk'] as const)
    : (['kk', 'zh'] as const);

  return (
    <Screen header={header}>
      <TodayCard day={day} />
      <LanguageSection language={studiedLanguage}>
        <LessonTile
          href="/learn/words"
          title={t('words.title')}
          caption={t('learn.wordBankCaption')}
          tint="successTint"
          symbol="books"
        />
      </LanguageSection>
      <LessonTile
        isWide
        href="/learn/dialogues"
        title={t('dialogues.title')}
        caption={t('learn.dialoguesCaption')}
        tint="accentTint"
        symbol="handshake"
      />
      <LanguageSection language={otherLanguage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
