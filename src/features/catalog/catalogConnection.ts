import type { Database, Unsubscribe } from '../../shared/services/AppServices';

export type CatalogConnection = {
  /** The identity of the result changes at each swap. */
  getDatabase(): Database | null;
  /** Takes ownership of `database` and closes the previous one. */
  swapDatabase(database: Database): void;
  subscribe(listener: () => void): Unsubscribe;
};

/** Holds the open catalog, which is not serialisable and so stays out of Redux. */
export const createCatalogConnection = (): CatalogConnection => {
  const listeners = new Set<() => void>();
  let openDatabase: Database;
  let handle: Database | null = null;

  return {
    getDatabase: () => handle,
    swapDatabase(database) {
      const previousDatabase = handle && openDatabase;
      openDatabase = database;
      // A callback or a frozen screen can outlive a swap. Every handle forwards to the open
      // database, so a stale one never queries a closed connection.
      handle = {
        selectRows: (sql, parameters) => openDatabase.selectRows(sql, parameters),
        close: () => openDatabase.close(),
      };
      listeners.forEach(listener => listener());
      previousDatabase?.close();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
