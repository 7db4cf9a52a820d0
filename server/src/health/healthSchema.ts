import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { describeJsonResponse } from '../http/describeRoute';

const healthResponseSchema = z
  .object({
    engines: z.record(
      z.string(),
      z.object({ model: z.string(), state: z.enum(['ready', 'loading']) }),
    ),
    database: z.enum(['ready', 'unavailable']),
  })
  .meta({ id: 'HealthResponse' });

export type HealthResponse = z.infer<typeof healthResponseSchema>;

export const healthRoute: RouteConfig = {
  method: 'get',
  path: '/health',
  summary: 'Report the state of each engine and of the database',
  responses: {
    200: describeJsonResponse('Every engine is loaded.', healthResponseSchema),
    503: describeJsonResponse('An engine is reloading its models.', healthResponseSchema),
  },
};
