export type CatalogFailure =
  | 'offline'
  /** The server did not answer, or answered with an error. */
  | 'server'
  /** The transfer stalled, was cut or could not be written. */
  | 'download'
  /** The checksum or the trial query failed. */
  | 'invalidFile'
  | 'newerFormat'
  | 'storage';

export class CatalogUpdateError extends Error {
  readonly failure: CatalogFailure;

  constructor(failure: CatalogFailure, detail: unknown) {
    super(`Catalog update failed (${failure}): ${String(detail)}`);
    this.failure = failure;
  }
}

/** Runs `step`, and attributes any unclassified error to `failure`. */
export const runUpdateStep = async <Result>(
  failure: CatalogFailure,
  step: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await step();
  } catch (error) {
    throw error instanceof CatalogUpdateError ? error : new CatalogUpdateError(failure, error);
  }
};
