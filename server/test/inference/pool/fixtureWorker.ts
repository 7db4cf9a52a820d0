import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createWorkerHandler } from '../../../src/inference/pool/workerHandler';
import { ServiceError } from '../../../src/serviceError';

// Files in the model directory control this worker. A task is a name, which some actions match.
export default createWorkerHandler(async ({ modelDirectory }) => {
  const hasFile = (name: string) => existsSync(join(modelDirectory, name));
  if (hasFile('throw-on-load')) throw new Error('The model is corrupt.');
  if (hasFile('kill-on-load')) process.kill(process.pid, 'SIGKILL');

  const taskNames: string[] = [];
  return async (name: string) => {
    taskNames.push(name);
    if (name === 'kill') process.kill(process.pid, 'SIGKILL');
    if (name === 'refuse') throw new ServiceError('invalid_audio', 'Refused.');
    if (name === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
    while (name === 'block' && !hasFile('unblock')) await sleep(10);
    return { pid: process.pid, taskNames };
  };
});
