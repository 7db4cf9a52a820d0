import type { KazakhLanguage } from '@tildes/domain/languages';
import type { Word } from '@tildes/domain/study/word';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlayButton } from '@/components/audio/PlayButton';
import { EnglishMeaning } from '@/components/lessons/EnglishMeaning';
import { getOtherScript, KazakhText } from '@/components/lessons/KazakhText';
import { useLessonSounds } from '@/components/lessons/useLessonSounds';
import { PinyinText } from '@/components/PinyinText';
import { useI18n } from '@/i18n/useI18n';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { SPACING } from '@/theme/tokens';

/** The screen's and the card's padding on both sides. */
const HORIZONTAL_INSET = 72;
const MAX_FONT_SIZE = 42;
/** Generous average widths of a bold letter, in ems. */
const LETTER_WIDTHS: Record<KazakhLanguage, number> = { 'kk-Cyrl': 0.74, 'kk-Arab': 0.66 };

export function KazakhFace({ word }: { word: Word }): ReactNode {
  const { t } = useI18n();
  const script = useSettings(selectKazakhScript);
  const { getKazakhSounds } = useLessonSounds();
  const availableWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const longestLength = Math.max(...word.kkCyrl.split(' ').map((part) => part.length));
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    availableWidth / (longestLength * LETTER_WIDTHS[script]),
  );
  return (
    <View style={styles.face}>
      <KazakhText
        text={word}
        script={script}
        variant="display"
        fixedSize={fontSize}
        align="center"
      />
      <KazakhText
        text={word}
        script={getOtherScript(script)}
        variant="bodyLarge"
        color="textSecondary"
        align="center"
      />
      <PlayButton
        label={t('learn.playKazakh')}
        getSounds={() => getKazakhSounds(word.audio)}
        style={styles.button}
      />
    </View>
  );
}

export function ChineseFace({ word }: { word: Word }): ReactNode {
  const { t } = useI18n();
  const { getChineseSounds } = useLessonSounds();
  return (
    <View style={styles.face}>
      <PinyinText
        text={word.zh}
        pinyin={word.pinyin}
        variant={word.zh.length > 4 ? 'resultLarge' : 'display'}
        pinyinVariant="bodyLarge"
        align="center"
      />
      <EnglishMeaning text={word} align="center" />
      <PlayButton
        label={t('learn.playChinese')}
        getSounds={() => getChineseSounds(word)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: 2 },
  button: { alignSelf: 'center', marginTop: SPACING.xs },
});
