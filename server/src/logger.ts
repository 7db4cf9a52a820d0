import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/** Log an error under the key `cause`, whose serializer omits anything that can hold user data. */
export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { cause: serializeError } }, destination);
}

/** Messages are omitted: Drizzle's quote query parameters, and JSON.parse quotes its input. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const code = 'code' in error ? error.code : undefined;
  return {
    name: error.name,
    code,
    frames: getStackFrames(error),
    cause: serializeError(error.cause),
  };
}

function getStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose own lines can imitate frames.
  const messageIndex = stack.indexOf(message);
  if (messageIndex < 0) return [];
  return stack.slice(messageIndex + message.length).match(/(?<=^ {4}at ).+/gm) ?? [];
}
