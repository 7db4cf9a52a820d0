import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorResponseSchema } from './errors';

/** Documents the file field of a multipart body. */
export const fileSchema = z.string().meta({ format: 'binary' });

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

export function describePostRoute(route: {
  path: string;
  summary: string;
  mediaType: 'application/json' | 'multipart/form-data';
  requestSchema: z.ZodType;
  responseSchema: z.ZodType;
}): RouteConfig {
  return {
    method: 'post',
    path: route.path,
    summary: route.summary,
    request: {
      body: { required: true, content: { [route.mediaType]: { schema: route.requestSchema } } },
    },
    responses: {
      200: describeJsonResponse('Success.', route.responseSchema),
      default: describeJsonResponse('Failure. 429 and 503 carry Retry-After.', errorResponseSchema),
    },
  };
}
