import type { TaskContext } from '../../../src/inference/pool/taskContext';

export function createContext(overrides: Partial<TaskContext> = {}): TaskContext {
  const { signal } = new AbortController();
  return { signal, deadline: Date.now() + 60_000, estimatedMs: 100, ...overrides };
}
