import * as z from 'zod/mini';

import type { KeyValueStore } from '../../shared/services/AppServices';

type Migration = (previousData: unknown) => unknown;

export type DocumentFormat<Value> = {
  name: string;
  /** `migrations[0]` converts format 1 to format 2, and so on. Append only. */
  migrations: readonly Migration[];
  schema: z.ZodMiniType<Value>;
  /** Returns the valid parts of `data`, or the default value when `data` is undefined. */
  recoverValue(data: unknown): Value;
};

export type StoredDocument<Value> = {
  initialValue: Value;
  /** Whether the stored text failed validation, wholly or in part. */
  isDamaged: boolean;
  /** Throws when the value cannot be written. */
  write(value: Value): void;
  /** Deletes the damaged copies and the other format versions. */
  deleteCopies(): void;
};

const getKey = (name: string, formatVersion: number) => `${name}.v${formatVersion}`;

const findLatestEntry = (keyValueStore: KeyValueStore, name: string, maximumVersion: number) => {
  for (let formatVersion = maximumVersion; formatVersion >= 1; formatVersion--) {
    const key = getKey(name, formatVersion);
    const text = keyValueStore.getString(key);
    if (text !== undefined) {
      return { key, text, formatVersion };
    }
  }
  return null;
};

const decodeText = <Value>(format: DocumentFormat<Value>, text: string, formatVersion: number) => {
  let data: unknown;
  try {
    data = format.migrations
      .slice(formatVersion - 1)
      .reduce<unknown>((previousData, migrate) => migrate(previousData), JSON.parse(text));
    return { value: format.schema.parse(data), isDamaged: false };
  } catch {
    return { value: format.recoverValue(data), isDamaged: true };
  }
};

/**
 * Reads one JSON document. The key holds the format version, so an app never reads or overwrites
 * the data of a newer one. Damaged text is copied to another key before the first write.
 */
export const openDocument = <Value>(
  keyValueStore: KeyValueStore,
  format: DocumentFormat<Value>,
): StoredDocument<Value> => {
  const currentVersion = format.migrations.length + 1;
  const currentKey = getKey(format.name, currentVersion);
  let loadedEntry = findLatestEntry(keyValueStore, format.name, currentVersion);
  const { value: initialValue, isDamaged } = loadedEntry
    ? decodeText(format, loadedEntry.text, loadedEntry.formatVersion)
    : { value: format.recoverValue(undefined), isDamaged: false };

  const listKeys = () => keyValueStore.listKeys().filter(key => key.startsWith(`${format.name}.`));
  const damagedCopyKey = `${format.name}.damaged.${
    listKeys().filter(key => key.includes('.damaged.')).length + 1
  }`;

  return {
    initialValue,
    isDamaged,
    write(value) {
      if (loadedEntry && isDamaged) {
        keyValueStore.setString(damagedCopyKey, loadedEntry.text);
      }
      keyValueStore.setString(currentKey, JSON.stringify(value));
      if (loadedEntry && loadedEntry.key !== currentKey) {
        keyValueStore.removeKey(loadedEntry.key);
      }
      loadedEntry = null;
    },
    deleteCopies() {
      loadedEntry = null;
      listKeys()
        .filter(key => key !== currentKey)
        .forEach(key => keyValueStore.removeKey(key));
    },
  };
};

/** Returns the format of a list whose recovery drops only the invalid items. */
export const createListFormat = <Item>(
  name: string,
  itemSchema: z.ZodMiniType<Item>,
  migrations: readonly Migration[] = [],
): DocumentFormat<Item[]> => ({
  name,
  migrations,
  schema: z.array(itemSchema),
  recoverValue: data =>
    Array.isArray(data) ? data.flatMap(item => itemSchema.safeParse(item).data ?? []) : [],
});
