import { LeafletRejection } from './LeafletRejection.ts';

/** A browser collapses ordinary spaces, so only no-break spaces can have formed a column. */
const COLUMN_GAP_PATTERN = /(?:\u00A0 *){3,}/;
const LIST_NUMBER_PATTERN = /^\s*\d+[.)]\s/;

/**
 * Rejects a line that sets numbers side by side with wide gaps. Once the gaps collapse and the line
 * wraps, a dose is no longer under its label. One label and its value read the same without a gap.
 */
export const rejectSpaceColumns = (text: string): void => {
  for (const line of text.split('\n')) {
    const columns = line.replace(LIST_NUMBER_PATTERN, '').split(COLUMN_GAP_PATTERN);
    const [firstColumn, secondColumn] = columns.filter(column => /\d/.test(column));
    if (secondColumn !== undefined) {
      throw new LeafletRejection(
        `columns aligned with spaces at "${firstColumn?.trim().slice(0, 60)}"`,
      );
    }
  }
};
