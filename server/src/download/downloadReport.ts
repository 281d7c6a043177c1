import { InputError } from '../import/InputError.ts';

export type DownloadReport = {
  updatedCount: number;
  unchangedCount: number;
  /** One message for each file that kept its previous content, or is still absent. */
  failures: string[];
};

export type DownloadOutcome = 'updated' | 'unchanged';

export const createDownloadReport = (): DownloadReport => ({
  updatedCount: 0,
  unchangedCount: 0,
  failures: [],
});

/** Adds an `InputError` of `task` to `report` and returns undefined, so other downloads continue. */
export const recordFailure = async <Result>(
  report: DownloadReport,
  task: Promise<Result>,
): Promise<Result | undefined> => {
  try {
    return await task;
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    report.failures.push(error.message);
    return undefined;
  }
};

export const recordDownload = async (
  report: DownloadReport,
  download: Promise<DownloadOutcome>,
): Promise<DownloadOutcome | undefined> => {
  const outcome = await recordFailure(report, download);
  if (outcome) {
    report[`${outcome}Count`]++;
  }
  return outcome;
};

export const formatDownloadReport = (label: string, report: DownloadReport): string =>
  [
    `${label}: ${report.updatedCount} updated, ${report.unchangedCount} unchanged, ${report.failures.length} failed`,
    ...report.failures.map(failure => `  ${failure}`),
  ].join('\n');
