import { describe, expect, it } from 'vitest';

import { createSourceDirectory } from '../../test/createSourceDirectory.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';
import { BDPM_FILES } from '../import/sources/bdpm/bdpmFiles.ts';

const EVALUATIONS_FILE = 'bdpm/CIS_HAS_SMR_bdpm.txt';

const database = useTestDatabase();
const { runImport } = database;

const publishSource = async (source = createSourceDirectory()) => {
  await runImport(source);
  return source;
};

const setEarlierDates = source =>
  source.editFile('manifest.json', text => text.replaceAll('2026-09-29', '2026-09-28'));

describe('row drop guard', () => {
  it('stops above 10% and names the file', async () => {
    const source = await publishSource();
    source.removeLastLines(EVALUATIONS_FILE, 5);
    await expect(runImport(source)).rejects.toThrow(
      `${source.resolvePath(EVALUATIONS_FILE)}: evaluations dropped from 40 to 35 rows`,
    );
    expect(await database.selectVersionNumbers()).toEqual([1]);
  });

  it('accepts exactly 10%', async () => {
    const source = await publishSource();
    source.removeLastLines(EVALUATIONS_FILE, 4);
    expect(await runImport(source)).toMatchObject({ version: 2 });
  });

  it('accepts a larger drop when allowed', async () => {
    const source = await publishSource();
    source.removeLastLines(EVALUATIONS_FILE, 20);
    expect(await runImport(source, { isRowDropAllowed: true })).toMatchObject({ version: 2 });
  });

  it('reports the drop in a dry run instead of stopping', async () => {
    const source = await publishSource();
    source.removeLastLines(EVALUATIONS_FILE, 20);
    expect((await runImport(source, { isDryRun: true })).regressions).toHaveLength(1);
  });

  it.each([
    ['bdpm', 'bdpm/HAS_LiensPageCT_bdpm.txt'],
    ['open-data', 'open-data/url_has.csv'],
    ['open-data', 'open-data/specialite_titulaire.csv'],
  ] as const)('stops when the %s lookup file %s is cut at a line end', async (format, fileName) => {
    const source = await publishSource(createSourceDirectory(format));
    source.removeLastLines(fileName, 10);
    await expect(runImport(source)).rejects.toThrow(new RegExp(`${fileName}: \\w+ dropped`));
  });
});

describe('date guard', () => {
  it('stops when a file is older than the published one', async () => {
    const source = await publishSource();
    setEarlierDates(source);
    await expect(runImport(source)).rejects.toThrow(
      `${EVALUATIONS_FILE}: its date, 2026-09-28, is earlier than the published 2026-09-29`,
    );
  });

  it('accepts an older file when allowed', async () => {
    const source = await publishSource();
    setEarlierDates(source);
    expect(await runImport(source, { isOlderSourceAllowed: true })).toMatchObject({ version: 2 });
  });
});

describe('a catalog with no medication in common', () => {
  const createUnrelatedSource = () => {
    const source = createSourceDirectory();
    for (const file of Object.values(BDPM_FILES).filter(file => file !== BDPM_FILES.hasLinks)) {
      source.editFile(file.relativePath, text => text.replace(/\b9(?=\d{7}\t)/g, '6'));
    }
    source.removePath('content/avoid-list.yaml');
    return source;
  };

  it('replaces the published one without its leaflets', async () => {
    const source = createSourceDirectory();
    source.writeLeaflet('90000001');
    await runImport(source);
    expect(await runImport(createUnrelatedSource())).toMatchObject({ version: 2 });
  });

  it('replaces the published one whatever its dates', async () => {
    await publishSource();
    const source = createUnrelatedSource();
    setEarlierDates(source);
    expect(await runImport(source)).toMatchObject({ version: 2 });
  });

  it('does not replace a larger one', async () => {
    await publishSource();
    const source = createUnrelatedSource();
    source.removeLastLines('bdpm/CIS_bdpm.txt', 10);
    await expect(runImport(source)).rejects.toThrow('medications dropped from 40 to 30 rows');
  });
});
