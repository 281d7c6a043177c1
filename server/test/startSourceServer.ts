import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { BDPM_FILES } from '../src/import/sources/bdpm/bdpmFiles.ts';
import {
  DATASET_SLUGS,
  DOCUMENT_INDEX_FILE,
  OPEN_DATA_FILES,
} from '../src/import/sources/openData/openDataFiles.ts';

export type Fault = (response: ServerResponse, body: Buffer) => void;

type Resource = { name: string; readBody: () => Buffer | string };

const listResources = (sourceDirectory: string, baseUrl: string): Map<string, Resource> => {
  const readFile = (relativePath: string) => readFileSync(path.join(sourceDirectory, relativePath));
  const manifest = JSON.parse(readFile('manifest.json').toString());
  const leafletDirectory = path.join(sourceDirectory, 'leaflets');
  const leafletPaths = (existsSync(leafletDirectory) ? readdirSync(leafletDirectory) : [])
    .filter(fileName => fileName.endsWith('.html'))
    .map(fileName => `leaflets/${fileName}`);

  const resources = new Map<string, Resource>();
  const addFile = (urlPath: string, name: string) =>
    resources.set(urlPath, { name, readBody: () => readFile(name) });

  const downloadLinks = Object.values(BDPM_FILES).map(file => {
    const prefix = file === BDPM_FILES.safetyNotices ? '/download/' : '/download/file/';
    const urlPath = prefix + path.basename(file.relativePath);
    const date = manifest[file.relativePath]?.updatedAt.split('-').reverse().join('/');
    addFile(urlPath, file.relativePath);
    return `<a href="${urlPath}">Fichier (Date de mise à jour : ${date}, 4 Ko)</a>`;
  });
  resources.set('/telechargement', {
    name: 'download page',
    readBody: () => `<!DOCTYPE html><html><body>${downloadLinks.join('\n')}</body></html>`,
  });

  for (const [publisher, slug] of Object.entries(DATASET_SLUGS)) {
    const descriptions = Object.values(OPEN_DATA_FILES)
      .filter(file => file.publisher === publisher)
      .map(({ resourceId, relativePath }) => {
        addFile(`/api/1/datasets/r/${resourceId}`, relativePath);
        const date = manifest[relativePath]?.updatedAt;
        return { id: resourceId, last_modified: `${date}T06:00:00.000000+00:00` };
      });
    resources.set(`/api/1/datasets/${slug}/`, {
      name: slug,
      readBody: () => JSON.stringify({ resources: descriptions }),
    });
  }

  leafletPaths.forEach(leafletPath => addFile(`/${leafletPath}`, leafletPath));
  const formatIndexRow = (leafletPath: string) => {
    const sha256 = createHash('sha256').update(readFile(leafletPath)).digest('hex');
    const cis = path.basename(leafletPath, '.html');
    return `${cis},notice,2026-09-01T08:00:00,,${baseUrl}/${leafletPath},${sha256},[]\n`;
  };
  resources.set(`/api/1/datasets/r/${DOCUMENT_INDEX_FILE.resourceId}`, {
    name: 'document index',
    readBody: () =>
      'cis,type,date_modification,date_export,url,sha256,images\n' +
      `90000001,rcp,2026-09-01T08:00:00,,${baseUrl}/rcp/90000001.html,${'0'.repeat(64)},[]\n` +
      leafletPaths.map(formatIndexRow).join(''),
  });
  return resources;
};

/**
 * Serves a source directory on loopback at the URL paths of the BDPM and of data.gouv.fr. Files
 * are read at each request, so a test publishes an update by editing them. A resource is named by
 * its path in the directory, "download page", "document index" or its dataset's slug.
 */
export const startSourceServer = async (sourceDirectory: string) => {
  const requestedNames: string[] = [];
  const faultsByName = new Map<string, Fault[]>();

  const server = createServer((request, response) => {
    const resource = listResources(sourceDirectory, baseUrl).get(request.url ?? '');
    if (!resource) {
      response.writeHead(404).end();
      return;
    }
    requestedNames.push(resource.name);
    const body = Buffer.from(resource.readBody());
    const fault = faultsByName.get(resource.name)?.shift();
    if (fault) {
      fault(response, body);
    } else {
      response.end(body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    baseUrl,
    /** The settings that point the download command at this server. */
    environment: { BDPM_BASE_URL: baseUrl, DATA_GOUV_BASE_URL: baseUrl },
    requestedNames,
    /** Answers the next `requestCount` requests for a resource with `fault`. */
    injectFault: (name: string, fault: Fault, requestCount = 100) => {
      faultsByName.set(name, Array<Fault>(requestCount).fill(fault));
    },
    stopServer: async () => {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
};
