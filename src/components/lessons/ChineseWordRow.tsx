import type { ChineseText } from '@tildes/domain/pinyin/character';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

import { PlayButton } from '../audio/PlayButton';
import { PinyinText } from '../PinyinText';
import { Row } from '../Row';
import { KazakhMeaning } from './KazakhMeaning';
import { useLessonSounds } from './useLessonSounds';

interface ChineseWordRowProps {
  word: ChineseText;
  /** Shown under the meaning. */
  children?: ReactNode;
}

export function ChineseWordRow({ word, children }: ChineseWordRowProps): ReactNode {
  const { t } = useI18n();
  const { getChineseSounds } = useLessonSounds();
  return (
    <Row gap={0} style={styles.row}>
      <Row style={styles.texts}>
        <PinyinText text={word.zh} pinyin={word.pinyin} variant="heading" pinyinVariant="caption" />
        <View style={styles.meaning}>
          <KazakhMeaning text={word} align="end" />
          {children}
        </View>
      </Row>
      <PlayButton
        variant="plain"
        label={t('learn.playWord', { word: word.zh })}
        getSounds={() => getChineseSounds(word)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, marginEnd: -SPACING.md },
  texts: { flex: 1, flexWrap: 'wrap' },
  meaning: { flexGrow: 1, flexShrink: 1 },
});
