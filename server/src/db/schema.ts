import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const feedbackTable = pgTable(
  'feedback',
  {
    id: text('id').primaryKey(),
    text: text('text').notNull(),
    contact: text('contact'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('feedback_created_at_index').on(table.createdAt)],
);
