import * as z from 'zod/mini';

import { createTestKeyValueStore } from '../../../test/createTestServices';
import { createListFormat, openDocument } from './storedDocument';

const noteSchema = z.object({ text: z.string() });
const firstFormat = createListFormat('notes', noteSchema);
const thirdFormat = createListFormat('notes', z.object({ text: z.string(), rank: z.int() }), [
  texts => texts.map(text => ({ text })),
  notes => notes.map((note, rank) => ({ ...note, rank })),
]);

describe('openDocument', () => {
  it('returns the default value when nothing is stored', () => {
    const document = openDocument(createTestKeyValueStore(), firstFormat);

    expect(document).toMatchObject({ initialValue: [], isDamaged: false });
  });

  it('reads the value that was written', () => {
    const keyValueStore = createTestKeyValueStore();
    openDocument(keyValueStore, firstFormat).write([{ text: 'a' }]);

    expect(openDocument(keyValueStore, firstFormat).initialValue).toEqual([{ text: 'a' }]);
  });

  it('keeps the valid items of a list that has a damaged one', () => {
    const keyValueStore = createTestKeyValueStore({
      'notes.v1': '[{"text":"a"},{"text":3},null,{"text":"b"}]',
    });

    expect(openDocument(keyValueStore, firstFormat)).toMatchObject({
      initialValue: [{ text: 'a' }, { text: 'b' }],
      isDamaged: true,
    });
  });

  it.each(['[{"text":"a"', '', 'null', '{"text":"a"}', '[{"text":3}]'])(
    'copies the damaged text %j before it writes',
    damagedText => {
      const keyValueStore = createTestKeyValueStore({ 'notes.v1': damagedText });

      openDocument(keyValueStore, firstFormat).write([]);

      expect(keyValueStore.getString('notes.damaged.1')).toBe(damagedText);
    },
  );

  it('keeps an earlier damaged copy', () => {
    const keyValueStore = createTestKeyValueStore({ 'notes.v1': '{', 'notes.damaged.1': '[' });

    openDocument(keyValueStore, firstFormat).write([]);

    expect(Object.fromEntries(keyValueStore.values)).toEqual({
      'notes.v1': '[]',
      'notes.damaged.1': '[',
      'notes.damaged.2': '{',
    });
  });

  it('leaves damaged text alone when its copy cannot be written', () => {
    const keyValueStore = createTestKeyValueStore({ 'notes.v1': '{' });
    jest.spyOn(keyValueStore, 'setString').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    expect(() => openDocument(keyValueStore, firstFormat).write([])).toThrow('ENOSPC');
    expect(keyValueStore.getString('notes.v1')).toBe('{');
  });

  it('never overwrites the data of a newer format', () => {
    const keyValueStore = createTestKeyValueStore({ 'notes.v2': 'newer data' });

    openDocument(keyValueStore, firstFormat).write([{ text: 'a' }]);

    expect(keyValueStore.getString('notes.v2')).toBe('newer data');
  });

  it('deletes every copy of its own document on request', () => {
    const keyValueStore = createTestKeyValueStore({
      'notes.v1': '[]',
      'notes.v2': '[]',
      'notes.damaged.1': '{',
      'other.damaged.1': '{',
    });

    openDocument(keyValueStore, firstFormat).deleteCopies();

    expect(keyValueStore.listKeys()).toEqual(['notes.v1', 'other.damaged.1']);
  });
});

describe('migration', () => {
  it.each([
    ['notes.v1', '["a"]'],
    ['notes.v2', '[{"text":"a"}]'],
    ['notes.v3', '[{"text":"a","rank":0}]'],
  ])('brings %s to the current format', (key, text) => {
    const document = openDocument(createTestKeyValueStore({ [key]: text }), thirdFormat);

    expect(document).toMatchObject({ initialValue: [{ text: 'a', rank: 0 }], isDamaged: false });
  });

  it('removes the old format once the new one is written', () => {
    const keyValueStore = createTestKeyValueStore({ 'notes.v1': '["a"]' });
    const document = openDocument(keyValueStore, thirdFormat);

    document.write(document.initialValue);

    expect(keyValueStore.listKeys()).toEqual(['notes.v3']);
  });

  it('keeps the text on which a migration throws', () => {
    const keyValueStore = createTestKeyValueStore({ 'notes.v1': '42' });

    openDocument(keyValueStore, thirdFormat).write([]);

    expect(keyValueStore.getString('notes.damaged.1')).toBe('42');
  });
});
