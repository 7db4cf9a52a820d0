import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { EnglishMeaning } from '@/components/lessons/EnglishMeaning';
import { KazakhText } from '@/components/lessons/KazakhText';
import { PinyinText } from '@/components/PinyinText';
import { Row } from '@/components/Row';
import { Tile } from '@/components/Tile';
import type { TouchableProps } from '@/components/Touchable';
import type { DialogueLine } from '@/content/dialogues';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS } from '@/theme/tokens';

interface DialogueBubbleProps extends TouchableProps {
  line: DialogueLine;
  isPlaying: boolean;
}

export function DialogueBubble({
  line,
  isPlaying,
  ...touchableProps
}: DialogueBubbleProps): ReactNode {
  const styles = useStyles();
  const script = useSettings(selectKazakhScript);
  return (
    <Tile
      {...touchableProps}
      isSelected={isPlaying}
      aria-selected={isPlaying}
      style={[styles.bubble, line.speaker === 'a' ? styles.firstSpeaker : styles.secondSpeaker]}
    >
      <Row style={styles.heading}>
        <KazakhText
          text={line.kk}
          script={script}
          variant="bodyLarge"
          weight="700"
          align="natural"
          style={layoutStyles.shrink}
        />
        <Icon
          name={isPlaying ? 'volume-high' : 'volume-medium-outline'}
          color={isPlaying ? 'accent' : 'textHint'}
        />
      </Row>
      <PinyinText text={line.zh} pinyin={line.pinyin} variant="bodyLarge" pinyinVariant="caption" />
      <EnglishMeaning text={line} variant="caption" />
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: { maxWidth: '88%', gap: 6 },
  heading: { justifyContent: 'space-between' },
  firstSpeaker: { alignSelf: 'flex-start', borderTopStartRadius: RADIUS.bubbleTail },
  secondSpeaker: {
    alignSelf: 'flex-end',
    borderTopEndRadius: RADIUS.bubbleTail,
    backgroundColor: colors.accentTint,
  },
}));
