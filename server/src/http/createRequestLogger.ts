import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern, never the URL, address or headers: a leaflet's URL names a medication. */
export const createRequestLogger =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      logger.info({
        method: request.method,
        route: request.route?.path ?? 'unmatched',
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
