import type { Language } from '@tildes/domain/languages';

/** Only English groups thousands: in Kazakh and Russian a comma is the decimal mark. */
export function formatCount(count: number, language: Language): string {
  return language === 'en' ? count.toLocaleString('en') : String(count);
}
