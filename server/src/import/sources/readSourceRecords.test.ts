import { mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { copySampleSources, createTemporaryDirectory } from '../../../test/sampleSources.ts';
import { buildCatalogRows } from '../../catalog/buildCatalogRows.ts';
import { dropUnlistedRecords } from '../../catalog/dropUnlistedRecords.ts';
import { expandAvoidList } from '../content/expandAvoidList.ts';
import { loadContent } from '../content/loadContent.ts';
import { readSourceRecords } from './readSourceRecords.ts';
import type { SourceFormat } from './sourceFormats.ts';
import { MAX_SOURCE_FILE_BYTES } from './sourceText.ts';

describe('the source directory', () => {
  it('is refused when it holds no format', async () => {
    const sourceDirectory = createTemporaryDirectory();
    await expect(readSourceRecords({ sourceDirectory })).rejects.toThrow('found neither');
  });

  it('is refused when it holds both formats', async () => {
    const sample = copySampleSources('bdpm');
    mkdirSync(sample.resolvePath('open-data'));
    await expect(readSourceRecords(sample)).rejects.toThrow('found both');
  });
});

describe.each([
  ['bdpm', 'bdpm/CIS_CIP_bdpm.txt', 'bdpm/CIS_HAS_SMR_bdpm.txt'],
  ['open-data', 'open-data/presentation.csv', 'open-data/smr.csv'],
] as const)('a file in the %s format', (format, utf8File, windows1252File) => {
  const decodeLatin1 = (bytes: Buffer) => bytes.toString('latin1');

  it.each<[string, string, (bytes: Buffer) => Buffer | string, RegExp]>([
    ['empty', utf8File, () => '\r\n', /: the file is empty/],
    ['an HTML page', utf8File, () => '<!DOCTYPE html>\n', /:1: the file is an HTML page/],
    ['cut inside a row', utf8File, bytes => bytes.subarray(0, -40), /:5\d: .*truncated/],
    ['cut inside its last field', windows1252File, bytes => bytes.subarray(0, -9), /truncated/],
    ['not UTF-8', utf8File, bytes => Buffer.from(`${bytes}`, 'latin1'), /:\d: wrong encoding/],
    ['not Windows-1252', windows1252File, decodeLatin1, /:1: wrong encoding/],
    ['UTF-16', windows1252File, bytes => Buffer.from(decodeLatin1(bytes), 'utf16le'), /encoding/],
  ])('is refused when it is %s', async (_name, fileName, corruptBytes, cause) => {
    const sample = copySampleSources(format);
    const filePath = sample.resolvePath(fileName);
    writeFileSync(filePath, corruptBytes(readFileSync(filePath)));
    const result = readSourceRecords(sample);
    await expect(result).rejects.toThrow(filePath);
    await expect(result).rejects.toThrow(cause);
  });

  it('is refused when it exceeds the size limit', async () => {
    const sample = copySampleSources(format);
    truncateSync(sample.resolvePath(utf8File), MAX_SOURCE_FILE_BYTES + 1);
    await expect(readSourceRecords(sample)).rejects.toThrow('size limit of 64 MiB');
  });

  it.each<[string, (text: string) => string]>([
    ['a byte order mark', text => `\uFEFF${text}`],
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['CR CR LF', text => text.replaceAll('\n', '\r\r\n')],
    ['blank lines', text => text.replaceAll('\n', '\n\n')],
  ])('reads the same with %s', async (_name, edit) => {
    const sample = copySampleSources(format);
    const expected = await readSourceRecords(sample);
    sample.editFile(utf8File, edit);
    expect(await readSourceRecords(sample)).toEqual(expected);
  });
});

describe('dates', () => {
  const sourceDate = '2027-01-05';

  it('prefers the manifest to the source date', async () => {
    const records = await readSourceRecords({ ...copySampleSources('bdpm'), sourceDate });
    expect(records.presentations.updatedAt).toBe('2026-10-23');
  });

  it('uses the source date when there is no manifest', async () => {
    const sample = copySampleSources('bdpm');
    rmSync(sample.resolvePath('manifest.json'));
    const records = await readSourceRecords({ ...sample, sourceDate });
    expect(records.presentations.updatedAt).toBe(sourceDate);
  });

  it.each([
    ['omits a file', 'CIS_CPD', 'OTHER', /no updatedAt for "bdpm\/CIS_CPD_bdpm.txt"/],
    ['has an impossible date', '2026-10-23', '2026-02-30', /YYYY-MM-DD.*CIS_CIP_bdpm/s],
    ['is not JSON', '{', '', /manifest.json: invalid UTF-8 JSON/],
  ])('refuses a manifest that %s', async (_name, search, replacement, cause) => {
    const sample = copySampleSources('bdpm');
    sample.editFile('manifest.json', text => text.replace(search, replacement));
    await expect(readSourceRecords(sample)).rejects.toThrow(cause);
  });
});

describe('the same medications in both formats', () => {
  const buildCatalog = async (format: SourceFormat) => {
    const sample = copySampleSources(format);
    const sources = dropUnlistedRecords(await readSourceRecords(sample));
    const { glossaryRows, avoidList } = await loadContent(sample);
    return buildCatalogRows({
      sources,
      glossaryRows,
      avoidList: expandAvoidList(avoidList, sources),
      leafletRows: [],
    });
  };

  const omitColumns = (rows: object[], columns: string[]) =>
    rows.map(row =>
      Object.fromEntries(Object.entries(row).filter(([column]) => !columns.includes(column))),
    );

  // Links and publishers follow the source. The open data has no form, route, price or rate, and
  // does not say whether a medication under an alert is marketed.
  it.each([
    ['dataset', ['publisher', 'url']],
    ['medication', ['source_url', 'form', 'routes', 'is_marketed']],
    ['presentation', ['price_cents', 'reimbursement_rates']],
    ['evaluation', ['source_url']],
    ['substance', []],
    ['ingredient', []],
    ['generic_reference', []],
    ['shortage', []],
    ['safety_notice', []],
  ])('give the same %s rows, apart from %j', async (table, columns) => {
    const expected = omitColumns((await buildCatalog('bdpm'))[table], columns);
    expect(expected).not.toEqual([]);
    expect(omitColumns((await buildCatalog('open-data'))[table], columns)).toEqual(expected);
  });

  it('never flag more medications when the route is unknown', async () => {
    const listFlaggedCisCodes = async (format: SourceFormat) =>
      (await buildCatalog(format)).avoid_entry.map(({ cis }) => cis);
    const cisCodes = await listFlaggedCisCodes('open-data');
    expect(cisCodes).not.toEqual([]);
    expect(await listFlaggedCisCodes('bdpm')).toEqual(expect.arrayContaining(cisCodes));
  });
});
