import { enResources } from './en';
import { frResources } from './fr';

const listEntries = (node, key = '') =>
  typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) => listEntries(child, `${key}/${name}`));

const listPlaceholdersByKey = resources =>
  Object.fromEntries(
    listEntries(resources).map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );

it('has the same keys and placeholders in French and English', () => {
  expect(listPlaceholdersByKey(frResources)).toEqual(listPlaceholdersByKey(enResources));
});

it('never lets French punctuation start a line', () => {
  expect(listEntries(frResources).filter(([, text]) => / [:;?!%»]|« /.test(text))).toEqual([]);
});
