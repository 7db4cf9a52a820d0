import {
  buildStudyQueue,
  getNextIntervalDays,
  getProgress,
  type Grade,
} from '@tildes/domain/study/scheduling';
import { useMemo, useState, type ReactNode } from 'react';

import { StreakButton } from '@/components/lessons/StreakButton';
import { reloadStudyDay, useStudyDay, type StudyDay } from '@/components/lessons/useStudyDay';
import { LoadStatusView } from '@/components/LoadStatusView';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { findWord, loadWords } from '@/content/words';
import { useI18n } from '@/i18n/useI18n';
import { gradeWord } from '@/storage/study';

import { GradeButtons } from './GradeButtons';
import { SessionHeader } from './SessionHeader';
import { SessionSummary } from './SessionSummary';
import { WordCard } from './WordCard';

function DailySession({ day }: { day: StudyDay }): ReactNode {
  const { t } = useI18n();
  const { today, progressByWordId, studiedCount, dailyGoal } = day;
  const [isRevealed, setIsRevealed] = useState(false);
  const [undoStack, setUndoStack] = useState<(() => void)[]>([]);
  const [extendedGoal, setExtendedGoal] = useState(0);
  const wordIds = useMemo(() => loadWords().map(({ id }) => id), []);

  const goal = Math.max(dailyGoal, extendedGoal, studiedCount);
  const queue = useMemo(
    () => buildStudyQueue(wordIds, progressByWordId, today, goal),
    [wordIds, progressByWordId, today, goal],
  );
  const word = findWord(queue[0]);

  function gradeCard(grade: Grade): void {
    setUndoStack([gradeWord(queue[0], grade), ...undoStack]);
    setIsRevealed(false);
  }

  function undoLastGrade(): void {
    const [undoGrade, ...earlierEntries] = undoStack;
    undoGrade();
    setUndoStack(earlierEntries);
    setIsRevealed(true);
  }

  const header = (
    <SessionHeader
      label={t('learn.dailyStudy')}
      doneCount={studiedCount}
      totalCount={goal}
      canUndo={undoStack.length > 0}
      onUndo={undoLastGrade}
    />
  );

  if (!word) {
    const nextGoal = studiedCount + dailyGoal;
    const hasMoreWords = buildStudyQueue(wordIds, progressByWordId, today, nextGoal).length > 0;
    return (
      <SessionSummary
        header={header}
        title={t(day.checkIns.has(today) ? 'learn.goalMet' : 'words.nothingDue')}
        message={t('words.studiedToday', { count: studiedCount })}
        continueLabel={t('words.studyMore')}
        onContinue={hasMoreWords ? () => setExtendedGoal(nextGoal) : undefined}
      >
        <StreakButton streak={day.streak} />
      </SessionSummary>
    );
  }

  const intervalDays = getNextIntervalDays(getProgress(progressByWordId, word.id));
  const captions = {
    again: t('dates.today'),
    known: t('words.dueInDays', { count: intervalDays }),
  };
  return (
    <Screen
      header={header}
      footer={
        <GradeButtons
          isRevealed={isRevealed}
          captions={captions}
          onReveal={() => setIsRevealed(true)}
          onGrade={gradeCard}
        />
      }
    >
      <WordCard word={word} isRevealed={isRevealed} />
    </Screen>
  );
}

export function DailyStudyScreen(): ReactNode {
  const { t } = useI18n();
  const day = useStudyDay();
  if (day.status === 'ready') return <DailySession key={day.today} day={day} />;
  return (
    <Screen header={<BackHeader title={t('learn.dailyStudy')} />}>
      <LoadStatusView status={day.status} onRetry={reloadStudyDay} />
    </Screen>
  );
}
