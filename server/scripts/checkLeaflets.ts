import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { program } from 'commander';
import { resolveCallerPath } from '../src/commands/resolveCallerPath.ts';
import { compareWithSource } from '../src/import/leaflets/check/compareWithSource.ts';
import { convertLeaflet } from '../src/import/leaflets/convertLeaflet.ts';

const MIN_PUBLISH_RATE = 0.99;

const { sourceDirectory } = program
  .description('Converts every leaflet and compares its words and symbols with the source file.')
  .requiredOption('--source-directory <directory>', 'holds leaflets/<cis>.html', resolveCallerPath)
  .parse()
  .opts<{ sourceDirectory: string }>();

const leafletDirectory = path.join(sourceDirectory, 'leaflets');
const fileNames = statSync(leafletDirectory, { throwIfNoEntry: false })?.isDirectory()
  ? readdirSync(leafletDirectory).filter(fileName => /^\d{8}\.html$/.test(fileName))
  : [];
if (fileNames.length === 0) {
  program.error(`error: no <cis>.html file in ${leafletDirectory}`);
}

const counts = { converted: 0, absent: 0, rejected: 0, different: 0, withoutExcerpt: 0 };
let conversionMilliseconds = 0;

for (const fileName of fileNames) {
  const bytes = readFileSync(path.join(leafletDirectory, fileName));
  const startTime = performance.now();
  const conversion = convertLeaflet(bytes, { sourceUrl: 'https://example.org/' });
  conversionMilliseconds += performance.now() - startTime;
  counts[conversion.kind] += 1;

  if (conversion.kind === 'rejected') {
    console.log(`${fileName} rejected: ${conversion.cause}`);
  } else if (conversion.kind === 'converted') {
    const differences = compareWithSource(bytes, conversion);
    differences.forEach(difference => console.log(`${fileName} differs in ${difference}`));
    counts.different += Number(differences.length > 0);
    counts.withoutExcerpt += Number(conversion.usesExcerpt === '');
  }
}

const leafletCount = counts.converted + counts.rejected;
const publishRate = counts.converted / Math.max(leafletCount, 1);
console.log(`Files: ${fileNames.length}, of which ${counts.absent} hold no leaflet
Converted with six sections: ${counts.converted} of ${leafletCount} (${(publishRate * 100).toFixed(1)}%)
Same words and symbols as the source: ${counts.converted - counts.different} of ${counts.converted}
Without an excerpt: ${counts.withoutExcerpt}
Conversion time: ${(conversionMilliseconds / fileNames.length).toFixed(1)} ms a file`);

process.exitCode = counts.different === 0 && publishRate >= MIN_PUBLISH_RATE ? 0 : 1;
