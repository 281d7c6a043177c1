import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import type { Problem } from './apiSchemas.ts';
import { HttpError } from './HttpError.ts';

const RETRY_AFTER_SECONDS = '5';

const toHttpError = (error: unknown): HttpError => {
  if (error instanceof HttpError) {
    return error;
  }
  return error instanceof URIError
    ? new HttpError(400, 'The path has malformed percent-encoding.')
    : new HttpError(500, 'The server failed to handle the request.', { cause: error });
};

/** Omits the message, which may quote a URL, a query parameter or an address. */
const describeError = ({ name, code, stack = '' }: NodeJS.ErrnoException) => ({
  name,
  code,
  frames: stack.match(/(?<=^ {4}at ).*/gm),
});

export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  // Express recognises an error handler by its four parameters.
  (error, _request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      response.destroy();
      return;
    }
    const { status, message, cause } = toHttpError(error);
    if (cause instanceof Error) {
      logger.error({ error: describeError(cause) }, message);
    }
    if (status === 503) {
      response.set('Retry-After', RETRY_AFTER_SECONDS);
    }
    const problem: Problem = {
      type: 'about:blank',
      title: STATUS_CODES[status] ?? 'Error',
      status,
      detail: message,
    };
    response.status(status).set('Cache-Control', 'no-store').type('application/problem+json');
    response.json(problem);
  };
