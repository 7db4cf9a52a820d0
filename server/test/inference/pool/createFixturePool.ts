import { join } from 'node:path';
import { WorkerPool, type WorkerPoolOptions } from '../../../src/inference/pool/workerPool';

export function createFixturePool(directory: string, overrides?: Partial<WorkerPoolOptions>) {
  return new WorkerPool<string, { pid: number; taskNames: string[] }>({
    workerFile: join(import.meta.dirname, 'fixtureWorker.ts'),
    workerOptions: {
      modelDirectory: directory,
      cacheDirectory: directory,
      threadCount: 1,
      weightFormat: 'quantized',
      adapterPath: null,
    },
    workerCount: 1,
    maxQueueLength: 4,
    onWorkerError: () => {},
    ...overrides,
  });
}
