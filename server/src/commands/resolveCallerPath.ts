import path from 'node:path';

/** npm runs a script in the package's directory and records the caller's in INIT_CWD. */
export const resolveCallerPath = (text: string): string =>
  path.resolve(process.env.INIT_CWD ?? '', text);
