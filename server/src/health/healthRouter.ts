import { Router } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Engines } from '../engines';
import type { FeedbackRepository } from '../feedback/feedbackRepository';
import type { HealthResponse } from './healthSchema';

// A database that does not answer must not make a load balancer's probe time out.
const DATABASE_TIMEOUT_MS = 500;

export function createHealthRouter(engines: Engines, repository: FeedbackRepository): Router {
  return Router().get('/health', async (_request, response) => {
    const hasDatabase = await Promise.race([repository.isAvailable(), sleep(DATABASE_TIMEOUT_MS)]);
    const health: HealthResponse = { engines: {}, database: hasDatabase ? 'ready' : 'unavailable' };
    for (const [name, engine] of Object.entries(engines)) {
      health.engines[name] = { model: engine.model, state: engine.isReady() ? 'ready' : 'loading' };
    }
    const isReady = Object.values(engines).every((engine) => engine.isReady());
    response.status(isReady ? 200 : 503).json(health);
  });
}
