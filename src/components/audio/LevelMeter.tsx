import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAudioState } from '@/services/audio/useAudioState';
import { RADIUS, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const BAR_COUNT = 40;
const BAR_WIDTH = 4;
const QUIETEST_LEVEL_DB = -55;
const LOUDEST_LEVEL_DB = -10;

function getBarHeight(level: number, maxHeight: number): number {
  const loudness = (level - QUIETEST_LEVEL_DB) / (LOUDEST_LEVEL_DB - QUIETEST_LEVEL_DB);
  return Math.max(BAR_WIDTH, Math.min(1, loudness) * maxHeight);
}

interface LevelMeterProps {
  color?: ColorName;
  height?: number;
}

/** The microphone's level over the last four seconds. */
export function LevelMeter({ color = 'accent', height = 48 }: LevelMeterProps): ReactNode {
  const backgroundColor = useColors()[color];
  const activity = useAudioState((state) => state.activity);
  const levels = activity.status === 'recording' ? activity.levels : [];
  const barHeights = Array.from({ length: BAR_COUNT }, (_, index) =>
    getBarHeight(levels.at(index - BAR_COUNT) ?? QUIETEST_LEVEL_DB, height),
  );

  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {barHeights.map((barHeight, index) => (
        <View key={index} style={[styles.bar, { backgroundColor, height: barHeight }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.full },
});
