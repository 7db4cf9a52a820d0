import { setTimeout as sleep } from 'node:timers/promises';
import { ServiceError } from '../../serviceError';
import type { TaskContext } from './taskContext';
import { TaskQueue } from './taskQueue';
import type { WorkerOptions } from './workerHandler';
import { WorkerProcess } from './workerProcess';

/** Killing a worker costs a model reload, so a task may overrun its deadline by this much. */
const DEADLINE_GRACE_MS = 10_000;
const RESTART_DELAY_MS = 1000;

export interface WorkerPoolOptions {
  workerFile: string;
  workerOptions: WorkerOptions;
  workerCount: number;
  maxQueueLength: number;
  onWorkerError: (error: unknown) => void;
}

interface PendingTask<Task, Result> {
  task: Task;
  context: TaskContext;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Runs tasks in child processes, one at a time in each, and replaces a process that dies. */
export class WorkerPool<Task, Result> {
  private readonly queue: TaskQueue<PendingTask<Task, Result>>;
  private readonly workers = new Set<WorkerProcess<Task, Result>>();
  private readonly loadedWorkers = new Set<WorkerProcess<Task, Result>>();
  private readonly runningTasks = new Map<WorkerProcess<Task, Result>, PendingTask<Task, Result>>();
  private isClosed = false;

  constructor(private readonly options: WorkerPoolOptions) {
    this.queue = new TaskQueue(options.maxQueueLength, options.workerCount);
  }

  get isReady(): boolean {
    return this.loadedWorkers.size > 0;
  }

  /** Loads the workers one after another, so that only the first converts uncached graphs. */
  async start(): Promise<void> {
    try {
      for (let index = 0; index < this.options.workerCount; index++) await this.addWorker();
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  /** An abort rejects at once and removes a queued task; a running task is left to finish. */
  async run(task: Task, context: TaskContext): Promise<Result> {
    const { signal } = context;
    signal.throwIfAborted();
    let handleAbort = (): void => {};
    return new Promise<Result>((resolve, reject) => {
      const pendingTask = { task, context, resolve, reject };
      this.queue.push(pendingTask, [...this.runningTasks.values()]);
      handleAbort = () => {
        this.queue.remove(pendingTask);
        reject(signal.reason);
      };
      signal.addEventListener('abort', handleAbort);
      this.dispatchTasks();
    }).finally(() => signal.removeEventListener('abort', handleAbort));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.loadedWorkers.clear();
    for (const { reject } of this.queue.removeAll()) {
      reject(new ServiceError('server_busy', 'The server is shutting down.'));
    }
    await Promise.all([...this.workers].map((worker) => worker.terminate()));
  }

  private async addWorker(): Promise<void> {
    const worker: WorkerProcess<Task, Result> = new WorkerProcess(this.options.workerFile, () => {
      this.workers.delete(worker);
      if (this.loadedWorkers.delete(worker)) void this.replaceWorker();
    });
    this.workers.add(worker);
    try {
      await worker.load(this.options.workerOptions);
    } catch (error) {
      await worker.terminate();
      this.workers.delete(worker);
      throw error;
    }
    this.loadedWorkers.add(worker);
    this.dispatchTasks();
  }

  private async replaceWorker(): Promise<void> {
    this.options.onWorkerError(new Error('The worker process exited.'));
    while (!this.isClosed) {
      try {
        return await this.addWorker();
      } catch (error) {
        if (!this.isClosed) this.options.onWorkerError(error);
        await sleep(RESTART_DELAY_MS);
      }
    }
  }

  private dispatchTasks(): void {
    for (const worker of this.loadedWorkers) {
      const pendingTask = this.runningTasks.has(worker) ? undefined : this.queue.shift();
      if (pendingTask) void this.runTask(worker, pendingTask);
    }
  }

  private async runTask(
    worker: WorkerProcess<Task, Result>,
    pendingTask: PendingTask<Task, Result>,
  ): Promise<void> {
    const { task, context, resolve, reject } = pendingTask;
    this.runningTasks.set(worker, pendingTask);
    await worker.run(task, context.deadline - Date.now() + DEADLINE_GRACE_MS).then(resolve, reject);
    // The caller may queue its next task first. Otherwise a long request would take the worker
    // between every two tasks of a short one.
    setImmediate(() => {
      this.runningTasks.delete(worker);
      this.dispatchTasks();
    });
  }
}
