import type { Database as SqlJsDatabase, Statement } from 'sql.js';

import type { Database, SqlParameter } from '../src/shared/services/AppServices';

/** Adapts a sql.js database to the app's `Database`, for the preview, tests and benchmarks. */
export const wrapSqlJsDatabase = (database: SqlJsDatabase): Database => {
  // As on the phone, in src/native/openDatabase.ts.
  database.run('PRAGMA locking_mode = EXCLUSIVE');
  const statements = new Map<string, Statement>();
  return {
    selectRows<Row>(sql: string, parameters: readonly SqlParameter[] = []) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      statement.bind([...parameters]);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    },
    close: () => database.close(),
  };
};
