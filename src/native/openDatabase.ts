import { open } from '@op-engineering/op-sqlite';

import type { Database, SqlParameter } from '../shared/services/AppServices';
import { FILE_DIRECTORY } from './privateDirectories';

export const openDatabase = async (fileName: string): Promise<Database> => {
  const connection = open({ name: fileName, location: FILE_DIRECTORY, readOnly: true });
  return {
    selectRows: <Row>(sql: string, parameters: readonly SqlParameter[] = []) =>
      connection.executeSync(sql, [...parameters]).rows as Row[],
    close: () => connection.close(),
  };
};
