import type { TextbookPage } from '@tildes/domain/pinyin/lessons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { getPinyinIllustration } from '@/content/pinyinLessons';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { getSyllableColor } from '@/theme/toneColors';

import { TileGrid } from '../TileGrid';
import type { SyllablePlayback, SyllableStep } from '../useSyllablePlayback';
import type { PageSection } from './pageSteps';
import { PrimerText } from './PrimerText';
import { RuledLetters } from './RuledLetters';
import { SyllableButton } from './SyllableButton';

interface PageSectionViewProps {
  page: TextbookPage;
  section: PageSection;
  /** The steps of each item of the section. */
  steps: SyllableStep[][];
  playback: SyllablePlayback;
}

export function PageSectionView({
  page,
  section,
  steps,
  playback,
}: PageSectionViewProps): ReactNode {
  const styles = useStyles();
  switch (section) {
    case 'letters':
      return <RuledLetters letters={page.letters} steps={steps.flat()} playback={playback} />;
    case 'syllables':
      return (
        <TileGrid columnCount={4}>
          {page.syllables.map((syllable, index) => (
            <SyllableButton
              key={syllable}
              step={steps[index][0]}
              playback={playback}
              style={styles.syllable}
            >
              <AppText
                language="en"
                variant="heading"
                fixedSize={21}
                color={getSyllableColor(syllable)}
              >
                {syllable}
              </AppText>
            </SyllableButton>
          ))}
        </TileGrid>
      );
    case 'words':
      return (
        <TileGrid columnCount={page.words.length}>
          {page.words.map((word, index) => (
            <View key={word.zh}>
              <View style={styles.picture}>
                <Illustration svg={getPinyinIllustration(word.picture)} size={52} />
              </View>
              <PrimerText text={word} steps={steps[index]} playback={playback} />
            </View>
          ))}
        </TileGrid>
      );
    case 'rhyme':
      return (
        <View style={styles.rhyme}>
          {page.rhyme.map((line, index) => (
            <PrimerText key={line.zh} text={line} steps={steps[index]} playback={playback} />
          ))}
        </View>
      );
  }
}

const useStyles = createStyleHook((colors) => ({
  syllable: { marginVertical: -SPACING.xs },
  picture: {
    alignSelf: 'center',
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentTint,
  },
  rhyme: {
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.successTint,
  },
}));
