import type { TaskContext } from '../../../src/inference/pool/taskContext';

export function createContext(overrides: Partial<TaskContext> = {}): TaskContext {
  const receivedAt = Date.now();
  const { signal } = new AbortController();
  return { signal, receivedAt, deadline: receivedAt + 60_000, estimatedMs: 100, ...overrides };
}
