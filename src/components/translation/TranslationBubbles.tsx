import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '@/storage/history';
import { useSettings } from '@/storage/settings';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { ResultBubble } from './ResultBubble';
import { ResultText } from './ResultText';
import { SourceBubble } from './SourceBubble';

const MAX_LARGE_TEXT_LENGTH = 60;

interface TranslationBubblesProps {
  entry: Pick<
    HistoryEntry,
    'sourceLang' | 'sourceText' | 'targetLang' | 'resultText' | 'pinyin' | 'mode'
  >;
  /** Details and actions, which always get the full width. */
  children?: ReactNode;
}

/** A text and its translation, stacked or side by side as the user has chosen. */
export function TranslationBubbles({ entry, children }: TranslationBubblesProps): ReactNode {
  const isStacked = useSettings((settings) => settings.layout === 'stacked');
  const isLarge = isStacked && entry.resultText.length <= MAX_LARGE_TEXT_LENGTH;

  const source = (
    <SourceBubble text={entry.sourceText} language={entry.sourceLang} mode={entry.mode} />
  );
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
        <View style={styles.trailing}>{source}</View>
        <ResultBubble>
          {result}
          {children}
        </ResultBubble>
      </View>
    );
  }
  return (
    <ResultBubble style={styles.sideBySide}>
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
