import { createTemporaryDatabase } from '../../dev/postgres';
import { runServerScript, startApiServer, stopProcess } from '../../dev/serverCommands';
import { PREVIEW_ROOT } from './buildPreview';

/** Starts the real server on an empty database, and the built preview in front of it. */
export const startBackend = async () => {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const runScript = (scriptArguments: [string, ...string[]], environment?: NodeJS.ProcessEnv) =>
    runServerScript(scriptArguments, { databaseUrl, environment, isQuiet: true });
  await runScript(['migrate']);
  const api = await startApiServer({ databaseUrl, port: 0 });

  const { preview } = await import('vite');
  const previewServer = await preview({
    root: PREVIEW_ROOT,
    logLevel: 'silent',
    build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
    server: { proxy: { '/api/': { target: api.url } } },
    preview: { port: 0 },
  });

  return {
    previewUrl: previewServer.resolvedUrls.local[0],
    runScript,
    importSources: (sourceDirectory: string) =>
      runScript(['import', '--source-directory', sourceDirectory]),
    async stopBackend() {
      await previewServer.close();
      await stopProcess(api.process);
      await dropDatabase();
    },
  };
};

export type Backend = Awaited<ReturnType<typeof startBackend>>;
