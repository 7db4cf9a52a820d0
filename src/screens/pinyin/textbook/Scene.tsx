import type { TextbookScene } from '@tildes/domain/pinyin/lessons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DirectionView } from '@/components/DirectionView';
import { Illustration } from '@/components/Illustration';
import { getPinyinIllustration } from '@/content/pinyinLessons';
import { TEXTBOOK_COLORS } from '@/theme/textbookColors';

const HILL_PATHS = ['M0 62Q22 42 48 60T100 54V100H0Z', 'M0 84Q34 66 64 78T100 76V100H0Z'];
const WAVE_PATHS = [
  'M0 58Q12 52 25 58T50 58T75 58T100 58V100H0Z',
  'M0 80Q10 86 20 80T40 80T60 80T80 80T100 80V100H0Z',
];

/** One for each picture of a scene. `scale` is a fraction of the scene's height. */
const PICTURE_SLOTS: { scale: number; position: ViewStyle }[] = [
  { scale: 0.62, position: { alignSelf: 'center', bottom: '9%' } },
  { scale: 0.3, position: { right: '8%', top: '8%' } },
  { scale: 0.44, position: { left: '6%', bottom: '30%' } },
  { scale: 0.28, position: { right: '9%', bottom: '7%' } },
];

export const Scene = memo(function Scene({
  scene,
  height,
}: {
  scene: TextbookScene;
  height: number;
}): ReactNode {
  const { sky, far, near } = TEXTBOOK_COLORS[scene.setting];
  const [farPath, nearPath] = scene.setting === 'water' ? WAVE_PATHS : HILL_PATHS;
  return (
    <DirectionView aria-hidden direction="ltr" style={{ height, backgroundColor: sky }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={farPath} fill={far} />
        <Path d={nearPath} fill={near} />
      </Svg>
      {PICTURE_SLOTS.map(({ scale, position }, index) => (
        <View key={index} style={[styles.picture, position]}>
          <Illustration svg={getPinyinIllustration(scene.pictures[index])} size={scale * height} />
        </View>
      ))}
    </DirectionView>
  );
});

const styles = StyleSheet.create({ picture: { position: 'absolute' } });
