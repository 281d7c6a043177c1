import initSqlJs from 'sql.js';
import { beforeEach, expect, it } from 'vitest';

import { CATALOG_FORMAT_VERSION } from '../../contract/catalogSchema.ts';
import { createSourceDirectory } from '../../test/createSourceDirectory.ts';
import { expandAvoidList } from '../import/content/expandAvoidList.ts';
import { loadContent } from '../import/content/loadContent.ts';
import { readSourceRecords } from '../import/sources/readSourceRecords.ts';
import { buildCatalogRows } from './buildCatalogRows.ts';
import { createCatalogFile } from './createCatalogFile.ts';
import { dropUnlistedRecords } from './dropUnlistedRecords.ts';

let rows;

beforeEach(async () => {
  const { sourceDirectory } = createSourceDirectory();
  const sources = dropUnlistedRecords(await readSourceRecords({ sourceDirectory }));
  const { glossaryRows, avoidList } = await loadContent({ sourceDirectory });
  rows = buildCatalogRows({
    sources,
    glossaryRows,
    leafletRows: [
      {
        cis: '90000001',
        updated_at: '2024-03-05',
        source_url: 'https://example.org',
        uses_excerpt: '',
        revision: '0a1b2c3d',
      },
    ],
    avoidList: expandAvoidList(avoidList, sources),
  });
});

const openCatalog = async () => {
  const database = new (await initSqlJs()).Database(await createCatalogFile(rows));
  return (statement: string) => {
    const [{ columns, values }] = database.exec(statement);
    return values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
  };
};

it('returns every row unchanged from the table or view of its name', async () => {
  const selectRows = await openCatalog();
  for (const [tableName, expectedRows] of Object.entries(rows)) {
    const storedRows = selectRows(`SELECT ${Object.keys(expectedRows[0])} FROM ${tableName}`);
    expect(storedRows).toHaveLength(expectedRows.length);
    expect(storedRows).toEqual(expect.arrayContaining(expectedRows));
  }
});

it('keeps a CIP7 that the CIP13 does not contain', async () => {
  rows.presentation = [{ ...rows.presentation[0], cip7: '1234567' }];
  expect((await openCatalog())('SELECT cip7 FROM presentation')).toEqual([{ cip7: '1234567' }]);
});

it('finds rows by CIS and CIP13 without scanning a table', async () => {
  const selectRows = await openCatalog();
  const lookups = Object.keys(rows)
    .filter(tableName => 'cis' in rows[tableName][0])
    .map(tableName => `${tableName} WHERE cis = '90000001'`);
  const planSteps = [...lookups, "presentation WHERE cip13 = '3400990000016'"].flatMap(lookup =>
    selectRows(`EXPLAIN QUERY PLAN SELECT * FROM ${lookup}`).map(step => step.detail),
  );
  expect(planSteps.join('\n')).not.toMatch(/SCAN (?!item VIRTUAL TABLE)/);
});

it('stores the format version in user_version', async () => {
  expect((await openCatalog())('PRAGMA user_version')).toEqual([
    { user_version: CATALOG_FORMAT_VERSION },
  ]);
});
