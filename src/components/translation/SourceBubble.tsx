import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import type { HistoryEntry } from '@/storage/history';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SHADOWS, SPACING } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { MODE_ICONS } from './modeIcons';
import { NumberHighlightText } from './NumberHighlightText';

interface SourceBubbleProps {
  text: string;
  language: Language;
  mode: HistoryEntry['mode'];
  /** For one column of the side-by-side layout. */
  isNarrow?: boolean;
}

export function SourceBubble({ text, language, mode, isNarrow }: SourceBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={[styles.bubble, isNarrow && styles.narrow]}>
      {mode !== 'text' && !isNarrow && <Icon name={MODE_ICONS[mode]} size={16} color="textHint" />}
      <NumberHighlightText
        selectable
        text={text}
        language={language}
        variant={isNarrow ? 'body' : 'bodyLarge'}
        weight="500"
        align="natural"
        style={layoutStyles.shrink}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.bubbleTail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.control,
  },
  narrow: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.tile },
}));
