import { desc, lt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { feedbackTable } from '../db/schema';

export type FeedbackItem = typeof feedbackTable.$inferSelect;

export class FeedbackRepository {
  constructor(private readonly database: Database) {}

  /** Keeps the stored item if `item.id` exists already. */
  async insertItem(item: typeof feedbackTable.$inferInsert): Promise<void> {
    await this.database.insert(feedbackTable).values(item).onConflictDoNothing();
  }

  /** Newest first. */
  listItems(limit: number): Promise<FeedbackItem[]> {
    return this.database
      .select()
      .from(feedbackTable)
      .orderBy(desc(feedbackTable.createdAt))
      .limit(limit);
  }

  async deleteItemsBefore(cutoff: Date): Promise<void> {
    await this.database.delete(feedbackTable).where(lt(feedbackTable.createdAt, cutoff));
  }

  /** False when the database is unreachable or has not been migrated. */
  isAvailable(): Promise<boolean> {
    return this.listItems(0).then(
      () => true,
      () => false,
    );
  }
}
