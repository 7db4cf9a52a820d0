import type { TextbookPage } from '@tildes/domain/pinyin/lessons';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { DirectionView } from '@/components/DirectionView';
import { SPACING } from '@/theme/tokens';

import type { SyllablePlayback } from '../useSyllablePlayback';
import { PageSectionView } from './PageSectionView';
import { PAGE_SECTIONS, type PageSteps } from './pageSteps';
import { Scene } from './Scene';

const SCENE_HEIGHT = 172;

interface PageViewProps {
  page: TextbookPage;
  steps: PageSteps;
  playback: SyllablePlayback;
}

/** A page of the primer. While it is read through, it scrolls to the section that is playing. */
export function PageView({ page, steps, playback }: PageViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const sectionOffsets = useRef<Record<string, number>>({});
  const isMotionReduced = useReducedMotion();
  const activeSection = playback.isPlayingSequence
    ? PAGE_SECTIONS.find((section) => playback.activeStep?.id.startsWith(section))
    : undefined;

  useEffect(() => {
    if (!activeSection) return;
    // Offsets start below the scene, so its height of earlier print stays in view.
    scrollView.current?.scrollTo({
      y: sectionOffsets.current[activeSection],
      animated: !isMotionReduced,
    });
  }, [activeSection, isMotionReduced]);

  return (
    <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
      <Card style={styles.page}>
        <Scene scene={page.scene} height={SCENE_HEIGHT} />
        <DirectionView direction="ltr" style={styles.sections}>
          {PAGE_SECTIONS.map((section) => (
            <View
              key={section}
              onLayout={({ nativeEvent }) => {
                sectionOffsets.current[section] = nativeEvent.layout.y;
              }}
            >
              <PageSectionView
                page={page}
                section={section}
                steps={steps[section]}
                playback={playback}
              />
            </View>
          ))}
        </DirectionView>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, paddingTop: SPACING.xs },
  page: { padding: 0, gap: SPACING.lg, overflow: 'hidden' },
  sections: { gap: SPACING.lg, padding: 6, paddingTop: 0 },
});
