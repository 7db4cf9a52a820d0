import express, { type Express } from 'express';
import helmet from 'helmet';
import nocache from 'nocache';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Engines } from './engines';
import type { FeedbackRepository } from './feedback/feedbackRepository';
import { createFeedbackRouter } from './feedback/feedbackRouter';
import { createHealthRouter } from './health/healthRouter';
import { handleError } from './http/errors';
import { createRateLimiter } from './http/rateLimiter';
import { createRequestLogger } from './http/requestLogger';
import type { TaskContext } from './inference/pool/taskContext';
import { createPhotoRouter } from './photo/photoRouter';
import { ServiceError } from './serviceError';
import { createTranscriptionRouter } from './transcription/transcriptionRouter';
import { createTranslationService } from './translation/createTranslationService';
import type { PhraseTable } from './translation/phraseTable';
import { createTranslationRouter } from './translation/translationRouter';
import type { TranslationService } from './translation/translationService';

export interface AppDependencies {
  config: Config;
  logger: Logger;
  engines: Engines;
  phraseTable: PhraseTable;
  feedbackRepository: FeedbackRepository;
  /** Runs before the routes. */
  middleware?: express.RequestHandler[];
}

export function createApp(dependencies: AppDependencies): Express {
  const {
    config,
    logger,
    engines,
    phraseTable,
    feedbackRepository,
    middleware = [],
  } = dependencies;

  function bindTranslationService(context: TaskContext): TranslationService {
    return createTranslationService({
      translator: { translateBatch: (task) => engines.translation.run(task, context) },
      phraseTable,
    });
  }

  const app = express();
  app.set('trust proxy', config.trustedProxies);
  app.disable('etag');
  // Without no-store, iOS keeps responses in its URL cache, where deleting the account misses them.
  app.use(createRequestLogger(logger), helmet(), nocache(), ...middleware);
  app.use(createHealthRouter(engines, feedbackRepository));
  app.use(createRateLimiter(config.rateLimitPerMinute));
  app.use(createTranslationRouter(bindTranslationService));
  app.use(createTranscriptionRouter(engines.speech));
  app.use(createPhotoRouter(engines.photo, bindTranslationService));
  app.use(createFeedbackRouter(feedbackRepository));
  app.use(() => {
    throw new ServiceError('not_found', 'No route matches the method and path.');
  });
  app.use(handleError);
  return app;
}
