import {
  listBlendChoices,
  listBlends,
  listBlendSteps,
  spellBlendPart,
  type Blend,
  type BlendPart,
} from '@tildes/domain/pinyin/blending';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { loadCharacters } from '@/content/characters';
import { loadPinyinItems } from '@/content/pinyinLessons';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/toneColors';

import { PinyinTile } from '../PinyinTile';
import { PitchContour } from '../PitchContour';
import { TileGrid } from '../TileGrid';
import { useSyllablePlayback } from '../useSyllablePlayback';
import { BlendCard, NO_MEDIAL_SYMBOL } from './BlendCard';

/** The drill opens on a syllable that has every part. */
const FIRST_SYLLABLE = 'niǎo';
const PART_PAUSE_MS = 350;
const COLUMN_COUNTS: Record<BlendPart, number> = { initial: 5, medial: 4, final: 4, tone: 2 };

/** Orders `choices` as the tables list their `part`. Tones keep their order. */
function sortInTeachingOrder(choices: Blend[], part: BlendPart): Blend[] {
  const getRank = (choice: Blend): number =>
    loadPinyinItems().findIndex(({ text }) => text === choice[part]);
  return [...choices].sort((first, second) => getRank(first) - getRank(second));
}

export function BlendingScreen(): ReactNode {
  const { t } = useI18n();
  const blends = useMemo(() => listBlends(loadCharacters()), []);
  const [blend, setBlend] = useState(
    () => blends.find(({ example }) => example.pinyin === FIRST_SYLLABLE) ?? blends[0],
  );
  const [part, setPart] = useState<BlendPart>('initial');
  const { activeStep, playSteps } = useSyllablePlayback();
  const choices = sortInTeachingOrder(listBlendChoices(blends, blend, part), part);

  function selectPart(nextBlend: Blend, nextPart: BlendPart): void {
    setBlend(nextBlend);
    setPart(nextPart);
    playSteps(listBlendSteps(nextBlend).filter(({ id }) => id === nextPart));
  }

  function playBlend(nextBlend: Blend): void {
    setBlend(nextBlend);
    playSteps(listBlendSteps(nextBlend).map((step) => ({ ...step, pauseMs: PART_PAUSE_MS })));
  }

  const footer = (
    <Row>
      <IconButton
        icon="shuffle"
        label={t('pinyin.randomSyllable')}
        onPress={() => playBlend(blends[Math.floor(Math.random() * blends.length)])}
      />
      <Button
        icon="volume-high"
        label={t('pinyin.blend')}
        onPress={() => playBlend(blend)}
        style={layoutStyles.fill}
      />
    </Row>
  );

  return (
    <Screen layout="fixed" header={<LessonHeader title={t('pinyin.blending')} />} footer={footer}>
      <BlendCard
        blend={blend}
        selectedPart={part}
        activeId={activeStep?.id}
        onSelectPart={(nextPart) => selectPart(blend, nextPart)}
      />
      <ScrollView key={part} style={styles.choices} contentContainerStyle={styles.content}>
        <TileGrid columnCount={COLUMN_COUNTS[part]}>
          {choices.map((choice) => {
            const text = spellBlendPart(choice, part);
            return (
              <PinyinTile
                key={text}
                text={text || NO_MEDIAL_SYMBOL}
                aria-label={text || t('pinyin.noMedial')}
                color={part === 'tone' ? TONE_COLORS[choice.tone] : 'text'}
                isSelected={choice === blend}
                onPress={() => selectPart(choice, part)}
              >
                {part === 'tone' && <PitchContour tone={choice.tone} width={90} />}
              </PinyinTile>
            );
          })}
        </TileGrid>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { flexGrow: 5, flexBasis: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
