import { isAscii, isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { InputError } from '../InputError.ts';

export type SourceEncoding = 'utf-8' | 'windows-1252';

const MEBIBYTE = 1024 * 1024;
export const MAX_SOURCE_FILE_BYTES = 64 * MEBIBYTE;

// Any bytes decode as Windows-1252, but French text in that encoding is never valid UTF-8.
const matchesEncoding = (bytes: Buffer, encoding: SourceEncoding): boolean =>
  !bytes.includes(0) && (encoding === 'utf-8' ? isUtf8(bytes) : isAscii(bytes) || !isUtf8(bytes));

const findMisencodedLineNumber = (bytes: Buffer, encoding: SourceEncoding): number =>
  bytes
    .toString('latin1')
    .split('\n')
    .findIndex(line => !matchesEncoding(Buffer.from(line, 'latin1'), encoding)) + 1;

/** Decodes a source file, and throws if it is empty, HTML or in another encoding. */
export const decodeSourceText = (
  bytes: Buffer,
  filePath: string,
  encoding: SourceEncoding,
): string => {
  const text = iconv.decode(bytes, encoding);
  if (!/\S/.test(text)) {
    throw new InputError({ filePath }, 'the file is empty');
  }
  if (/^\s*</.test(text)) {
    throw new InputError({ filePath, lineNumber: 1 }, 'the file is an HTML page, not data');
  }
  if (!matchesEncoding(bytes, encoding)) {
    throw new InputError(
      { filePath, lineNumber: findMisencodedLineNumber(bytes, encoding) },
      `wrong encoding: expected ${encoding}; use the file as published, without saving it again`,
    );
  }
  return text;
};

export const readSourceBytes = async (filePath: string): Promise<Buffer> => {
  try {
    const { size } = await stat(filePath);
    if (size <= MAX_SOURCE_FILE_BYTES) {
      return await readFile(filePath);
    }
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new InputError(
      { filePath },
      code === 'ENOENT' ? 'the file is missing' : `the file is unreadable (${code})`,
    );
  }
  throw new InputError(
    { filePath },
    `the file exceeds the size limit of ${MAX_SOURCE_FILE_BYTES / MEBIBYTE} MiB`,
  );
};
