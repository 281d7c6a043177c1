import type { CatalogDiff, Change } from './diffCatalogs.ts';
import type { DatasetReport } from './findRegressions.ts';
import type { ImportResult } from './importCatalog.ts';

const MAX_RULE_MATCH_LINES = 3;
const MAX_CHANGE_LINES = 50;

const formatCount = (count: number) => count.toLocaleString('en-US');

const indentLines = (lines: string[]) => lines.map(line => `  ${line}`);

const formatList = (heading: string, lines: string[], maxLineCount: number) => {
  const omittedCount = lines.length - maxLineCount;
  return [
    `${heading}: ${formatCount(lines.length)}`,
    ...indentLines(lines.slice(0, maxLineCount)),
    ...indentLines(omittedCount > 0 ? [`… and ${formatCount(omittedCount)} more (--verbose)`] : []),
  ];
};

const formatRuleReports = ({ ruleReports }: ImportResult, maxLineCount: number) => [
  'Medications matched by each avoid rule',
  ...indentLines(
    ruleReports
      .filter(({ medicationNames }) => medicationNames.length > 0)
      .flatMap(({ label, medicationNames }) => formatList(label, medicationNames, maxLineCount)),
  ),
  ...formatList(
    'Avoid rules that match nothing',
    ruleReports.filter(rule => rule.medicationNames.length === 0).map(rule => rule.label),
    Infinity,
  ),
];

const formatDatasetCounts = ({ id, importedCount, skippedCounts }: DatasetReport) => {
  const skippedCount = Object.values(skippedCounts).reduce((sum, count) => sum + count, 0);
  return [
    `${id}: ${formatCount(importedCount + skippedCount)} read, ${formatCount(importedCount)} imported, ${formatCount(skippedCount)} skipped`,
    ...indentLines(
      Object.entries(skippedCounts).map(([reason, count]) => `${reason}: ${formatCount(count)}`),
    ),
  ];
};

const formatLeafletReport = ({ leafletReport }: ImportResult) =>
  leafletReport === undefined
    ? ['The source directory has no leaflets/, so the published leaflets are kept.']
    : [
        `New or changed leaflet files: ${formatCount(leafletReport.parsedCount)}`,
        ...formatList(
          'Rejected leaflets',
          leafletReport.rejections.map(({ cis, cause }) => `${cis}: ${cause}`),
          Infinity,
        ),
      ];

const formatChange = ({ cis, name, detail }: Change) =>
  `${cis} ${name}${detail === undefined ? '' : `: ${detail}`}`;

const formatDiff = (diff: CatalogDiff, maxLineCount: number) =>
  Object.entries({
    'Added medications': diff.added,
    'Removed medications': diff.removed,
    'Grade changes': diff.gradeChanges,
    'New alerts': diff.newAlerts,
    'Removed alerts': diff.removedAlerts,
  }).flatMap(([heading, changes]) => formatList(heading, changes.map(formatChange), maxLineCount));

const formatOutcome = ({ version, isChanged, diff, regressions }: ImportResult) => {
  if (!isChanged) {
    return [`The content is unchanged. Version ${version} stays published.`];
  }
  if (diff === undefined) {
    return [`Published version ${version}.`];
  }
  return regressions.length > 0
    ? ['Dry run: an import would stop.', ...regressions]
    : [`Dry run: an import would publish version ${version}.`];
};

export const formatImportResult = (result: ImportResult, { isVerbose = false } = {}): string =>
  [
    formatRuleReports(result, isVerbose ? Infinity : MAX_RULE_MATCH_LINES),
    [...result.datasets.flatMap(formatDatasetCounts), ...formatLeafletReport(result)],
    ...(result.diff ? [formatDiff(result.diff, isVerbose ? Infinity : MAX_CHANGE_LINES)] : []),
    formatOutcome(result),
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');
