import { open } from '@op-engineering/op-sqlite';

import type { Database, SqlParameter } from '../shared/services/AppServices';
import { FILE_DIRECTORY } from './privateDirectories';

export const openDatabase = async (fileName: string): Promise<Database> => {
  const connection = open({ name: fileName, location: FILE_DIRECTORY, readOnly: true });
  // The file never changes, so one lock replaces a lock and a journal check for each statement.
  connection.executeSync('PRAGMA locking_mode = EXCLUSIVE');
  return {
    selectRows: <Row>(sql: string, parameters: readonly SqlParameter[] = []) =>
      connection.executeSync(sql, [...parameters]).rows as Row[],
    close: () => connection.close(),
  };
};
