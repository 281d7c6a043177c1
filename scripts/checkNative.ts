// Runs the steps of a phone build that need no SDK. Run `npm run check:native`.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findForbiddenSources } from './findForbiddenSources';

type Platform = 'android' | 'ios';
type LinkedLibrary = { name: string; root: string; platforms: Record<Platform, object | null> };

const PLATFORMS: Platform[] = ['android', 'ios'];
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const ML_KIT_LIBRARY = 'react-native-vision-camera-barcode-scanner';
// The bundles are discarded, so the check needs no .env.
const API_BASE_URL = 'https://catalog.example.org';

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

const runCommand = (command: string, commandArguments: string[]): string => {
  const { status, error, stdout, stderr } = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, API_BASE_URL },
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    const output = error?.message ?? `${stdout}${stderr}`;
    throw new Error(`${[command, ...commandArguments].join(' ')} failed:\n${output}`);
  }
  return stdout;
};

const runNode = (...nodeArguments: string[]) => runCommand(process.execPath, nodeArguments);

const checkAutolinking = (libraries: LinkedLibrary[], platform: Platform) => {
  const unlinkedNames = libraries
    .filter(({ platforms }) => !platforms[platform])
    .map(({ name }) => name);
  const expectedNames = platform === 'ios' ? [ML_KIT_LIBRARY] : [];
  assert.deepEqual(
    unlinkedNames,
    expectedNames,
    `The libraries not linked on ${platform} are [${unlinkedNames}]; expected [${expectedNames}].`,
  );
  console.log(`${platform}: ${libraries.length - unlinkedNames.length} libraries autolinked`);
};

const checkCodegen = (libraries: LinkedLibrary[], platform: Platform, outputDirectory: string) => {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runNode(
    CODEGEN_SCRIPT,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    '--forceOutputPath',
  );

  const generatedPaths = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' });
  const specNames: string[] = libraries
    .map(({ root }) => readJson(path.join(root, 'package.json')).codegenConfig)
    .filter(codegenConfig => codegenConfig && !codegenConfig.includesGeneratedCode)
    .map(codegenConfig => codegenConfig.name);
  for (const specName of specNames) {
    assert.ok(
      generatedPaths.some(generatedPath => generatedPath.includes(specName)),
      `Codegen wrote no ${platform} file for ${specName}.`,
    );
  }
  console.log(`${platform}: codegen wrote ${specNames.length} library specs`);
};

const checkReleaseBundle = (platform: Platform, outputDirectory: string) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runNode(
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    // Gradle and Xcode leave minification to Hermes.
    ...['--dev', 'false', '--minify', 'false'],
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );

  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  assert.ok(
    sources.includes(path.resolve('index.js')),
    `The ${platform} source map does not list index.js by its absolute path.`,
  );
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  assert.equal(
    forbiddenSources.length,
    0,
    `The ${platform} bundle contains ${forbiddenSources.join(', ')}.`,
  );
  assert.equal(
    sources.some(source => source.includes(ML_KIT_LIBRARY)),
    platform === 'android',
    `${ML_KIT_LIBRARY} must be in the android bundle only.`,
  );
  assert.ok(
    readFileSync(bundlePath, 'utf8').includes(API_BASE_URL),
    `The ${platform} bundle does not contain API_BASE_URL (${API_BASE_URL}).`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules compiled to ${megabytes} MB of bytecode`);
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'noticlair-native-'));
try {
  const libraries = Object.values<LinkedLibrary>(
    JSON.parse(runNode(REACT_NATIVE_CLI, 'config')).dependencies,
  );
  for (const platform of PLATFORMS) {
    checkAutolinking(libraries, platform);
    checkCodegen(libraries, platform, temporaryDirectory);
  }
  for (const platform of PLATFORMS) {
    checkReleaseBundle(platform, temporaryDirectory);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
