import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../src/http/buildOpenApiDocument.ts';

await writeFile(
  new URL('../contract/openapi.json', import.meta.url),
  `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`,
);
