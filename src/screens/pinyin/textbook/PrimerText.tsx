import { alignPinyin } from '@tildes/domain/pinyin/alignPinyin';
import type { ChineseText } from '@tildes/domain/pinyin/character';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { KazakhMeaning } from '@/components/lessons/KazakhMeaning';
import { SPACING } from '@/theme/tokens';
import { getSyllableColor } from '@/theme/toneColors';
import { useFontScale } from '@/theme/typography';

import type { SyllablePlayback, SyllableStep } from '../useSyllablePlayback';
import { SyllableButton } from './SyllableButton';

const CHARACTER_SIZE = 25;
const PINYIN_SIZE = 14;

interface PrimerTextProps {
  text: ChineseText;
  /** One for each character of `text`. */
  steps: SyllableStep[];
  playback: SyllablePlayback;
}

/** A word or a line whose characters each play their syllable, with its meaning. */
export function PrimerText({ text, steps, playback }: PrimerTextProps): ReactNode {
  const characterProps = {
    language: 'zh',
    variant: 'result',
    weight: '500',
    fixedSize: CHARACTER_SIZE * useFontScale(),
  } as const;
  const [cells] = alignPinyin(text.zh, text.pinyin);
  return (
    <View>
      <View style={styles.line}>
        {cells.map((cell, index) => {
          const step = steps[index];
          const endsPhrase = cell.punctuation !== '' && index < cells.length - 1;
          return (
            <SyllableButton
              key={step.id}
              aria-label={`${cell.text} ${step.syllable}`}
              step={step}
              playback={playback}
              style={[styles.cell, endsPhrase && styles.phraseEnd]}
            >
              <AppText {...characterProps}>{cell.text}</AppText>
              <AppText
                language="en"
                variant="label"
                fixedSize={PINYIN_SIZE}
                color={getSyllableColor(step.syllable)}
              >
                {step.syllable}
              </AppText>
              {cell.punctuation !== '' && (
                <AppText {...characterProps} style={styles.punctuation}>
                  {cell.punctuation}
                </AppText>
              )}
            </SyllableButton>
          );
        })}
      </View>
      <KazakhMeaning text={text} variant="caption" color="textSecondary" align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { paddingVertical: 2 },
  phraseEnd: { marginRight: SPACING.md },
  // Hanging punctuation lets seven characters fit on a narrow phone.
  punctuation: { position: 'absolute', top: 2, left: '82%', width: 32, pointerEvents: 'none' },
});
