import type { LocalDate } from '@tildes/domain/study/localDate';
import { countStudiedWords, type ProgressByWordId } from '@tildes/domain/study/scheduling';
import { countStreak } from '@tildes/domain/study/streak';
import { useEffect, useState } from 'react';

import { useAppStateChange } from '@/services/useAppStateChange';
import { useRecords, type RecordState } from '@/storage/recordRepository';
import { useSettings } from '@/storage/settings';
import {
  checkInRepository,
  getLocalDate,
  recordCheckIn,
  wordProgressRepository,
  type CheckIn,
} from '@/storage/study';

export interface StudyDay {
  status: RecordState<unknown>['status'];
  today: LocalDate;
  progressByWordId: ProgressByWordId;
  checkIns: ReadonlyMap<LocalDate, CheckIn>;
  studiedCount: number;
  dailyGoal: number;
  streak: number;
}

/** Neither platform reports midnight or a change of time zone to JavaScript. */
const DATE_POLL_INTERVAL_MS = 10_000;

function useToday(): LocalDate {
  const [, setPolledDate] = useState(getLocalDate());
  useAppStateChange('active', () => setPolledDate(getLocalDate()));
  useEffect(() => {
    const timer = setInterval(() => setPolledDate(getLocalDate()), DATE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return getLocalDate();
}

export function reloadStudyDay(): void {
  void wordProgressRepository.loadRecords();
  void checkInRepository.loadRecords();
}

export function useStudyDay(): StudyDay {
  const today = useToday();
  const progress = useRecords(wordProgressRepository);
  const checkIns = useRecords(checkInRepository);
  const dailyGoal = useSettings((settings) => settings.dailyGoal);
  const status = progress.status === 'ready' ? checkIns.status : progress.status;

  // Lowering the goal can meet it without another grade.
  useEffect(() => {
    if (status === 'ready') recordCheckIn(today);
  }, [status, today, dailyGoal]);

  return {
    status,
    today,
    dailyGoal,
    progressByWordId: progress.records,
    checkIns: checkIns.records,
    studiedCount: countStudiedWords(progress.records, today),
    streak: countStreak(checkIns.records.keys(), today),
  };
}
