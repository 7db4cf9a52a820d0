/** A date on the user's calendar, as YYYY-MM-DD. Such dates compare as strings. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

/** Computes in UTC, so that neither the time zone nor daylight saving affects the result. */
export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
