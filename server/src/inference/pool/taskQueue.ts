import { ServiceError } from '../../serviceError';
import type { TaskContext } from './taskContext';

/** A request yields to later, shorter ones for this multiple of its own estimated duration. */
const YIELD_FACTOR = 4;
/** A background request also yields for this long. */
const BACKGROUND_DELAY_MS = 10_000;
/** A background request is admitted only while the queue is at most this full. */
const BACKGROUND_SHARE = 0.25;
/** A queue that is this far behind its estimates, as on a slow machine, admits no new request. */
const MAX_OVERDUE_MS = 5000;

/** A bounded queue that runs short requests first and ages long ones, so that none starves. */
export class TaskQueue<Entry extends { context: TaskContext }> {
  private entries: Entry[] = [];
  private readonly admissionTimes = new WeakMap<TaskContext, number>();

  constructor(
    private readonly maxLength: number,
    private readonly workerCount: number,
  ) {}

  /** Only a request's first task can be refused, so no finished work is discarded. */
  push(entry: Entry, runningEntries: Entry[]): void {
    const { context } = entry;
    if (!this.admissionTimes.has(context)) {
      if (!this.hasCapacity(context, runningEntries)) {
        throw new ServiceError('server_busy', 'The task queue is full.');
      }
      this.admissionTimes.set(context, Date.now());
    }
    this.entries.push(entry);
    this.entries.sort(
      (left, right) => this.getDueTime(left.context) - this.getDueTime(right.context),
    );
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
    const maxLength = this.maxLength * (context.isBackground ? BACKGROUND_SHARE : 1);
    if (this.entries.length >= maxLength) return false;
    const [nextEntry] = this.entries;
    if (nextEntry && Date.now() > this.getDueTime(nextEntry.context) + MAX_OVERDUE_MS) return false;
    const backlogMs = [...runningEntries, ...this.entries]
      .filter((other) => this.getDueTime(other.context) <= this.getDueTime(context))
      .reduce((total, other) => total + other.context.estimatedMs, 0);
    const finishTime = Date.now() + backlogMs / this.workerCount + context.estimatedMs;
    return backlogMs === 0 || finishTime <= context.deadline;
  }

  /** Counted from admission to this queue, so time spent in another engine gives no priority. */
  private getDueTime(context: TaskContext): number {
    const delayMs =
      YIELD_FACTOR * context.estimatedMs + (context.isBackground ? BACKGROUND_DELAY_MS : 0);
    return (this.admissionTimes.get(context) ?? Date.now()) + delayMs;
  }
}
