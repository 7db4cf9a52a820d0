import type { KazakhLanguage } from '@tildes/domain/languages';
import type { Word } from '@tildes/domain/study/word';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import type { Sound } from '@/services/audio/sounds';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { PlayButton } from '../audio/PlayButton';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { EnglishMeaning } from './EnglishMeaning';
import { getSpelling, KazakhText } from './KazakhText';

export function openWord({ id }: Word): void {
  router.navigate({ pathname: '/learn/words/[id]', params: { id } });
}

interface WordListItemProps {
  word: Word;
  script: KazakhLanguage;
  getSounds: () => Sound[];
}

export function WordListItem({ word, script, getSounds }: WordListItemProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row gap={SPACING.xs} style={styles.item}>
      <Touchable style={styles.link} onPress={() => openWord(word)}>
        <View style={layoutStyles.shrink}>
          <KazakhText text={word} script={script} variant="bodyLarge" weight="700" />
          <EnglishMeaning text={word} variant="caption" />
        </View>
        <View style={styles.chinese}>
          <AppText language="zh" variant="bodyLarge" align="end">
            {word.zh}
          </AppText>
          <AppText language="en" variant="caption" color="textSecondary" align="end">
            {word.pinyin}
          </AppText>
        </View>
      </Touchable>
      <PlayButton
        variant="plain"
        // A list recycles this component for other words, so the playback belongs to the word.
        sharedId={word.id}
        label={t('learn.playWord', { word: getSpelling(word, script) })}
        getSounds={getSounds}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { marginEnd: -SPACING.md },
  link: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  chinese: { flexGrow: 1, flexShrink: 1 },
});
