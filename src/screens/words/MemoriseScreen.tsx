import { isKazakh } from '@tildes/domain/languages';
import { advanceDrill, shuffleWithinLevels } from '@tildes/domain/study/drill';
import type { Grade } from '@tildes/domain/study/scheduling';
import type { Word } from '@tildes/domain/study/word';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { repeatSounds, useLessonSounds } from '@/components/lessons/useLessonSounds';
import { reloadStudyDay } from '@/components/lessons/useStudyDay';
import { LoadStatusView } from '@/components/LoadStatusView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { loadWords } from '@/content/words';
import { useI18n } from '@/i18n/useI18n';
import { useRecords } from '@/storage/recordRepository';
import { wordProgressRepository } from '@/storage/study';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { AutoPlayer } from './AutoPlayer';
import { GradeButtons } from './GradeButtons';
import { SessionHeader } from './SessionHeader';
import { SessionSummary } from './SessionSummary';
import { WordCard } from './WordCard';
import { filterWords, useRouteFilter } from './wordFilter';

/** Each undo step holds a copy of the queue, which can be the whole word bank. */
const MAX_UNDO_COUNT = 50;

/** Free practice: its grades order only this drill, and leave the daily schedule unchanged. */
function MemoriseSession({ words }: { words: Word[] }): ReactNode {
  const { t, language } = useI18n();
  const { getKazakhSounds, getChineseSounds } = useLessonSounds();
  const [deck] = useState(() => shuffleWithinLevels(words));
  // The current queue, followed by the queue before each grade.
  const [[queue, ...earlierQueues], setQueues] = useState<Word[][]>([deck]);
  const [isRevealed, setIsRevealed] = useState(false);
  const [isChineseFirst, setIsChineseFirst] = useState(isKazakh(language));
  const [isAutoPlaying, setIsAutoPlaying] = useState(false);
  const word = queue.at(0);

  function gradeCard(grade: Grade): void {
    setQueues([advanceDrill(queue, grade), ...[queue, ...earlierQueues].slice(0, MAX_UNDO_COUNT)]);
    setIsRevealed(false);
  }

  if (deck.length === 0) return <Redirect href="/learn/words" />;

  const header = (
    <SessionHeader
      label={t('words.memorise')}
      doneCount={deck.length - queue.length}
      totalCount={deck.length}
      canUndo={earlierQueues.length > 0}
      onUndo={() => setQueues(earlierQueues)}
    />
  );

  if (!word) {
    return (
      <SessionSummary
        header={header}
        title={t('words.memoriseFinished')}
        message={t('words.wordCount', { count: deck.length, total: deck.length })}
        continueLabel={t('words.restart')}
        onContinue={() => setQueues([shuffleWithinLevels(deck)])}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <GradeButtons
          isRevealed={isRevealed}
          answer={isChineseFirst ? word.kkCyrl : word.zh}
          onReveal={() => setIsRevealed(true)}
          onGrade={gradeCard}
        />
      }
    >
      <Row style={layoutStyles.wrap}>
        <Chip
          icon="swap-vertical"
          label={t(isChineseFirst ? 'words.chineseFirst' : 'words.kazakhFirst')}
          onPress={() => setIsChineseFirst(!isChineseFirst)}
          style={styles.option}
        />
        <Chip
          role="switch"
          icon={isAutoPlaying ? 'pause' : 'play'}
          label={t('words.autoPlay')}
          isSelected={isAutoPlaying}
          onPress={() => setIsAutoPlaying(!isAutoPlaying)}
          style={styles.option}
        />
      </Row>
      <WordCard word={word} isRevealed={isRevealed} isChineseFirst={isChineseFirst} />
      {isAutoPlaying && (
        <AutoPlayer
          key={[word.id, isRevealed, isChineseFirst].join()}
          getSounds={() =>
            repeatSounds(
              isRevealed === isChineseFirst ? getKazakhSounds(word.kkCyrl) : getChineseSounds(word),
            )
          }
          onFinish={() => (isRevealed ? gradeCard('known') : setIsRevealed(true))}
          onInterrupt={() => setIsAutoPlaying(false)}
        />
      )}
    </Screen>
  );
}

export function MemoriseScreen(): ReactNode {
  const { t } = useI18n();
  const filter = useRouteFilter();
  const { status, records } = useRecords(wordProgressRepository);
  if (status === 'ready')
    return <MemoriseSession words={filterWords(loadWords(), filter, records)} />;
  return (
    <Screen header={<BackHeader title={t('words.memorise')} />}>
      <LoadStatusView status={status} onRetry={reloadStudyDay} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
