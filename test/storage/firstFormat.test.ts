import { feedbackRepository } from '@/screens/feedback/feedbackQueue';
import { verifyPin } from '@/screens/account/pinLock';
import { exerciseResultRepository } from '@/screens/pinyin/exercises/exerciseResults';
import { historyRepository } from '@/storage/history';
import { photoJobRepository } from '@/storage/photoJobs';
import { getSettings, loadSettings, updateSettings } from '@/storage/settings';
import { checkInRepository, wordProgressRepository } from '@/storage/study';

import fixture from './firstFormat.json';
import { storeFirstFormatFixture } from './storeFirstFormatFixture';

beforeEach(storeFirstFormatFixture);

test('the settings of format 1 open whole', async () => {
  await loadSettings();
  expect(getSettings()).toMatchObject(fixture.settings.data);
});

test('a PIN stored in format 1 still unlocks the app', async () => {
  await loadSettings();
  await updateSettings({ lockUntil: null });
  expect(await verifyPin('1234')).toBe(true);
});

test.each([
  { name: 'history', repository: historyRepository },
  { name: 'photoJobs', repository: photoJobRepository },
  { name: 'wordProgress', repository: wordProgressRepository },
  { name: 'checkIns', repository: checkInRepository },
  { name: 'exerciseResults', repository: exerciseResultRepository },
  { name: 'feedback', repository: feedbackRepository },
])('the $name records of format 1 open whole', async ({ name, repository }) => {
  const expectedRecords = Object.entries(fixture)
    .filter(([key]) => key.startsWith(`${name}/`))
    .map(([, { data }]) => data);
  await repository.loadRecords();
  expect(expectedRecords).not.toEqual([]);
  expect([...repository.store.getState().records.values()]).toMatchObject(expectedRecords);
});
