import { shiftDate } from './localDate';
import {
  applyGrade,
  buildStudyQueue,
  countStudiedWords,
  getProgress,
  type Grade,
  type WordProgress,
} from './scheduling';

const TODAY = '2027-03-10';
const WORD_IDS = ['a', 'b', 'c', 'd', 'e'];

function recordGrades(...entries: [wordId: string, grade: Grade, date?: string][]) {
  const records = new Map<string, WordProgress>();
  entries.forEach(([wordId, grade, date = TODAY], index) => {
    records.set(
      wordId,
      applyGrade(getProgress(records, wordId), grade, date, new Date(index * 1000).toISOString()),
    );
  });
  return records;
}

const repeatGrade = (grade: Grade, count: number) =>
  recordGrades(...Array(count).fill(['a', grade]));

test.each([
  [1, 1],
  [2, 2],
  [3, 4],
  [4, 8],
  [5, 16],
  [6, 30],
  [7, 30],
])('success %i is due in %i days', (successCount, expectedDays) => {
  expect(repeatGrade('known', successCount).get('a')?.dueAt).toBe(shiftDate(TODAY, expectedDays));
});

test('a word becomes known with its third success', () => {
  expect([2, 3].map((count) => repeatGrade('known', count).get('a')?.status)).toEqual([
    'learning',
    'known',
  ]);
});

test('"again" is due today and resets the successes', () => {
  const progress = applyGrade(repeatGrade('known', 4).get('a')!, 'again', TODAY, '');
  expect(progress).toMatchObject({ dueAt: TODAY, status: 'learning', successCount: 0 });
});

test('one word graded "again" ten times counts once', () => {
  expect(countStudiedWords(repeatGrade('again', 10), TODAY)).toBe(1);
});

test('the queue holds the most overdue words, then new ones, up to the goal', () => {
  const records = recordGrades(['c', 'known', '2027-03-09'], ['d', 'known', '2027-03-01']);
  expect(buildStudyQueue(WORD_IDS, records, TODAY, 3)).toEqual(['d', 'c', 'a']);
});

test('a word graded "again" moves to the end of the queue', () => {
  const records = recordGrades(['a', 'again'], ['b', 'again'], ['a', 'again']);
  expect(buildStudyQueue(WORD_IDS, records, TODAY, 3)).toEqual(['c', 'b', 'a']);
});

test('a word that has left the bank is not queued', () => {
  expect(
    buildStudyQueue(WORD_IDS, recordGrades(['removed', 'again', '2027-03-01']), TODAY, 1),
  ).toEqual(['a']);
});

test('a word is not due early after a move to a time zone where it is still yesterday', () => {
  expect(buildStudyQueue(WORD_IDS, recordGrades(['a', 'known']), '2027-03-09', 1)).toEqual(['b']);
});
