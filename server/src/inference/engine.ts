import type { TaskContext } from './pool/taskContext';

/** A loaded model that runs tasks on behalf of requests. */
export interface Engine<Task, Result> {
  /** The name that /health reports. */
  model: string;
  isReady(): boolean;
  run(task: Task, context: TaskContext): Promise<Result>;
  close(): Promise<void>;
}
