/** An error whose message is safe to send as the problem's `detail`. */
export class HttpError extends Error {
  override name = 'HttpError';

  constructor(
    readonly status: number,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(detail, options);
  }
}
