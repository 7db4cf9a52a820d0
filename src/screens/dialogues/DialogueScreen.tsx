import { isKazakh } from '@tildes/domain/languages';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { KeepAwake } from '@/components/KeepAwake';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { loadDialogues, type Dialogue, type DialogueLine } from '@/content/dialogues';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { DialogueBubble } from './DialogueBubble';
import { AUDIO_LANGUAGES, useDialoguePlayback, type AudioLanguage } from './useDialoguePlayback';

/** Keeps the end of the previous line in view above the one that is playing. */
const SCROLL_MARGIN = 96;

function DialogueView({ dialogue: { scene, lines } }: { dialogue: Dialogue }): ReactNode {
  const { t, language } = useI18n();
  // A Kazakh speaker studies the same dialogues to learn their Chinese.
  const [audioLanguage, setAudioLanguage] = useState<AudioLanguage>(
    isKazakh(language) ? 'zh' : 'kk',
  );
  const {
    activeStep: playingLine,
    isPlayingSequence,
    playSteps,
    stopSteps,
  } = useDialoguePlayback(audioLanguage);
  const scrollView = useRef<ScrollView>(null);
  const lineOffsets = useRef(new Map<DialogueLine, number>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!playingLine || !isPlayingSequence) return;
    const lineOffset = lineOffsets.current.get(playingLine) ?? 0;
    scrollView.current?.scrollTo({
      y: Math.max(0, lineOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [playingLine, isPlayingSequence, isMotionReduced]);

  const footer = (
    <Row gap={SPACING.md}>
      <View style={layoutStyles.fill}>
        <SegmentedControl
          isCompact
          label={t('dialogues.audioLanguage')}
          options={AUDIO_LANGUAGES.map((value) => ({
            value,
            label: t(`languages.${value}`),
          }))}
          value={audioLanguage}
          onChange={(value) => {
            stopSteps();
            setAudioLanguage(value);
          }}
        />
      </View>
      <IconButton
        isLarge
        variant="primary"
        icon={playingLine ? 'stop' : 'play'}
        label={t(playingLine ? 'speech.stopPlayback' : 'dialogues.playAll')}
        onPress={() => (playingLine ? stopSteps() : playSteps(lines))}
      />
    </Row>
  );

  return (
    <Screen layout="bare" header={<LessonHeader title={t(`dialogues.${scene}`)} />} footer={footer}>
      <ScrollView ref={scrollView} contentContainerStyle={styles.lines}>
        <AppText variant="caption" color="textHint" align="center">
          {t('dialogues.tapHint')}
        </AppText>
        {lines.map((line, index) => (
          <DialogueBubble
            key={index}
            line={line}
            isPlaying={line === playingLine}
            onPress={() => playSteps([line])}
            onLayout={({ nativeEvent }) => lineOffsets.current.set(line, nativeEvent.layout.y)}
          />
        ))}
      </ScrollView>
      {isPlayingSequence && <KeepAwake />}
    </Screen>
  );
}

export function DialogueScreen(): ReactNode {
  const params = useLocalSearchParams<{ scene: string }>();
  const dialogue = loadDialogues().find(({ scene }) => scene === params.scene);
  return dialogue ? <DialogueView dialogue={dialogue} /> : <Redirect href="/learn/dialogues" />;
}

const styles = StyleSheet.create({
  lines: { padding: SPACING.lg, paddingTop: 0, gap: SPACING.md },
});
