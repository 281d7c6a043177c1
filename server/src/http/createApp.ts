import express, { type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { ServerSettings } from '../settings.ts';
import type { CatalogStore } from './createCatalogStore.ts';
import { createErrorHandler } from './createErrorHandler.ts';
import { createRequestLogger } from './createRequestLogger.ts';
import { createRouter } from './createRouter.ts';
import { HttpError } from './HttpError.ts';

export const createApp = (
  store: CatalogStore,
  logger: Logger,
  settings: ServerSettings,
): Express => {
  const limitRate = rateLimit({
    windowMs: 60_000,
    limit: settings.RATE_LIMIT_PER_MINUTE,
    legacyHeaders: false,
    // The library's configuration checks print the client's address.
    validate: false,
    handler: (_request, response, next) => {
      response.set('Retry-After', '60');
      next(new HttpError(429, 'Too many requests from this address.'));
    },
  });

  return express()
    .set('trust proxy', settings.TRUSTED_PROXY_COUNT)
    .use(createRequestLogger(logger))
    .use(
      helmet({
        contentSecurityPolicy: {
          useDefaults: false,
          directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
        },
      }),
    )
    .use(createRouter(store, limitRate))
    .use(() => {
      throw new HttpError(404, 'No such route.');
    })
    .use(createErrorHandler(logger));
};
