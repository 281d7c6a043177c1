import { InputError } from '../../InputError.ts';
import type { NumberedRow } from '../collectRecords.ts';
import type { SourceFile } from '../sourceDirectory.ts';

export const BDPM_DIRECTORY = 'bdpm';
export const BDPM_BASE_URL = 'https://base-donnees-publique.medicaments.gouv.fr';

export type BdpmFile = SourceFile & { columnCount: number };

const defineFile = (
  fileName: string,
  encoding: SourceFile['encoding'],
  columnCount: number,
): BdpmFile => ({ relativePath: `${BDPM_DIRECTORY}/${fileName}`, encoding, columnCount });

export const BDPM_FILES = {
  medications: defineFile('CIS_bdpm.txt', 'windows-1252', 12),
  presentations: defineFile('CIS_CIP_bdpm.txt', 'utf-8', 13),
  composition: defineFile('CIS_COMPO_bdpm.txt', 'windows-1252', 8),
  evaluations: defineFile('CIS_HAS_SMR_bdpm.txt', 'windows-1252', 6),
  hasLinks: defineFile('HAS_LiensPageCT_bdpm.txt', 'windows-1252', 2),
  generics: defineFile('CIS_GENER_bdpm.txt', 'windows-1252', 5),
  prescriptionConditions: defineFile('CIS_CPD_bdpm.txt', 'windows-1252', 2),
  shortages: defineFile('CIS_CIP_Dispo_Spec.txt', 'windows-1252', 8),
  safetyNotices: defineFile('CIS_InfoImportantes.txt', 'utf-8', 4),
};

/** Yields the trimmed fields of each non-blank line. The format has no header and no quoting. */
export function* splitBdpmRows(
  text: string,
  filePath: string,
  columnCount: number,
): Generator<NumberedRow<string[]>> {
  const lines = text.split('\n');
  // Without quoting, only the final line feed proves that the last field is whole.
  if (lines.at(-1)?.trim()) {
    throw new InputError(
      { filePath, lineNumber: lines.length },
      'the file is truncated: its last line does not end with a line feed',
    );
  }
  let lineNumber = 0;
  for (const line of lines) {
    lineNumber++;
    if (line.trim() === '') {
      continue;
    }
    const row = line.split('\t').map(field => field.trim());
    if (row.length !== columnCount) {
      throw new InputError(
        { filePath, lineNumber },
        `expected ${columnCount} tab-separated columns, found ${row.length}`,
      );
    }
    yield { lineNumber, row };
  }
}
