import { findForbiddenSources } from './findForbiddenSources';

it.each([
  'dev/preview/main.tsx',
  'test/createTestCatalog.ts',
  'server/src/http/createApp.ts',
  'server/node_modules/pg/lib/index.js',
  'src/features/search/search.test.ts',
  'src/shared/ui/Button.web.tsx',
])('reports %s', source => {
  expect(findForbiddenSources([`/project/${source}`], '/project')).toEqual([source]);
});

it.each([
  '__prelude__',
  '/project/index.js',
  '/project/src/app/store.ts',
  '/project/server/contract/checkDigit.ts',
  '/project/node_modules/library/dev/index.js',
])('accepts %s', source => {
  expect(findForbiddenSources([source], '/project')).toEqual([]);
});
