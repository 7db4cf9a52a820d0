import { isKazakh } from '@tildes/domain/languages';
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

interface UndoEntry {
  wordId: string;
  undoGrade: () => void;
}

function DailySession({ day }: { day: StudyDay }): ReactNode {
  const { t, language } = useI18n();
  // A Kazakh speaker studies the same words to learn their Chinese.
  const isChineseFirst = isKazakh(language);
  const { today, progressByWordId, studiedCount, dailyGoal } = day;
  // A change of the goal can put another word first, which must not appear revealed.
  const [revealedWordId, setRevealedWordId] = useState<string | null>(null);
  const [undoStack, setUndoStack] = useState<UndoEntry[]>([]);
  const [extendedGoal, setExtendedGoal] = useState(0);
  const wordIds = useMemo(() => loadWords().map(({ id }) => id), []);

  const goal = Math.max(dailyGoal, extendedGoal, studiedCount);
  const queue = useMemo(
    () => buildStudyQueue(wordIds, progressByWordId, today, goal),
    [wordIds, progressByWordId, today, goal],
  );
  const word = findWord(queue[0]);

  function gradeCard(grade: Grade): void {
    const [wordId] = queue;
    setUndoStack([{ wordId, undoGrade: gradeWord(wordId, grade) }, ...undoStack]);
    setRevealedWordId(null);
  }

  function undoLastGrade(): void {
    const [{ wordId, undoGrade }, ...earlierEntries] = undoStack;
    undoGrade();
    setUndoStack(earlierEntries);
    setRevealedWordId(wordId);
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

  const isRevealed = word.id === revealedWordId;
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
          answer={isChineseFirst ? word.kkCyrl : word.zh}
          captions={captions}
          onReveal={() => setRevealedWordId(word.id)}
          onGrade={gradeCard}
        />
      }
    >
      <WordCard word={word} isRevealed={isRevealed} isChineseFirst={isChineseFirst} />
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
