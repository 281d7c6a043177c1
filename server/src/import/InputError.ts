type InputLocation = { filePath: string; lineNumber?: number };

/** A fault in an input file that the maintainer can fix. Commands print it without a stack trace. */
export class InputError extends Error {
  constructor({ filePath, lineNumber }: InputLocation, cause: string) {
    super(`${filePath}${lineNumber === undefined ? '' : `:${lineNumber}`}: ${cause}`);
    this.name = 'InputError';
  }
}
