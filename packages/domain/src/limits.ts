export const MAX_TEXT_LENGTH = 2000;
export const MAX_FEEDBACK_LENGTH = 1000;
export const MAX_CONTACT_LENGTH = 200;
export const MAX_RECORDING_SECONDS = 60;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const TRANSLATE_TIMEOUT_MS = 20_000;
export const TRANSCRIBE_TIMEOUT_MS = 30_000;
export const PHOTO_TIMEOUT_MS = 60_000;

/** Text limits count code points, so a rare Han character or an emoji counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
