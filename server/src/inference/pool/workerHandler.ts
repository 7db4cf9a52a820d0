import { ServiceError, type ErrorCode } from '../../serviceError';
import type { WeightFormat } from '../onnx/weightFormat';

export interface WorkerOptions {
  /** The engine's own subdirectory of MODEL_DIRECTORY. */
  modelDirectory: string;
  cacheDirectory: string;
  threadCount: number;
  weightFormat: WeightFormat;
  /** The low-rank adapter of the translation model, or null for the base model. */
  adapterPath: string | null;
}

export type WorkerRequest<Task> = { options: WorkerOptions } | { task: Task };

export interface WorkerFailure {
  code?: ErrorCode;
  name: string;
  message: string;
  stack?: string;
}

/** Failures travel as values, so a rejection from tinypool always means that the process died. */
export type WorkerResponse<Result> = { result: Result } | { failure: WorkerFailure };

type TaskRunner<Task, Result> = (task: Task) => Result | Promise<Result>;

/** Creates a worker file's default export. `loadTaskRunner` runs once in each child process. */
export function createWorkerHandler<Task, Result>(
  loadTaskRunner: (options: WorkerOptions) => Promise<TaskRunner<Task, Result>>,
): (request: WorkerRequest<Task>) => Promise<WorkerResponse<Result | null>> {
  // Terminals and systemd signal the whole process group. Workers must outlive the parent's drain.
  process.on('SIGINT', () => {}).on('SIGTERM', () => {});

  let runTask: TaskRunner<Task, Result>;
  return async (request) => {
    try {
      if ('task' in request) return { result: await runTask(request.task) };
      runTask = await loadTaskRunner(request.options);
      return { result: null };
    } catch (error) {
      return { failure: serializeFailure(error) };
    }
  };
}

function serializeFailure(error: unknown): WorkerFailure {
  const { name, message, stack } = error instanceof Error ? error : new Error(String(error));
  return { code: error instanceof ServiceError ? error.code : undefined, name, message, stack };
}
