import { shiftDate, type LocalDate } from './localDate';

/**
 * Counts the consecutive check-in dates that end today, or yesterday while today is still open.
 * After a move to a time zone further west, the last check-in can be dated tomorrow.
 */
export function countStreak(checkInDates: Iterable<LocalDate>, today: LocalDate): number {
  const dates = new Set(checkInDates);
  const endDate = [1, 0, -1]
    .map((offset) => shiftDate(today, offset))
    .find((date) => dates.has(date));
  let dayCount = 0;
  while (endDate && dates.has(shiftDate(endDate, -dayCount))) dayCount++;
  return dayCount;
}
