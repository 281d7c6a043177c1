import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import {
  catalogMetaSchema,
  downloadQuerySchema,
  healthSchema,
  leafletParametersSchema,
  leafletSchema,
  problemSchema,
} from './apiSchemas.ts';

const describeJson = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema } },
});

const describeProblem = (description: string) => ({
  description,
  content: { 'application/problem+json': { schema: problemSchema } },
});

const unavailableResponse = describeProblem('PostgreSQL is unreachable.');

const resourceResponses = {
  304: { description: '`If-None-Match` matches the current `ETag`.' },
  429: describeProblem('The client exceeded the rate limit.'),
  503: unavailableResponse,
};

const routes: RouteConfig[] = [
  {
    method: 'get',
    path: '/catalog/meta',
    operationId: 'getCatalogMeta',
    responses: {
      200: describeJson('The latest catalog version.', catalogMetaSchema),
      404: describeProblem('No catalog is published.'),
      ...resourceResponses,
    },
  },
  {
    method: 'get',
    path: '/catalog/download',
    operationId: 'downloadCatalog',
    request: { query: downloadQuerySchema },
    responses: {
      200: {
        description: 'The SQLite catalog file.',
        content: { 'application/vnd.sqlite3': { schema: { type: 'string', format: 'binary' } } },
      },
      400: describeProblem('`version` is malformed.'),
      404: describeProblem('The version was never published or has been pruned.'),
      ...resourceResponses,
    },
  },
  {
    method: 'get',
    path: '/leaflets/{cis}',
    operationId: 'getLeaflet',
    request: { params: leafletParametersSchema },
    responses: {
      200: describeJson("The medication's leaflet in the latest version.", leafletSchema),
      400: describeProblem('`cis` is malformed.'),
      404: describeProblem('No leaflet is published for this medication.'),
      ...resourceResponses,
    },
  },
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    responses: {
      200: describeJson('The server can query PostgreSQL.', healthSchema),
      503: unavailableResponse,
    },
  },
];

export const buildOpenApiDocument = () =>
  new OpenApiGeneratorV31(routes.map(route => ({ type: 'route', route }))).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Noticlair catalog API', version: '1.0.0' },
  });
