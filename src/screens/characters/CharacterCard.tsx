import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { KazakhMeaning } from '@/components/lessons/KazakhMeaning';
import { Row } from '@/components/Row';
import type { Character } from '@/content/characters';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { getSyllableColor } from '@/theme/toneColors';
import { useFontScale } from '@/theme/typography';

import { AnimatedStroke } from './AnimatedStroke';
import { StrokeCanvas } from './StrokeCanvas';
import { StrokeSequence } from './StrokeSequence';
import { useStrokePlayer } from './useStrokePlayer';

/** The text beside the grid at the default font size. */
const TEXT_WIDTH = 128;

/** The page margins, the card's padding and borders, and the gap beside the grid. */
const FRAME_WIDTH = 5 * SPACING.lg + 4;
const MAX_GRID_SIZE = 240;

export function CharacterCard({ character }: { character: Character }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const strokes = character.strokeData;
  const player = useStrokePlayer(strokes);
  const currentStroke = strokes.at(player.strokeIndex);
  const freeWidth = useWindowDimensions().width - FRAME_WIDTH - TEXT_WIDTH * useFontScale();

  return (
    <>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={character.char} style={styles.grid}>
          <StrokeCanvas
            hasGuides
            strokes={strokes}
            writtenCount={player.strokeIndex}
            size={Math.min(freeWidth, MAX_GRID_SIZE)}
          >
            {currentStroke && <AnimatedStroke key={player.moveCount} stroke={currentStroke} />}
          </StrokeCanvas>
        </View>
        <View style={styles.details}>
          <AppText language="en" variant="resultLarge" color={getSyllableColor(character.pinyin)}>
            {character.pinyin}
          </AppText>
          <KazakhMeaning text={character.kk} weight="700" />
          <AppText language="en" variant="caption" color="textSecondary">
            {character.en}
          </AppText>
          <Row style={styles.controls}>
            <IconButton
              icon="play-outline"
              label={t('characters.replay')}
              onPress={player.replayStrokes}
            />
            <IconButton
              icon="play-skip-forward-outline"
              label={t('characters.nextStroke')}
              onPress={player.showNextStroke}
            />
          </Row>
        </View>
      </Card>
      <StrokeSequence strokes={strokes} player={player} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  grid: {
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  details: { flex: 1, gap: 2 },
  controls: { marginTop: SPACING.sm },
}));
