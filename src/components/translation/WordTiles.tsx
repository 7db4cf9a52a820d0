import { isKazakh } from '@tildes/domain/languages';
import { findSentenceWords } from '@tildes/domain/study/sentenceWords';
import type { Word } from '@tildes/domain/study/word';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { loadWords } from '@/content/words';
import type { SavedTranslation } from '@/storage/history';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { getSpelling, KazakhText } from '../lessons/KazakhText';
import { openWord } from '../lessons/WordListItem';
import { Touchable } from '../Touchable';

const MAX_CHINESE_LENGTH = 24;

interface WordTilesProps {
  entry: SavedTranslation;
  backTranslation?: string;
}

function findEntryWords(entry: SavedTranslation, backTranslation: string): Word[] {
  if (entry.isUnverified || (entry.sourceLang !== 'zh' && entry.targetLang !== 'zh')) return [];
  const [chinese, translation] =
    entry.targetLang === 'zh'
      ? [entry.resultText, entry.sourceText]
      : [entry.sourceText, entry.resultText];
  if (chinese.length > MAX_CHINESE_LENGTH) return [];
  return findSentenceWords(chinese, `${translation} ${backTranslation}`, loadWords());
}

/** The word bank's words in the Chinese side of a short translation. */
export function WordTiles({ entry, backTranslation = '' }: WordTilesProps): ReactNode {
  const styles = useStyles();
  const lessonScript = useSettings(selectKazakhScript);
  // Loading the word bank must not delay the first paint of the translation.
  const isPainted = useDeferredValue(true, false);
  const words = useMemo(
    () => (isPainted ? findEntryWords(entry, backTranslation) : []),
    [isPainted, entry, backTranslation],
  );
  const script = [entry.sourceLang, entry.targetLang].find(isKazakh) ?? lessonScript;

  if (words.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {words.map((word) => (
        <Touchable
          key={word.id}
          aria-label={`${word.zh} ${getSpelling(word, script)}`}
          onPress={() => openWord(word)}
          style={styles.tile}
        >
          <AppText language="zh" variant="bodyLarge" weight="700">
            {word.zh}
          </AppText>
          <KazakhText text={word} script={script} variant="caption" color="textSecondary" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.iconWell,
    backgroundColor: colors.card,
  },
}));
