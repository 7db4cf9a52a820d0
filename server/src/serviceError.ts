export const ERROR_CODES = [
  'invalid_request',
  'not_found',
  'payload_too_large',
  'unsupported_media_type',
  'invalid_audio',
  'audio_too_long',
  'invalid_image',
  'rate_limited',
  'internal_error',
  'server_busy',
  'deadline_exceeded',
  'database_unavailable',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. `message` is sent to the client and must not quote the request. */
export class ServiceError extends Error {
  override name = 'ServiceError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
