import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { I18n } from './useI18n';

// The month names come from the catalogue because date-fns has no Arabic-script Kazakh locale.
export function formatMonthName(date: Date, t: I18n['t']): string {
  return t('dates.monthNames').split('|')[date.getMonth()];
}

/** "Today", "Yesterday" or the date, with the year only when it is not the current one. */
export function formatDay(date: Date, t: I18n['t'], now: Date = new Date()): string {
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return t('dates.today');
  if (ageInDays === 1) return t('dates.yesterday');

  const values = { day: date.getDate(), month: formatMonthName(date, t), year: date.getFullYear() };
  return t(values.year === now.getFullYear() ? 'dates.dayMonth' : 'dates.dayMonthYear', values);
}

export function formatTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** Formats a duration as m:ss. */
export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
