import type { LocalDate } from '@tildes/domain/study/localDate';
import {
  applyGrade,
  countStudiedWords,
  getProgress,
  WORD_STATUSES,
  type Grade,
  type WordProgress,
} from '@tildes/domain/study/scheduling';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

import { createRecordRepository } from './recordRepository';
import { getSettings } from './settings';

const wordProgressSchema = z.object({
  wordId: z.string(),
  status: z.enum(WORD_STATUSES),
  dueAt: z.iso.date().nullable(),
  lastSeen: z.iso.datetime().nullable(),
  studiedOn: z.iso.date().nullable(),
  successCount: z.int().min(0),
  favourite: z.boolean(),
});

const checkInSchema = z.object({ date: z.iso.date(), wordsStudied: z.int().min(0) });

export type CheckIn = z.infer<typeof checkInSchema>;

export const wordProgressRepository = createRecordRepository<WordProgress>(
  'wordProgress',
  { schema: wordProgressSchema },
  (progress) => progress.wordId,
);

export const checkInRepository = createRecordRepository(
  'checkIns',
  { schema: checkInSchema },
  (checkIn) => checkIn.date,
);

export function getLocalDate(date: Date = new Date()): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

// The functions below read the repositories, so both must have loaded.

function getWordProgress(wordId: string): WordProgress {
  return getProgress(wordProgressRepository.store.getState().records, wordId);
}

function findCheckIn(date: LocalDate): CheckIn | undefined {
  return checkInRepository.store.getState().records.get(date);
}

export function toggleFavouriteWord(wordId: string): void {
  const progress = getWordProgress(wordId);
  void wordProgressRepository.saveRecord({ ...progress, favourite: !progress.favourite });
}

/** Records the check-in of `date` if the daily goal is met, or raises an existing one's count. */
export function recordCheckIn(date: LocalDate): void {
  const wordsStudied = countStudiedWords(wordProgressRepository.store.getState().records, date);
  const checkIn = findCheckIn(date);
  const requiredCount = checkIn ? checkIn.wordsStudied + 1 : getSettings().dailyGoal;
  if (wordsStudied >= requiredCount) void checkInRepository.saveRecord({ date, wordsStudied });
}

/** Returns a function that undoes the grade, and the check-in if this grade recorded it. */
export function gradeWord(wordId: string, grade: Grade): () => void {
  const now = new Date();
  const today = getLocalDate(now);
  const previousProgress = getWordProgress(wordId);
  const previousCheckIn = findCheckIn(today);
  void wordProgressRepository.saveRecord(
    applyGrade(previousProgress, grade, today, now.toISOString()),
  );
  recordCheckIn(today);

  return function undoGrade(): void {
    const { favourite } = getWordProgress(wordId);
    void wordProgressRepository.saveRecord({ ...previousProgress, favourite });
    if (previousCheckIn) void checkInRepository.saveRecord(previousCheckIn);
    else void checkInRepository.deleteRecord(today).then(() => recordCheckIn(today));
  };
}
