/** Scheduling data of one request. Pass the same object with each of the request's tasks. */
export interface TaskContext {
  /** Aborts when the client has disconnected or `deadline` has passed. */
  signal: AbortSignal;
  /** Milliseconds since the epoch. */
  deadline: number;
  /** Approximate worker time of the whole request, which decides priority and admission. */
  estimatedMs: number;
  /** No user waits for the result, so the request yields to others and is refused first. */
  isBackground?: boolean;
}
