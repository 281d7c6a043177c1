import { describe, expect, it } from 'vitest';
import { copySampleSources } from '../../../../test/sampleSources.ts';
import { readSourceRecords } from '../readSourceRecords.ts';
import { OPEN_DATA_FILES } from './openDataFiles.ts';

type Edit = [file: keyof typeof OPEN_DATA_FILES, search: string | RegExp, replacement: string];

const readSample = (...edits: Edit[]) => {
  const sample = copySampleSources('open-data');
  for (const [file, search, replacement] of edits) {
    sample.editFile(OPEN_DATA_FILES[file].relativePath, text => text.replace(search, replacement));
  }
  return readSourceRecords(sample);
};

describe('CSV layout', () => {
  it.each<[string, ...Edit]>([
    ['columns in another order', 'generics', /^(\w+),(\w+)/gm, '$2,$1'],
    ['an added column', 'generics', /\n/g, ',extra\n'],
    ['no final line feed', 'generics', /\n$/, ''],
    ['a delimiter at the end of each line', 'evaluations', /\r\n/g, ';\r\n'],
    ['spaces after the header', 'evaluations', '\r\n', '  \r\n'],
  ])('reads the same records with %s', async (_name, ...edit) => {
    const [file] = edit;
    expect((await readSample(edit))[file].records).toEqual((await readSample())[file].records);
  });

  it.each<[...Edit, string]>([
    ['medications', 'statut_amm', 'statut', ':1: missing column "statut_amm"'],
    ['medications', 'date_amm', 'statut_amm', ':1: repeated column "statut_amm"'],
    ['evaluations', 'Valeur SMR', 'Niveau', ':1: missing column "Valeur SMR"'],
    ['shortages', /\n.*/s, '\n', ': the file is empty'],
    ['medications', 'RETIREE', 'ANNULEE', ':10: invalid statut_amm "ANNULEE"'],
    ['medications', 'DISPONIBLE', 'RAPPEL', ':2: invalid disponibilite "RAPPEL"'],
    ['medications', 'NATIONALE', 'AUTRE', ':2: invalid procedure "AUTRE"'],
    ['presentations', 'COMMERCIALISEE', 'OUI', ':2: invalid statut_commercialisation "OUI"'],
    ['composition', 'Substance active', 'Excipient', ':2: invalid nature "Excipient"'],
    ['composition', '90000001,1', '90000001,2', ':2: invalid cis/numero_element "90000001/2"'],
    ['evaluations', 'Important', 'IMPORTANT', ':2: invalid Valeur SMR "IMPORTANT"'],
    ['evaluations', '16/06/2021', '06/16/2021', ':2: invalid Date avis définitif "06/16/2021"'],
    ['generics', 'REFERENCE', 'HYBRIDE', ':2: invalid role "HYBRIDE"'],
    ['prescriptionConditions', ',120', ',999', ':2: invalid code_delivrance "999"'],
  ])('refuses %s where %s is %j', async (file, search, replacement, message) => {
    await expect(readSample([file, search, replacement])).rejects.toThrow(
      OPEN_DATA_FILES[file].relativePath + message,
    );
  });
});

describe('medications', () => {
  it('leaves out the form and routes, and links to Info Médicament', async () => {
    expect((await readSample()).medications.records[0]).toMatchObject({
      form: '',
      routes: [],
      sourceUrl: 'https://infomedicament.beta.gouv.fr/medicaments/90000001',
    });
  });

  it('is not marketed when it is unavailable and no presentation is on sale', async () => {
    const { medications } = await readSample();
    expect(medications.records.find(({ cis }) => cis === '90000028')?.isMarketed).toBe(false);
  });

  it('has no marketing status when it is unavailable and a presentation is on sale', async () => {
    const { medications } = await readSample(['medications', 'DISPONIBLE', 'INDISPONIBLE']);
    expect(medications.records[0].isMarketed).toBeNull();
  });

  it('is skipped and counted when it has no authorisation status', async () => {
    const { medications } = await readSample(['medications', 'ACTIVE', '']);
    expect(medications.skippedCounts).toEqual({ 'no authorisation status': 1 });
  });
});

describe('composition', () => {
  it('separates a strength from the reference quantity that it states', async () => {
    const { composition } = await readSample(['composition', '1000 mg', '5 mg pour 1 ml']);
    expect(composition.records[0]).toMatchObject({ strength: '5 mg', strengthReference: '1 ml' });
  });

  it('does not link the substances of two components that have the same name', async () => {
    const { composition } = await readSample(
      ['components', /$/, '90000001,2,comprimé,2,un comprimé\n'],
      ['composition', /$/, '90000001,2,1,99999,CAFÉINE,Substance active,50 mg,1\n'],
    );
    expect(composition.records.at(-1)?.linkNumber).not.toBe(composition.records[0].linkNumber);
  });
});

describe('evaluations and alerts', () => {
  it('keeps one evaluation for the rows of several presentations', async () => {
    const { evaluations } = await readSample();
    expect(evaluations.records.filter(({ cis }) => cis === '90000001')).toHaveLength(2);
  });

  it('links an evaluation by its Evamed code', async () => {
    const { evaluations } = await readSample();
    expect(evaluations.records[0].sourceUrl).toBe('https://example.org/has/CT-90001');
  });

  it('dates a shortage by its start when it was never updated', async () => {
    const { shortages } = await readSample(['shortages', '2026-09-21', '']);
    expect(shortages.records[0].updatedAt).toBe('2026-08-10');
  });

  it("links a safety notice without a link to the medication's page", async () => {
    const { safetyNotices } = await readSample(['safetyNotices', /"<a .*<\/a>"/, '<p>Rappel</p>']);
    expect(safetyNotices.records[0]).toMatchObject({
      title: 'Rappel',
      sourceUrl: 'https://infomedicament.beta.gouv.fr/medicaments/90000032',
    });
  });
});
