/** A failure that the maintainer can act on. Commands print its message without a stack trace. */
export class CommandError extends Error {
  override name = 'CommandError';
}
