import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import {
  type Document,
  type ErrorCode,
  isMap,
  isNode,
  isScalar,
  LineCounter,
  parseDocument,
  visit,
} from 'yaml';
import type { z } from 'zod';
import { InputError } from '../InputError.ts';

export const MAX_CONTENT_FILE_BYTES = 2 * 1024 * 1024;

const SYNTAX_HINTS: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: '; quote a value that contains ": "',
  MULTILINE_IMPLICIT_KEY: '; a key needs a colon and an ordinary space, not a no-break space',
};

const readText = async (filePath: string): Promise<string> => {
  const { size } = await stat(filePath);
  if (size > MAX_CONTENT_FILE_BYTES) {
    throw new InputError(
      { filePath },
      `the file has ${size} bytes; the limit is ${MAX_CONTENT_FILE_BYTES}`,
    );
  }
  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) {
    throw new InputError({ filePath }, 'the encoding is not UTF-8; save the file as UTF-8');
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
};

/** Returns the offset of the node at `path`, or of its nearest ancestor when it is missing. */
const findOffset = (document: Document, path: PropertyKey[]): number => {
  if (path.length === 0) return 0;
  const parentPath = path.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === path.at(-1))?.key
    : document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : findOffset(document, parentPath);
};

const describePath = (document: Document, path: PropertyKey[], entryNameKey: string): string => {
  const entryName = document.getIn([...path.slice(0, 2), entryNameKey]);
  const fieldPath = path.length > 1 ? path.slice(2) : path;
  return [
    typeof entryName === 'string' ? `entry "${entryName}"` : '',
    fieldPath.filter(key => typeof key === 'string').join('.'),
  ]
    .filter(Boolean)
    .map(label => `${label}: `)
    .join('');
};

/**
 * Reads a YAML mapping that holds a list of entries, each named by its `entryNameKey` field.
 * Every scalar reaches `schema` as a string, so YAML never converts a code or a date.
 */
export const readYamlFile = async <Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
  entryNameKey: string,
): Promise<z.output<Schema>> => {
  const lineCounter = new LineCounter();
  const document = parseDocument(await readText(filePath), {
    lineCounter,
    schema: 'failsafe',
    prettyErrors: false,
  });
  const createError = (offset: number, cause: string) =>
    new InputError({ filePath, lineNumber: lineCounter.linePos(offset).line }, cause);

  const [syntaxError] = [...document.errors, ...document.warnings];
  if (syntaxError) {
    const { pos, message, code } = syntaxError;
    throw createError(pos[0], `invalid YAML: ${message}${SYNTAX_HINTS[code] ?? ''}`);
  }
  if (document.contents === null) throw createError(0, 'the file is empty or has only comments');
  visit(document, {
    Alias: (_key, alias) => {
      throw createError(alias.range?.[0] ?? 0, `the alias *${alias.source} is not supported`);
    },
  });

  const result = schema.safeParse(document.toJS(), {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  // A misspelt key also causes a missing key, which is the less useful of the two messages.
  const issue = result.error.issues.reduce((selected, candidate) =>
    selected.code !== 'unrecognized_keys' && candidate.code === 'unrecognized_keys'
      ? candidate
      : selected,
  );
  const unknownKeys = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  throw createError(
    findOffset(document, [...issue.path, ...unknownKeys]),
    describePath(document, issue.path, entryNameKey) + issue.message,
  );
};
