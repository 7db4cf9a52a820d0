import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { ERROR_CODES, ServiceError, type ErrorCode } from '../serviceError';

const RETRY_AFTER_SECONDS = 2;

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_audio: 422,
  audio_too_long: 422,
  invalid_image: 422,
  rate_limited: 429,
  internal_error: 500,
  server_busy: 503,
  deadline_exceeded: 503,
  database_unavailable: 503,
};

export const errorResponseSchema = z
  .object({ error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

function convertToServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) return error;
  return new ServiceError('internal_error', 'The request could not be processed.', {
    cause: error,
  });
}

export const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(new Error('A handler failed after sending its headers.'));
  const { code, message, cause } = convertToServiceError(error);
  const status = STATUS_BY_CODE[code];
  response.locals.logFields = { errorCode: code, cause: status >= 500 ? cause : undefined };
  if (status === 503) response.set('Retry-After', String(RETRY_AFTER_SECONDS));
  response.status(status).json({ error: { code, message } });
};
