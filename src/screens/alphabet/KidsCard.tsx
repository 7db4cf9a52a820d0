import { splitAtLetter, type LetterForm, type LetterRange } from '@tildes/domain/study/letterForms';
import type { Word } from '@tildes/domain/study/word';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { DirectionView } from '@/components/DirectionView';
import { Illustration } from '@/components/Illustration';
import { EnglishMeaning } from '@/components/lessons/EnglishMeaning';
import { KazakhText } from '@/components/lessons/KazakhText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { loadKidsIllustrations, type KidsLetter } from '@/content/letters';
import { findWord } from '@/content/words';
import { useI18n } from '@/i18n/useI18n';
import { useSceneColors } from '@/theme/sceneColors';
import { RADIUS, SHADOWS, SPACING } from '@/theme/tokens';

import { KidsPicture } from './KidsPicture';

const WORD_STYLE = { language: 'kk-Arab', variant: 'display', fixedSize: 42 } as const;

function ExampleWord({ word, range }: { word: Word; range: LetterRange }): ReactNode {
  const [before, letter, after] = splitAtLetter(word.kkArab, range);
  return (
    <>
      {/* Android shapes Arabic across spans only when their font and size are equal. */}
      <AppText {...WORD_STYLE} aria-label={word.kkArab} align="center">
        {before}
        <AppText {...WORD_STYLE} color="error">
          {letter}
        </AppText>
        {after}
      </AppText>
      <DirectionView direction="ltr" style={styles.meanings}>
        <KazakhText text={word} script="kk-Cyrl" variant="button" />
        <AppText language="zh" variant="label">
          {word.zh}
        </AppText>
        <AppText language="en" variant="label">
          {word.pinyin}
        </AppText>
        <EnglishMeaning text={word} color="text" />
      </DirectionView>
    </>
  );
}

interface KidsCardProps {
  letter: KidsLetter;
  form: LetterForm;
  onPlayLetter: () => void;
  onPlayWord: () => void;
}

export function KidsCard({ letter, form, onPlayLetter, onPlayWord }: KidsCardProps): ReactNode {
  const { t } = useI18n();
  const scene = useSceneColors(letter.hue);
  const illustrations = loadKidsIllustrations();
  const example = letter.formExamples[form];
  const word = example && findWord(example.wordId);

  return (
    <View style={[styles.card, { backgroundColor: scene.sky }]}>
      <View style={styles.sky}>
        {word ? (
          <KidsPicture
            svg={illustrations[example.picture]}
            haloColor={scene.halo}
            label={t('learn.playWord', { word: word.kkArab })}
            onPress={onPlayWord}
          />
        ) : (
          <AppText {...WORD_STYLE} fixedSize={80} color="error" align="center">
            {letter.forms[form]}
          </AppText>
        )}
      </View>
      <Row style={styles.corners}>
        <Touchable
          aria-label={t('learn.playWord', { word: letter.glyph })}
          onPress={onPlayLetter}
          style={styles.glyph}
        >
          <AppText {...WORD_STYLE} fixedSize={58} align="center" style={{ color: scene.letter }}>
            {letter.glyph}
          </AppText>
        </Touchable>
        <Illustration svg={illustrations[letter.decoration]} size={48} />
      </Row>
      <Svg aria-hidden width="100%" height={24} viewBox="0 0 100 10" preserveAspectRatio="none">
        <Path d="M0 10Q50 -10 100 10Z" fill={scene.ground} />
      </Svg>
      <View style={[styles.ground, { backgroundColor: scene.ground }]}>
        {word ? (
          <ExampleWord word={word} range={example.range} />
        ) : (
          <AppText align="center">{t('alphabet.noExample')}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  sky: { flex: 1, justifyContent: 'center', paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  corners: {
    position: 'absolute',
    top: 0,
    left: SPACING.md,
    right: SPACING.md,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  glyph: { minWidth: 68 },
  // The negative margin hides the antialiased edge of the curve above it.
  ground: {
    minHeight: 108,
    marginTop: -1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  meanings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
