import type { FeedbackItem } from './feedbackRepository';

// JSON.stringify escapes only the C0 controls. These can also control or reorder a terminal's text.
const UNSAFE_CHARACTER = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/** Formats an item as one line of JSON that is safe to print on a terminal. */
export function formatFeedbackItem({ createdAt, id, contact, text }: FeedbackItem): string {
  return JSON.stringify({ createdAt, id, contact, text }).replace(
    UNSAFE_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
