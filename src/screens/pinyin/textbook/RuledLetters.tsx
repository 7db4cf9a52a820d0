import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/tokens';

import type { SyllablePlayback, SyllableStep } from '../useSyllablePlayback';
import { SyllableButton } from './SyllableButton';

/** More letters than this need the smaller size to fit on a narrow phone. */
const MAX_LARGE_LETTER_COUNT = 7;
const LETTER_SIZES = { large: 50, small: 32 };

/** Inter's x-height, and how far its middle lies below the middle of a line. */
const X_HEIGHT_EM = 0.546;
const X_HEIGHT_OFFSET_EM = 0.091;

interface RuledLettersProps {
  letters: string[];
  steps: SyllableStep[];
  playback: SyllablePlayback;
}

/** The lesson's letters on the four lines of a pinyin exercise book. */
export function RuledLetters({ letters, steps, playback }: RuledLettersProps): ReactNode {
  const styles = useStyles();
  const size = LETTER_SIZES[letters.join('').length > MAX_LARGE_LETTER_COUNT ? 'small' : 'large'];
  const lineSpacing = Math.round(size * X_HEIGHT_EM);
  const letterStyle = { transform: [{ translateY: -size * X_HEIGHT_OFFSET_EM }] };
  return (
    <View style={[styles.lines, styles.row, { height: 3 * lineSpacing + 2 }]}>
      <View
        style={[styles.lines, styles.innerLines, { top: lineSpacing - 1, height: lineSpacing + 2 }]}
      />
      {letters.map((letter, index) => (
        <SyllableButton key={letter} step={steps[index]} playback={playback}>
          <AppText
            language="en"
            variant="display"
            fixedSize={size}
            color="error"
            style={letterStyle}
          >
            {letter}
          </AppText>
        </SyllableButton>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  lines: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.onPrimarySecondary },
  row: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: SPACING.sm },
  innerLines: { position: 'absolute', left: 0, right: 0, opacity: 0.55 },
}));
