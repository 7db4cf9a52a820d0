import { ServiceError } from '../../serviceError';
import type { TaskContext } from './taskContext';

/** A request yields to later, shorter ones for this multiple of its own estimated duration. */
const YIELD_FACTOR = 4;
/** A queue that is this far behind its estimates, as on a slow machine, admits no new request. */
const MAX_OVERDUE_MS = 5000;

/** A bounded queue that runs short requests first and ages long ones, so that none starves. */
export class TaskQueue<Entry extends { context: TaskContext }> {
  private entries: Entry[] = [];
  private readonly admittedContexts = new WeakSet<TaskContext>();

  constructor(
    private readonly maxLength: number,
    private readonly workerCount: number,
  ) {}

  /** Only a request's first task can be refused, so no finished work is discarded. */
  push(entry: Entry, runningEntries: Entry[]): void {
    const { context } = entry;
    if (!this.admittedContexts.has(context) && !this.hasCapacity(context, runningEntries)) {
      throw new ServiceError('server_busy', 'The task queue is full.');
    }
    this.admittedContexts.add(context);
    this.entries.push(entry);
    this.entries.sort((left, right) => getDueTime(left.context) - getDueTime(right.context));
  }

  shift(): Entry | undefined {
    return this.entries.shift();
  }

  remove(entry: Entry): void {
    this.entries = this.entries.filter((other) => other !== entry);
  }

  removeAll(): Entry[] {
    return this.entries.splice(0);
  }

  private hasCapacity(context: TaskContext, runningEntries: Entry[]): boolean {
    if (this.entries.length >= this.maxLength) return false;
    const [nextEntry] = this.entries;
    if (nextEntry && Date.now() > getDueTime(nextEntry.context) + MAX_OVERDUE_MS) return false;
    const backlogMs = [...runningEntries, ...this.entries]
      .filter((other) => getDueTime(other.context) <= getDueTime(context))
      .reduce((total, other) => total + other.context.estimatedMs, 0);
    const finishTime = Date.now() + backlogMs / this.workerCount + context.estimatedMs;
    return backlogMs === 0 || finishTime <= context.deadline;
  }
}

function getDueTime(context: TaskContext): number {
  return context.receivedAt + YIELD_FACTOR * context.estimatedMs;
}
