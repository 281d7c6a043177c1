import type { View } from 'react-native';

import { createRequiredContext } from '../../shared/createRequiredContext';

/** What every block needs. No value depends on the query, so a keystroke leaves it unchanged. */
export type ReaderContextValue = {
  /** The paragraph font size before the system's font scale. */
  fontSize: number;
  openTerm(termId: string): void;
  /** Scrolls to the bottom edge of `locator`, which is the line of the current hit. */
  revealHit(locator: View): Promise<void>;
};

export const [ReaderContext, useReaderContext] =
  createRequiredContext<ReaderContextValue>('ReaderContext');
