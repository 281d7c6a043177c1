import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { createTestCatalogFile } from '../../test/createTestCatalog';
import { runScript } from '../runScript';
import { sampleCatalogRows, sampleLeaflets } from './sampleContent';
import { FAKE_API_MODES, type FakeApiMode, startFakeApi } from './startFakeApi';

const MODE_LIST = Object.entries(FAKE_API_MODES)
  .map(([mode, description]) => `  ${mode.padEnd(16)}${description}`)
  .join('\n');

const parseMode = (text: string): FakeApiMode => {
  if (!Object.hasOwn(FAKE_API_MODES, text)) {
    throw new Error(`Unknown mode "${text}". The modes are:\n${MODE_LIST}`);
  }
  return text as FakeApiMode;
};

const runFakeApi = async () => {
  const { values } = parseArgs({
    options: {
      mode: { type: 'string', default: 'normal' },
      port: { type: 'string', default: '3001' },
    },
  });
  const mode = parseMode(values.mode);
  const api = await startFakeApi({
    catalogFile: await createTestCatalogFile(sampleCatalogRows),
    leaflets: sampleLeaflets,
    port: Number(values.port),
  });
  api.mode = mode;
  console.log(`Fake catalog API at ${api.baseUrl}, in mode "${mode}".`);
  console.log(`Type a mode and press Enter to switch:\n${MODE_LIST}`);

  createInterface({ input: process.stdin }).on('line', line => {
    try {
      api.mode = parseMode(line.trim());
      console.log(`The mode is now "${api.mode}".`);
    } catch (error) {
      console.error(String(error));
    }
  });
};

runScript(runFakeApi);
