import { beforeEach, expect, it, vi } from 'vitest';
import type { TaskContext } from '../../../src/inference/pool/taskContext';
import { TaskQueue } from '../../../src/inference/pool/taskQueue';
import { createContext } from './createContext';

// Two of these fit within the default deadline of a context, and three do not.
const LONG_REQUEST = { estimatedMs: 22_000 };

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function createEntry(overrides?: Partial<TaskContext>) {
  return { context: createContext(overrides) };
}

function createQueue(entries: { context: TaskContext }[], { maxLength = 8, workerCount = 1 } = {}) {
  const queue = new TaskQueue(maxLength, workerCount);
  for (const entry of entries) queue.push(entry, []);
  return queue;
}

it('returns a short request before an earlier long one', () => {
  const entries = [createEntry(LONG_REQUEST), createEntry()];
  expect(createQueue(entries).shift()).toBe(entries[1]);
});

it('returns a longer request first once it has waited several times its duration', () => {
  const longerEntry = createEntry({ estimatedMs: 1000 });
  const queue = createQueue([longerEntry]);
  vi.advanceTimersByTime(5000);
  queue.push(createEntry(), []);
  expect(queue.shift()).toBe(longerEntry);
});

it('returns a request before an earlier background one', () => {
  const entries = [createEntry({ isBackground: true }), createEntry({ estimatedMs: 1000 })];
  expect(createQueue(entries).shift()).toBe(entries[1]);
});

it('refuses a background request while the queue still has room for others', () => {
  const queue = createQueue([createEntry(), createEntry()]);
  expect(() => queue.push(createEntry({ isBackground: true }), [])).toThrow('queue is full');
});

it('refuses a long request that the backlog would delay beyond its deadline', () => {
  const queue = createQueue([createEntry(LONG_REQUEST)]);
  const runningEntry = createEntry(LONG_REQUEST);
  expect(() => queue.push(createEntry(LONG_REQUEST), [runningEntry])).toThrow('queue is full');
});

it('refuses a request while a short one has been waiting for many seconds', () => {
  const queue = createQueue([createEntry()]);
  vi.advanceTimersByTime(10_000);
  expect(() => queue.push(createEntry(), [])).toThrow('queue is full');
});

it('divides the backlog among the workers', () => {
  const entries = Array.from({ length: 3 }, () => createEntry(LONG_REQUEST));
  expect(createQueue(entries, { workerCount: 2 }).removeAll()).toHaveLength(3);
});

it('admits a short request while long ones fill the backlog', () => {
  const entries = [createEntry(LONG_REQUEST), createEntry(LONG_REQUEST), createEntry()];
  expect(createQueue(entries).shift()).toBe(entries[2]);
});

it('accepts the next task of an admitted request when the queue is full', () => {
  const admittedEntry = createEntry();
  const queue = createQueue([admittedEntry], { maxLength: 1 });
  queue.shift();
  queue.push(createEntry(), []);
  queue.push({ context: admittedEntry.context }, []);
  expect(queue.removeAll()).toHaveLength(2);
});
