import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs an allow-list of fields. The URL, headers and client address are never among them. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    serializers: { req: () => undefined },
    customLogLevel: (_request, response) => (response.statusCode === 500 ? 'error' : 'info'),
    customSuccessObject: (request, response, { responseTime }) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      describeRequest(request, response, responseTime),
  });
}

function describeRequest(request: Request, response: Response, durationMs: number): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.headersSent ? response.statusCode : undefined,
    durationMs,
    ...response.locals.logFields,
  };
}
