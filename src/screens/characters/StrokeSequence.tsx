import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { Row } from '@/components/Row';
import { Tile } from '@/components/Tile';
import type { Stroke } from '@/content/strokes';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { StrokeCanvas } from './StrokeCanvas';
import type { StrokePlayer } from './useStrokePlayer';

const THUMBNAIL_SIZE = MIN_TOUCH_SIZE - 2;

const StrokeThumbnail = memo(function StrokeThumbnail({
  strokes,
  index,
}: {
  strokes: Stroke[];
  index: number;
}): ReactNode {
  return (
    <StrokeCanvas strokes={strokes} writtenCount={index} size={THUMBNAIL_SIZE}>
      <Path d={strokes[index].outlinePath} fill={useColors().accent} />
    </StrokeCanvas>
  );
});

export function StrokeSequence({
  strokes,
  player,
}: {
  strokes: Stroke[];
  player: StrokePlayer;
}): ReactNode {
  const { t } = useI18n();
  return (
    <Row role="radiogroup" style={layoutStyles.wrap}>
      {strokes.map((_, index) => (
        <Tile
          key={index}
          role="radio"
          aria-label={t('characters.stroke', { number: index + 1 })}
          aria-checked={index === player.strokeIndex}
          isRaised={false}
          isSelected={index === player.strokeIndex}
          onPress={() => player.showStroke(index)}
          style={styles.tile}
        >
          <StrokeThumbnail strokes={strokes} index={index} />
        </Tile>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 0, borderRadius: RADIUS.iconWell },
});
