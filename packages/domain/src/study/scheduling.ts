import { shiftDate, type LocalDate } from './localDate';

export const WORD_STATUSES = ['new', 'learning', 'known'] as const;
export type WordStatus = (typeof WORD_STATUSES)[number];
export type Grade = 'again' | 'known';

export interface WordProgress {
  wordId: string;
  status: WordStatus;
  dueAt: LocalDate | null;
  /** The ISO timestamp of the last grade. */
  lastSeen: string | null;
  /** The date of the last grade, in the time zone where it was given. */
  studiedOn: LocalDate | null;
  /** Consecutive "known" grades. */
  successCount: number;
  favourite: boolean;
}

export type ProgressByWordId = ReadonlyMap<string, WordProgress>;

const MAX_INTERVAL_DAYS = 30;
const KNOWN_SUCCESS_COUNT = 3;

export function getProgress(progressByWordId: ProgressByWordId, wordId: string): WordProgress {
  return (
    progressByWordId.get(wordId) ?? {
      wordId,
      status: 'new',
      dueAt: null,
      lastSeen: null,
      studiedOn: null,
      successCount: 0,
      favourite: false,
    }
  );
}

/** The days until the next review if the word is now graded "known". */
export function getNextIntervalDays({ successCount }: WordProgress): number {
  return Math.min(2 ** successCount, MAX_INTERVAL_DAYS);
}

export function applyGrade(
  progress: WordProgress,
  grade: Grade,
  today: LocalDate,
  timestamp: string,
): WordProgress {
  const successCount = grade === 'known' ? progress.successCount + 1 : 0;
  return {
    ...progress,
    status: successCount >= KNOWN_SUCCESS_COUNT ? 'known' : 'learning',
    dueAt: grade === 'known' ? shiftDate(today, getNextIntervalDays(progress)) : today,
    lastSeen: timestamp,
    studiedOn: today,
    successCount,
  };
}

export function countStudiedWords(progressByWordId: ProgressByWordId, today: LocalDate): number {
  return [...progressByWordId.values()].filter(({ studiedOn }) => studiedOn === today).length;
}

function sortByField(records: WordProgress[], field: 'dueAt' | 'lastSeen'): string[] {
  return records
    .sort((left, right) => Date.parse(left[field] ?? '') - Date.parse(right[field] ?? ''))
    .map(({ wordId }) => wordId);
}

/**
 * Returns the ids of the words left for today: due words and then new ones, up to `goal`, followed
 * by those graded "again" today. The queue depends only on stored progress, so it survives a
 * restart. `wordIds` is the word bank in teaching order.
 */
export function buildStudyQueue(
  wordIds: string[],
  progressByWordId: ProgressByWordId,
  today: LocalDate,
  goal: number,
): string[] {
  const dueRecords = wordIds
    .flatMap((wordId) => progressByWordId.get(wordId) ?? [])
    .filter(({ dueAt }) => dueAt !== null && dueAt <= today);
  const reviews = dueRecords.filter(({ studiedOn }) => studiedOn !== today);
  const repeats = dueRecords.filter(({ studiedOn }) => studiedOn === today);
  const newIds = wordIds.filter((wordId) => !progressByWordId.get(wordId)?.dueAt);
  const remainingCount = Math.max(0, goal - countStudiedWords(progressByWordId, today));
  return [
    ...sortByField(reviews, 'dueAt').concat(newIds).slice(0, remainingCount),
    ...sortByField(repeats, 'lastSeen'),
  ];
}
