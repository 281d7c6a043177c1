import { expect, it } from 'vitest';

import committedDocument from '../../contract/openapi.json' with { type: 'json' };
import { buildOpenApiDocument } from './buildOpenApiDocument.ts';

it('equals contract/openapi.json, which `npm run generate:api` writes', () => {
  expect(buildOpenApiDocument()).toEqual(committedDocument);
});
