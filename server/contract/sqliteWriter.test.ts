import initSqlJs from 'sql.js';
import { expect, it } from 'vitest';

import { insertRows } from './sqliteWriter.ts';

it.each([0, 1, 50, 101])('inserts %i rows in order', async rowCount => {
  const database = new (await initSqlJs()).Database();
  database.run('CREATE TABLE item (name TEXT, position INTEGER)');
  const rows = Array.from({ length: rowCount }, (_, position) => ({
    name: `l'${position}`,
    position,
  }));
  insertRows(database, 'item', rows);
  const [result] = database.exec('SELECT * FROM item ORDER BY rowid');
  expect(result?.values ?? []).toEqual(rows.map(Object.values));
});
