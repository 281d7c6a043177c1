import { copyFileSync, renameSync, rmSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { copySampleSources } from '../../../../test/sampleSources.ts';
import { readSourceRecords } from '../readSourceRecords.ts';
import { BDPM_FILES } from './bdpmFiles.ts';

const readSample = () => readSourceRecords(copySampleSources('bdpm'));

const readEditedSample = (file: keyof typeof BDPM_FILES, search: string | RegExp, text: string) => {
  const sample = copySampleSources('bdpm');
  sample.editFile(BDPM_FILES[file].relativePath, content => content.replace(search, text));
  return readSourceRecords(sample);
};

const findRecord = ({ records }, cis: string) => records.find(record => record.cis === cis);

describe('medications', () => {
  it('reads every field', async () => {
    const sourceUrl =
      'https://base-donnees-publique.medicaments.gouv.fr/medicament/90000010/extrait';
    expect(findRecord((await readSample()).medications, '90000010')).toEqual({
      cis: '90000010',
      name: 'SEDAVIL 10 mg/2 ml, solution injectable',
      form: 'solution injectable',
      routes: ['intramusculaire', 'intraveineuse'],
      holder: 'BIOTHÉLIS FRANCE',
      authorisationStatus: 'active',
      hasAgencyAlert: false,
      isMarketed: true,
      isHomeopathic: false,
      sourceUrl,
      leafletUrl: `${sourceUrl}#tab-notice`,
    });
  });

  it.each([
    ['90000009', { authorisationStatus: 'withdrawn', hasAgencyAlert: true }],
    ['90000027', { authorisationStatus: 'repealed', hasAgencyAlert: false, isMarketed: false }],
    ['90000036', { name: 'IMMUNAX 2 x 10⁶ UI (0,1 mg), solution injectable' }],
  ])('reads %s as %j', async (cis, expected) => {
    expect(findRecord((await readSample()).medications, cis)).toMatchObject(expected);
  });

  it('treats a quote as text', async () => {
    const { medications } = await readEditedSample('medications', 'CALMOREX', '"CALMOREX');
    expect(medications.records[0].name).toBe('"CALMOREX 1000 mg, comprimé');
  });

  it('recognises homeopathy under an ordinary authorisation', async () => {
    const { medications } = await readEditedSample(
      'medications',
      /Enreg[^\t]*/,
      'Procédure nationale',
    );
    expect(findRecord(medications, '90000037').isHomeopathic).toBe(true);
  });

  it('skips and counts a repeated row', async () => {
    const { medications } = await readEditedSample('medications', /^[^\n]*\n/, '$&$&');
    expect(medications.skippedCounts).toEqual({ 'duplicate row': 1 });
  });
});

describe('presentations', () => {
  it('reads a price with a thousands comma', async () => {
    expect(findRecord((await readSample()).presentations, '90000036').priceCents).toBe(146_629);
  });

  it('reads several rates, with or without a space', async () => {
    const { presentations } = await readEditedSample('presentations', '65%', '65 %; 100%');
    expect(presentations.records[0].reimbursementRates).toEqual([65, 100]);
  });

  it('skips and counts a wrong check digit', async () => {
    const { presentations } = await readEditedSample(
      'presentations',
      '3400990000016',
      '3400990000017',
    );
    expect(presentations.skippedCounts).toEqual({ 'invalid CIP13 check digit': 1 });
  });
});

describe('evaluations', () => {
  it('reads the text as lines, with the link of its HAS code', async () => {
    expect(findRecord((await readSample()).evaluations, '90000006')).toMatchObject({
      date: '2024-03-20',
      text: expect.stringMatching(/dans :\n• la polyarthrite .*,\n• .* sévère\.$/),
      sourceUrl: 'https://example.org/has/CT-90007',
    });
  });

  it('keeps a value that has no grade', async () => {
    const { evaluations } = await readEditedSample('evaluations', '\tImportant', '\tMajeur');
    expect(evaluations.records[0].smrValue).toBe('Majeur');
  });

  it('reads a reason with a curly apostrophe like any other', async () => {
    const { evaluations } = await readEditedSample('evaluations', /Extension d'/g, 'Extension d’');
    expect(findRecord(evaluations, '90000011').reason).toBe("Extension d'indication");
  });

  it('drops a link that is not HTTP(S)', async () => {
    const { evaluations } = await readEditedSample('hasLinks', 'https:', 'ftp:');
    expect(evaluations.records[0].sourceUrl).toBeNull();
  });
});

describe('alerts', () => {
  const timestampedName = 'bdpm/CIS_InfoImportantes_20260509145155_bdpm.txt';
  const plainName = BDPM_FILES.safetyNotices.relativePath;

  it('reads a shortage of one presentation', async () => {
    expect(findRecord((await readSample()).shortages, '90000015')).toEqual({
      cis: '90000015',
      cip13: '3400990000153',
      status: 'outOfStock',
      startDate: '2026-10-05',
      updatedAt: '2026-10-19',
      sourceUrl: 'https://example.org/ansm/disponibilites/90000015',
    });
  });

  it("takes a safety notice's title and URL from its link", async () => {
    expect(findRecord((await readSample()).safetyNotices, '90000016')).toEqual({
      cis: '90000016',
      title: 'Anti-inflammatoires et infections : rappel du bon usage',
      startDate: '2019-04-18',
      endDate: '2021-04-18',
      sourceUrl: 'https://example.org/ansm/informations/4',
    });
  });

  it.each(['shortages', 'safetyNotices'] as const)(
    "links %s to the medication's page when their URL is not HTTP(S)",
    async dataset => {
      const records = await readEditedSample(dataset, 'https:', 'tel:');
      expect(records[dataset].records[0].sourceUrl).toMatch(/\/medicament\/\d{8}\/extrait$/);
    },
  );

  it('dates a timestamped safety notice file by its name', async () => {
    const sample = copySampleSources('bdpm');
    renameSync(sample.resolvePath(plainName), sample.resolvePath(timestampedName));
    expect((await readSourceRecords(sample)).safetyNotices.updatedAt).toBe('2026-05-09');
  });

  it('refuses to choose between two safety notice files', async () => {
    const sample = copySampleSources('bdpm');
    copyFileSync(sample.resolvePath(plainName), sample.resolvePath(timestampedName));
    await expect(readSourceRecords(sample)).rejects.toThrow('keep only the most recent one');
  });
});

describe('faults', () => {
  it.each(Object.values(BDPM_FILES))('requires $relativePath', async ({ relativePath }) => {
    const sample = copySampleSources('bdpm');
    rmSync(sample.resolvePath(relativePath));
    await expect(readSourceRecords(sample)).rejects.toThrow(`${relativePath}: the file is missing`);
  });

  it.each([
    [
      'medications',
      'retirée',
      'annulée',
      ':9: invalid authorisation status "Autorisation annulée"',
    ],
    ['medications', '90000002', '90000001', ':2: invalid code "90000001": expected a unique code'],
    ['medications', '\tNon\r', '\r', ':1: expected 12 tab-separated columns, found 11'],
    ['presentations', '3400990000016', '3,40099E+12', ':1: invalid CIP13 "3,40099E+12"'],
    ['presentations', '1,16', '1,160', ':1: invalid price "1,160"'],
    ['evaluations', '20210616', '20210231', ':1: invalid evaluation date "20210231"'],
    ['evaluations', '20210616', '00000616', ':1: invalid evaluation date "00000616"'],
    ['hasLinks', /^(\S+)\t(\S+)/, '$2\t$1', ':1: invalid link "CT-90001"'],
    ['shortages', '\t2\t', '\t5\t', ':1: invalid status code "5"'],
  ] as const)('refuses %s where %s is %j', async (file, search, replacement, message) => {
    await expect(readEditedSample(file, search, replacement)).rejects.toThrow(
      BDPM_FILES[file].relativePath + message,
    );
  });
});
