import { countCodePoints } from '@tildes/domain/limits';

/** Tells whether `text` has content and is within `limit` code points. */
export function canSubmitText(text: string, limit: number): boolean {
  return text.trim() !== '' && countCodePoints(text) <= limit;
}
