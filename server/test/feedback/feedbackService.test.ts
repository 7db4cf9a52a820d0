import { expect, it, onTestFinished, vi } from 'vitest';
import { scheduleFeedbackDeletion } from '../../src/feedback/feedbackService';
import { createLogger } from '../../src/logger';
import { createTestDatabase } from '../support/createTestDatabase';
import { startTestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

const HOUR_MS = 3_600_000;

function createItem(id: string, ageHours: number) {
  return { id, text: 'Thanks', createdAt: new Date(Date.now() - ageHours * HOUR_MS) };
}

it('deletes feedback of 90 days at start, and keeps newer feedback', async () => {
  const { databaseUrl, repository } = await createTestDatabase();
  await repository.insertItem(createItem('expired', 90 * 24));
  await repository.insertItem(createItem('current', 89 * 24));
  await startTestServer({ config: { databaseUrl } });
  await waitUntil(async () => (await repository.listItems(10)).length < 2);
  expect(await repository.listItems(10)).toMatchObject([{ id: 'current' }]);
});

it('retries an hour after a failed deletion', async () => {
  const { repository } = await createTestDatabase();
  await repository.insertItem(createItem('expired', 90 * 24));
  const deleteItems = vi.spyOn(repository, 'deleteItemsBefore').mockRejectedValueOnce(new Error());
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  onTestFinished(scheduleFeedbackDeletion(repository, createLogger('silent')));

  vi.advanceTimersByTime(HOUR_MS);
  await deleteItems.mock.results[1].value;
  expect(await repository.listItems(10)).toEqual([]);
});
