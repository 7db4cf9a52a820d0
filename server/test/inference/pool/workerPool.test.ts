import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ServiceError } from '../../../src/serviceError';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';
import { waitUntil } from '../../support/waitUntil';
import { createContext } from './createContext';
import { createFixturePool } from './createFixturePool';

function createPool(overrides = {}) {
  const directory = createTemporaryDirectory();
  const onWorkerError = vi.fn();
  const pool = createFixturePool(directory, { onWorkerError, ...overrides });
  onTestFinished(() => pool.close());
  return {
    pool,
    onWorkerError,
    runTask: (name: string, context = createContext()) => pool.run(name, context),
    createFile: (name: string) => writeFileSync(join(directory, name), ''),
    removeFile: (name: string) => rmSync(join(directory, name)),
  };
}

async function startPool(overrides = {}) {
  const fixture = createPool(overrides);
  await fixture.pool.start();
  return fixture;
}

it('runs concurrent tasks in separate child processes', async () => {
  const { runTask } = await startPool({ workerCount: 2 });
  const results = await Promise.all([runTask('first'), runTask('second')]);
  expect(new Set([process.pid, ...results.map(({ pid }) => pid)]).size).toBe(3);
});

it('fails to start with the message of a loading error', async () => {
  const { pool, createFile } = createPool();
  createFile('throw-on-load');
  await expect(pool.start()).rejects.toThrow('The model is corrupt.');
});

it("restores a worker's ServiceError", async () => {
  const { runTask } = await startPool();
  await expect(runTask('refuse')).rejects.toStrictEqual(
    new ServiceError('invalid_audio', 'Refused.'),
  );
});

it('keeps the process after a task throws', async () => {
  const { runTask } = await startPool();
  await Promise.allSettled([runTask('refuse')]);
  expect((await runTask('next')).taskNames).toEqual(['refuse', 'next']);
});

it('refuses a task when the queue is full and finishes the accepted ones', async () => {
  const { runTask, createFile } = await startPool({ maxQueueLength: 1 });
  const acceptedTasks = Promise.all([runTask('block'), runTask('queued')]);
  await expect(runTask('refused')).rejects.toMatchObject({ code: 'server_busy' });
  createFile('unblock');
  expect((await acceptedTasks)[1].taskNames).toEqual(['block', 'queued']);
});

it('runs all tasks of a short request before the next task of a long one', async () => {
  const { runTask } = await startPool();
  async function runRequest(name: string, estimatedMs: number) {
    const context = createContext({ estimatedMs });
    await runTask(`${name} 1`, context);
    return runTask(`${name} 2`, context);
  }
  const [{ taskNames }] = await Promise.all([runRequest('long', 8000), runRequest('short', 100)]);
  expect(taskNames).toEqual(['long 1', 'short 1', 'short 2', 'long 2']);
});

/** Aborts one running and one queued task. */
async function startPoolAndAbortTasks() {
  const fixture = await startPool();
  const controller = new AbortController();
  const tasks = ['block', 'queued'].map((name) =>
    fixture.runTask(name, createContext({ signal: controller.signal })),
  );
  controller.abort('disconnected');
  const outcomes = await Promise.allSettled(tasks);
  fixture.createFile('unblock');
  return { ...fixture, outcomes };
}

it('rejects aborted tasks without waiting for the worker', async () => {
  const { outcomes } = await startPoolAndAbortTasks();
  expect(outcomes).toEqual(Array(2).fill({ status: 'rejected', reason: 'disconnected' }));
});

it('does not run an aborted queued task', async () => {
  const { runTask } = await startPoolAndAbortTasks();
  expect((await runTask('next')).taskNames).toEqual(['block', 'next']);
});

it('fails only the running task when its worker is killed', async () => {
  const { runTask } = await startPool();
  const [killedTask, queuedTask] = [runTask('kill'), runTask('queued')];
  await expect(killedTask).rejects.toThrow('The worker process exited.');
  expect((await queuedTask).taskNames).toEqual(['queued']);
});

it('replaces a worker that is killed while idle', async () => {
  const { runTask, onWorkerError } = await startPool();
  const { pid } = await runTask('first');
  process.kill(pid, 'SIGKILL');
  await waitUntil(() => onWorkerError.mock.calls.length > 0);
  expect((await runTask('second')).pid).not.toBe(pid);
});

it('keeps replacing a worker whose replacements die while loading', async () => {
  const { pool, runTask, onWorkerError, createFile, removeFile } = await startPool();
  createFile('kill-on-load');
  await expect(runTask('kill')).rejects.toThrow();
  await waitUntil(() => onWorkerError.mock.calls.length >= 2);
  expect(pool.isReady).toBe(false);
  removeFile('kill-on-load');
  expect((await runTask('next')).taskNames).toEqual(['next']);
});

it('replaces a worker that hangs beyond the deadline and its grace period', async () => {
  const { runTask } = await startPool();
  const context = createContext({ deadline: Date.now() - 9900 });
  await expect(runTask('hang', context)).rejects.toThrow('The worker process exited.');
  expect((await runTask('next')).taskNames).toEqual(['next']);
});

it('keeps a worker that receives SIGTERM with its process group', async () => {
  const { runTask } = await startPool();
  process.kill((await runTask('first')).pid, 'SIGTERM');
  expect((await runTask('second')).taskNames).toEqual(['first', 'second']);
});

it('leaves no process after closing', async () => {
  const { pool, runTask } = await startPool();
  const { pid } = await runTask('first');
  await pool.close();
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});
