import { photoJobRepository } from '@/storage/photoJobs';

import { createFakeAdapters } from '../../test/fakeAdapters';
import { cancelPhotoJob, createPhotoJob, runPhotoJob } from './photoJobs';

test('a job that was started twice stays cancelled', async () => {
  const { api, files } = createFakeAdapters();
  const job = createPhotoJob(files, { uri: 'file:///cache/1.jpg', width: 4, height: 3 }, 'lab');
  const runs = [runPhotoJob(api, files, job), runPhotoJob(api, files, job)];
  cancelPhotoJob(job);
  await Promise.all(runs);
  expect(photoJobRepository.store.getState().records.get(job.id)?.status).toBe('failed');
});
