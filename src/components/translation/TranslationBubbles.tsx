import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SavedTranslation } from '@/storage/history';
import { useSettings } from '@/storage/settings';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { useIsShortWindow } from '../useIsShortWindow';
import { ResultBubble } from './ResultBubble';
import { ResultText } from './ResultText';
import { SourceBubble } from './SourceBubble';
import { UnverifiedNotice } from './UnverifiedNotice';

const MAX_LARGE_TEXT_LENGTH = 60;

interface TranslationBubblesProps {
  entry: Omit<SavedTranslation, 'id'>;
  /** Applies to the stacked layout, where the source takes height from the result. */
  isSourceHidden?: boolean;
  /** Details and actions, which always get the full width. */
  children?: ReactNode;
}

/** A text and its translation, stacked or side by side as the user has chosen. */
export function TranslationBubbles({
  entry,
  isSourceHidden,
  children,
}: TranslationBubblesProps): ReactNode {
  const isStacked = useSettings((settings) => settings.layout === 'stacked');
  const maxLargeLength = MAX_LARGE_TEXT_LENGTH / (useIsShortWindow() ? 2 : 1);
  const isLarge = isStacked && entry.resultText.length <= maxLargeLength;

  const source = (
    <SourceBubble
      text={entry.sourceText}
      language={entry.sourceLang}
      mode={entry.mode}
      isNarrow={!isStacked}
    />
  );
  // The warning comes first, so that it is seen even when a long result has to be scrolled.
  const warning = entry.isUnverified && <UnverifiedNotice reader="speaker" />;
  const result = (
    <ResultText
      text={entry.resultText}
      language={entry.targetLang}
      pinyin={entry.pinyin}
      variant={isLarge ? 'result' : 'heading'}
    />
  );

  if (isStacked) {
    return (
      <View style={styles.stack}>
        {!isSourceHidden && <View style={styles.trailing}>{source}</View>}
        <ResultBubble>
          {warning}
          {result}
          {children}
        </ResultBubble>
      </View>
    );
  }
  return (
    <ResultBubble style={styles.sideBySide}>
      {warning}
      <View style={styles.columns}>
        <View style={layoutStyles.fill}>{source}</View>
        <View style={styles.column}>{result}</View>
      </View>
      {children}
    </ResultBubble>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  trailing: { alignItems: 'flex-end' },
  sideBySide: { padding: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, justifyContent: 'center' },
});
