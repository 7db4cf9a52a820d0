import type { Response } from 'express';
import type { TaskContext } from '../inference/pool/taskContext';
import { ServiceError } from '../serviceError';

/** The deadline precedes the app's timeout by this much, so that the app receives the 503. */
const RESPONSE_MARGIN_MS = 1000;

interface TaskOptions extends Pick<TaskContext, 'estimatedMs' | 'isBackground'> {
  clientTimeoutMs: number;
}

export function createTaskContext(
  response: Response,
  { clientTimeoutMs, ...scheduling }: TaskOptions,
): TaskContext {
  const controller = new AbortController();
  const timeoutMs = clientTimeoutMs - RESPONSE_MARGIN_MS;
  const timer = setTimeout(() => {
    controller.abort(new ServiceError('deadline_exceeded', `No result within ${timeoutMs} ms.`));
  }, timeoutMs);

  function handleClose(): void {
    clearTimeout(timer);
    controller.abort(new ServiceError('deadline_exceeded', 'The connection is closed.'));
  }
  if (response.closed) handleClose();
  else response.once('close', handleClose);

  return { signal: controller.signal, deadline: Date.now() + timeoutMs, ...scheduling };
}
