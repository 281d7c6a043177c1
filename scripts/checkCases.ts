// Runs barcodes.json, searches.json and ratings.json through the app's code on a published catalog.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual, parseArgs } from 'node:util';

import axios from 'axios';
import * as z from 'zod';

import { runScript } from '../dev/runScript';
import { resolveCallerPath } from '../server/src/commands/resolveCallerPath';
import { parseBarcode } from '../src/features/barcode/parseBarcode';
import { findMedicationSummary } from '../src/features/medication/medicationSummary';
import { searchMedications } from '../src/features/search/searchMedications';
import type { Database } from '../src/shared/services/AppServices';
import { openSqliteBytes } from '../test/createTestCatalog';

const USAGE =
  'Usage: npm run check:cases -- --catalog-url http://HOST:PORT/catalog/download --cases-directory DIR';
const DOWNLOAD_TIMEOUT_MS = 15_000;

const barcodeCaseSchema = z.object({
  description: z.string(),
  rawValue: z.string(),
  expected: z.record(z.string(), z.unknown()),
});

// Strict, so that a misspelt expectation is an error and not a case that checks nothing.
const searchCaseSchema = z.strictObject({
  query: z.string(),
  expectedFirstCis: z.string().optional(),
  expectedFirstNamePattern: z.string().optional(),
  includedCis: z.string().optional(),
  excludedCis: z.string().optional(),
  expectedCount: z.number().optional(),
  expectedSuggestion: z.string().optional(),
});

const ratingCaseSchema = z.object({
  cis: z.string(),
  name: z.string(),
  bestGrade: z.string().nullable(),
  worstGrade: z.string().nullable(),
});

type CaseResult = { label: string; isPassed: boolean; actual: unknown };

const checkBarcode = ({
  description,
  rawValue,
  expected,
}: z.infer<typeof barcodeCaseSchema>): CaseResult => {
  const actual = parseBarcode(rawValue);
  return {
    label: `barcode: ${description}`,
    isPassed: isDeepStrictEqual(actual, expected),
    actual,
  };
};

const checkSearch = (
  database: Database,
  testCase: z.infer<typeof searchCaseSchema>,
): CaseResult => {
  const { nameMatches, substanceMatches, suggestion } = searchMedications(database, testCase.query);
  const matches = [...nameMatches, ...substanceMatches];
  const cisList = matches.map(({ cis }) => cis);
  const firstName = matches[0]?.name ?? '';
  const meetsExpectation = <Value>(
    expectation: Value | undefined,
    isMet: (value: Value) => boolean,
  ) => expectation === undefined || isMet(expectation);
  return {
    label: `search: ${testCase.query}`,
    isPassed:
      meetsExpectation(testCase.expectedFirstCis, cis => cisList[0] === cis) &&
      meetsExpectation(testCase.expectedFirstNamePattern, pattern =>
        new RegExp(pattern).test(firstName),
      ) &&
      meetsExpectation(testCase.includedCis, cis => cisList.includes(cis)) &&
      meetsExpectation(testCase.excludedCis, cis => !cisList.includes(cis)) &&
      meetsExpectation(testCase.expectedCount, count => matches.length === count) &&
      meetsExpectation(testCase.expectedSuggestion, text => suggestion === text),
    actual: { firstName, cisList, suggestion },
  };
};

const checkRating = (
  database: Database,
  expected: z.infer<typeof ratingCaseSchema>,
): CaseResult => {
  const summary = findMedicationSummary(database, expected.cis);
  const actual = summary && {
    cis: summary.cis,
    name: summary.name,
    bestGrade: summary.gradeRange?.best ?? null,
    worstGrade: summary.gradeRange?.worst ?? null,
  };
  return {
    label: `rating: ${expected.name}`,
    isPassed: isDeepStrictEqual(actual, expected),
    actual,
  };
};

const readCases = <Case>(directory: string, fileName: string, caseSchema: z.ZodType<Case>) => {
  const filePath = resolveCallerPath(path.join(directory, fileName));
  const result = z
    .array(caseSchema)
    .min(1)
    .safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`${filePath}\n${z.prettifyError(result.error)}`);
  }
  return result.data;
};

const checkCases = async () => {
  const { 'catalog-url': catalogUrl, 'cases-directory': directory } = parseArgs({
    options: { 'catalog-url': { type: 'string' }, 'cases-directory': { type: 'string' } },
  }).values;
  if (catalogUrl === undefined || directory === undefined) {
    throw new Error(USAGE);
  }
  const response = await axios.get<Uint8Array>(catalogUrl, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const database = await openSqliteBytes(response.data);
  const results = [
    ...readCases(directory, 'barcodes.json', barcodeCaseSchema).map(checkBarcode),
    ...readCases(directory, 'searches.json', searchCaseSchema).map(item =>
      checkSearch(database, item),
    ),
    ...readCases(directory, 'ratings.json', ratingCaseSchema).map(item =>
      checkRating(database, item),
    ),
  ];
  for (const { label, isPassed, actual } of results) {
    console.log(isPassed ? `pass  ${label}` : `FAIL  ${label}: got ${JSON.stringify(actual)}`);
  }
  const passedCount = results.filter(({ isPassed }) => isPassed).length;
  console.log(`${passedCount} of ${results.length} cases pass.`);
  process.exitCode = passedCount === results.length ? 0 : 1;
};

runScript(checkCases);
