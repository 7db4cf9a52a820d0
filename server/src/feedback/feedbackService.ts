import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { ServiceError } from '../serviceError';
import type { FeedbackRepository } from './feedbackRepository';
import type { feedbackRequestSchema } from './feedbackSchema';

const HOUR_MS = 60 * 60 * 1000;
const RETENTION_MS = 90 * 24 * HOUR_MS;

/** Returns the item's id. */
export async function storeFeedback(
  repository: FeedbackRepository,
  { id = randomUUID(), text, contact }: z.infer<typeof feedbackRequestSchema>,
): Promise<string> {
  const item = { id, text: replaceNul(text), contact: replaceNul(contact ?? '').trim() || null };
  try {
    await repository.insertItem(item);
  } catch (cause) {
    throw new ServiceError('database_unavailable', 'The feedback was not stored.', { cause });
  }
  return id;
}

/** PostgreSQL rejects NUL in text, and the app would retry a rejected item indefinitely. */
function replaceNul(text: string): string {
  return text.replaceAll('\0', '\ufffd');
}

/** Deletes expired feedback now and every hour. Returns a function that stops the schedule. */
export function scheduleFeedbackDeletion(
  repository: FeedbackRepository,
  logger: Logger,
): () => void {
  function deleteExpiredItems(): void {
    // Includes the items that would expire before the next run.
    const cutoff = new Date(Date.now() + HOUR_MS - RETENTION_MS);
    repository.deleteItemsBefore(cutoff).catch((cause) => {
      logger.warn(
        { cause },
        'The database is unavailable, so /feedback answers 503; the other routes work. Set DATABASE_URL to a running PostgreSQL database and apply the migrations.',
      );
    });
  }
  deleteExpiredItems();
  const timer = setInterval(deleteExpiredItems, HOUR_MS);
  return () => clearInterval(timer);
}
