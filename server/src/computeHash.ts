import { createHash } from 'node:crypto';

/** Returns the SHA-256 of the concatenated `parts`, in lower-case hexadecimal. */
export const computeHash = (...parts: (string | Uint8Array)[]): string =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('hex');
