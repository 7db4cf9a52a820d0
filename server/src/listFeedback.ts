import { parseArgs } from 'node:util';
import { parseConfig } from './config';
import { runWithDatabase } from './db/database';
import { FeedbackRepository } from './feedback/feedbackRepository';
import { formatFeedbackItem } from './feedback/formatFeedbackItem';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const { limit } = parseArgs({ options: { limit: { type: 'string', default: '1000' } } }).values;
  if (!/^\d+$/.test(limit)) throw new Error(`Expected an integer for --limit, got "${limit}".`);
  const items = await runWithDatabase(parseConfig(process.env).databaseUrl, (database) =>
    new FeedbackRepository(database).listItems(Number(limit)),
  );
  for (const item of items) console.log(formatFeedbackItem(item));
  if (items.length === Number(limit)) console.error(`Stopped at --limit ${limit}.`);
});
