import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { InputError } from '../import/InputError.ts';

export const MAX_CONCURRENT_REQUESTS = 4;
const MAX_RETRY_AFTER_SECONDS = 300;

export type FetcherOptions = {
  requestsPerSecond: number;
  retryCount: number;
  /** The delay before the first retry. It doubles for each later one. */
  retryDelayMs: number;
  /** For one whole response. */
  timeoutMs: number;
  onProgress: (message: string) => void;
};

type FetchRequest<Result> = {
  url: string;
  maxBytes: number;
  /** Throws an `InputError` to refuse the body, which is then requested again. */
  parseBody: (bytes: Buffer) => Result;
};

/** Rejects with an `InputError` that names the URL and the cause. */
export type Fetcher = <Result>(request: FetchRequest<Result>) => Promise<Result>;

class ResponseError extends InputError {
  readonly isRetryable: boolean;
  readonly retryAfterSeconds: number;

  constructor(url: string, cause: string, isRetryable: boolean, retryAfterSeconds = 0) {
    super({ filePath: url }, cause);
    this.isRetryable = isRetryable;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const readBody = async (url: string, response: Response, maxBytes: number): Promise<Buffer> => {
  const { ok, status, headers, body } = response;
  if (!ok) {
    await body?.cancel();
    const isRetryable = status >= 500 || status === 408 || status === 429;
    const retryAfterSeconds = Number(headers.get('retry-after')) || 0;
    throw new ResponseError(url, `HTTP status ${status}`, isRetryable, retryAfterSeconds);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new ResponseError(url, `the response exceeds the limit of ${maxBytes} bytes`, false);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
};

const fetchBytes = async (url: string, maxBytes: number, timeoutMs: number): Promise<Buffer> => {
  try {
    const response = await fetch(url, {
      headers: { 'user-agent': 'noticlair-download' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    return await readBody(url, response, maxBytes);
  } catch (error) {
    if (error instanceof ResponseError) {
      throw error;
    }
    const { name, message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
    const description =
      name === 'TimeoutError'
        ? `timeout after ${timeoutMs} ms`
        : `connection failed or was cut (${cause?.message || cause?.code || message})`;
    throw new ResponseError(url, description, true);
  }
};

/** All requests of one fetcher, retries included, share one rate limit. */
export const createFetcher = (options: FetcherOptions): Fetcher => {
  const { requestsPerSecond, retryCount, retryDelayMs, timeoutMs, onProgress } = options;
  const queue = new PQueue({
    concurrency: MAX_CONCURRENT_REQUESTS,
    interval: 1000 / requestsPerSecond,
    intervalCap: 1,
  });

  const shouldRetry = async ({ error }: { error: Error }): Promise<boolean> => {
    if (error instanceof ResponseError ? !error.isRetryable : !(error instanceof InputError)) {
      return false;
    }
    onProgress(`Retrying ${error.message}`);
    if (error instanceof ResponseError && error.retryAfterSeconds > 0) {
      const delayMs = 1000 * Math.min(error.retryAfterSeconds, MAX_RETRY_AFTER_SECONDS);
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    return true;
  };

  return ({ url, maxBytes, parseBody }) =>
    pRetry(async () => parseBody(await queue.add(() => fetchBytes(url, maxBytes, timeoutMs))), {
      retries: retryCount,
      minTimeout: retryDelayMs,
      shouldRetry,
    });
};
