import { CsvError, parse } from 'csv-parse/sync';
import { InputError } from '../../InputError.ts';
import type { NumberedRow } from '../collectRecords.ts';
import type { OpenDataFile } from './openDataFiles.ts';

const splitCsvRows = (
  text: string,
  filePath: string,
  { delimiter, quote }: OpenDataFile,
): NumberedRow<string[]>[] => {
  const rows: NumberedRow<string[]>[] = [];
  try {
    parse(text, {
      delimiter,
      quote,
      escape: quote,
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (fields: string[], { lines }) => {
        rows.push({ lineNumber: lines, row: fields.map(field => field.trim()) });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new InputError(
          { filePath, lineNumber: Number(error.lines) },
          `truncated or invalid CSV (delimiter ${delimiter} and quote ${quote}): ${error.message}`,
        )
      : error;
  }
  return rows;
};

// HAS ends some lines with a delimiter.
const dropTrailingEmptyField = (fields: string[]): string[] =>
  fields.at(-1) === '' ? fields.slice(0, -1) : fields;

/** Returns each data row as an object that holds the columns of `file`, found by header name. */
export const parseCsvRows = <Column extends string>(
  text: string,
  filePath: string,
  file: OpenDataFile<Column>,
): NumberedRow<Record<Column, string>>[] => {
  const rows = splitCsvRows(text, filePath, file);
  const headerRow = file.hasHeader ? rows.shift() : undefined;
  const header: string[] = headerRow ? dropTrailingEmptyField(headerRow.row) : file.columns;

  const columnIndexes = file.columns.map(column => {
    const index = header.indexOf(column);
    if (index === -1 || index !== header.lastIndexOf(column)) {
      throw new InputError(
        { filePath, lineNumber: headerRow?.lineNumber },
        `${index === -1 ? 'missing' : 'repeated'} column "${column}" in the header ` +
          `${JSON.stringify(header).slice(0, 300)} (the delimiter is "${file.delimiter}")`,
      );
    }
    return [column, index] as const;
  });
  if (rows.length === 0) {
    throw new InputError({ filePath }, 'the file is empty: it has no data row');
  }

  return rows.map(({ lineNumber, row }) => {
    if ((row.length > header.length ? dropTrailingEmptyField(row) : row).length !== header.length) {
      throw new InputError(
        { filePath, lineNumber },
        `truncated or invalid row: expected ${header.length} columns, found ${row.length}`,
      );
    }
    const entries = columnIndexes.map(([column, index]) => [column, row[index]]);
    return { lineNumber, row: Object.fromEntries(entries) as Record<Column, string> };
  });
};
