import { createMedicationRow, createTestCatalog } from '../../../test/createTestCatalog';
import { MAX_RESULT_COUNT, searchMedications } from './searchMedications';
import { MAX_QUERY_LENGTH } from './searchQuery';

/** An entry is a name, or a name followed by its ingredients. */
const searchCatalog = async (entries: (string | string[])[], query: string) => {
  const medications = entries.map((entry, index) => {
    const [name, ...ingredients] = [entry].flat();
    return { cis: String(90000001 + index), name, ingredients };
  });
  const database = await createTestCatalog({
    medication: medications.map(({ cis, name }) => createMedicationRow({ cis, name })),
    ingredient: medications.flatMap(({ cis, ingredients }) =>
      ingredients.map(name => ({ cis, name })),
    ),
  });
  const result = searchMedications(database, query);
  database.close();
  return {
    ...result,
    nameMatches: result.nameMatches.map(({ name }) => name),
    substanceMatches: result.substanceMatches.map(({ name }) => name),
  };
};

const findNames = async (entries, query) => (await searchCatalog(entries, query)).nameMatches;
const findBySubstance = async (entries, query) =>
  (await searchCatalog(entries, query)).substanceMatches;
const createNumberedNames = (brand: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${brand} ${index + 1} mg`);

describe('name matches', () => {
  it.each([
    ['CALMOREX 1000', 'CALMOREX 1000 mg, comprimé'],
    ['calmorex 1000mg', 'CALMOREX 1000 mg, comprimé'],
    ['calmorex 1 000', 'CALMOREX 1000 mg, comprimé'],
    ['lmor', 'CALMOREX 1000 mg, comprimé'],
    ['serenax 0.25', 'SERENAX 0,25 mg, comprimé'],
    ['spasmex-lyoc', 'SPASMEX LYOC 80 mg'],
    ['œstrovel', 'OESTROVEL 0,06 %'],
    ['amoxicilline 500', 'AMOXICILLINE VAUCEL 500 mg'],
    ['bisoprolol 2.5', 'BISOPROLOL VAUCEL 2,5 mg'],
    ['paracétamol 500', 'PARACETAMOL VAUCEL 500 mg'],
    ['alprazolam 0,5', 'ALPRAZOLAM VAUCEL 0,50 mg'],
    ['heparex 10000', 'HEPAREX 10 000 UI'],
    ['heparex 10 000', 'HEPAREX 10 000 UI'],
    ['heparex 10 0', 'HEPAREX 10 000 UI'],
    ['duotens 5 160', 'DUOTENS 5 mg/160 mg'],
    ['amox vau gel', 'AMOXICILLINE VAUCEL 500 mg, gélule'],
    ['thyrex 75µg', 'THYREX 75 microgrammes'],
    ['thyrex 75 mcg', 'THYREX 75 microgrammes'],
    ['5%', 'GLUCOVEL 5 %'],
  ])('"%s" finds %s', async (query, name) => {
    expect(await findNames([name, 'AUTREX'], query)).toEqual([name]);
  });

  it.each([
    ['amoxicilline 50', 'AMOXICILLINE VAUCEL 500 mg'],
    ['bisoprolol 5', 'BISOPROLOL VAUCEL 2,5 mg'],
    ['bisoprolol 2', 'BISOPROLOL VAUCEL 2,5 mg'],
    ['heparex 500', 'HEPAREX 2 500 UI'],
    ['thyrex 75 µg', 'THYREX 75 mg'],
    ['interex 106', 'INTEREX 2 x 10⁶ UI'],
    ['500 amoxicilline', 'AMOXICILLINE VAUCEL 500 mg'],
    ['moxicilline 500', 'AMOXICILLINE VAUCEL 500 mg'],
    ['co tensec', 'TENSEC 20 mg, comprimé'],
    ['%%', 'GLUCOVEL 5 %'],
    ['c_lm', 'CALMOREX'],
    ["' OR 1=1 --", 'CALMOREX'],
    ['c', 'CALMOREX'],
    [' c- ', 'CALMOREX'],
  ])('"%s" does not find %s', async (query, name) => {
    expect(await findNames([name], query)).toEqual([]);
  });

  it('finds nothing for a query over the length limit', async () => {
    expect(await findNames(['CALMOREX'], 'calm'.padEnd(MAX_QUERY_LENGTH + 1))).toEqual([]);
  });

  it('sorts by how early the match starts', async () => {
    const expected = ['TENSEC 20 mg', 'CO-TENSEC 20 mg', 'ANTITENSEC 5 mg'];

    expect(await findNames([...expected].reverse(), 'tensec')).toEqual(expected);
  });

  it('sorts equal starts alphabetically, with numbers in numeric order', async () => {
    const expected = ['THYREX 25 µg', 'THYREX 100 µg', 'THYREXAL 5 µg'];

    expect(await findNames([...expected].reverse(), 'thyrex')).toEqual(expected);
  });

  it('puts substring matches, then single substances, first at an equal start', async () => {
    const entries = [
      ['PARACETAMOL CODEINE VAUCEL 500 mg/30 mg', 'paracétamol', 'codéine'],
      ['PARACETAMOL VAUCEL 500 mg', 'paracétamol'],
      ['PARACETAMOL 500 mg/CAFEINE 50 mg', 'paracétamol', 'caféine'],
    ];

    expect(await findNames(entries, 'paracetamol 500')).toEqual(
      entries.map(([name]) => name).reverse(),
    );
  });
});

describe('substance matches', () => {
  const entries = [
    ['ACALMEX 1000 mg/30 mg', 'paracétamol', 'codéine'],
    ['CALMOREX 100 mg', 'paracétamol'],
    ['CALMOREX 1000 mg', 'paracétamol'],
    ['PARACETAMOL VAUCEL 1000 mg', 'paracétamol'],
    ['TONIVEL 250 µg', 'vitamine B12', 'citrate de zinc'],
    ['TUSSEX 0,33 mg/ml', 'oxomémazine'],
  ];

  it('lists a medication that contains the typed substance', async () => {
    expect(await findBySubstance(entries, 'oxomemazine')).toEqual(['TUSSEX 0,33 mg/ml']);
  });

  it('lists single substances first and repeats no name match', async () => {
    expect(await findBySubstance(entries, 'paracet')).toEqual([
      'CALMOREX 100 mg',
      'CALMOREX 1000 mg',
      'ACALMEX 1000 mg/30 mg',
    ]);
  });

  it('requires the whole typed number in the name', async () => {
    expect(await findBySubstance(entries, 'paracétamol 100mg')).toEqual(['CALMOREX 100 mg']);
  });

  it('accepts several substances in any order', async () => {
    expect(await findBySubstance(entries, 'codeine paracetamol')).toEqual([
      'ACALMEX 1000 mg/30 mg',
    ]);
  });

  it('accepts a number that belongs to the substance', async () => {
    expect(await findBySubstance(entries, 'vitamine b12')).toEqual(['TONIVEL 250 µg']);
  });

  it('does not take any word in D for vitamin D', async () => {
    expect(await findBySubstance(entries, 'vitamine d')).toEqual([]);
  });

  it('does not take vitamin B1 for vitamin B12', async () => {
    expect(await findBySubstance(entries, 'vitamine b1')).toEqual([]);
  });
});

describe('the result limit', () => {
  it('does not report a full list as truncated', async () => {
    const result = await searchCatalog(createNumberedNames('CALMOREX', MAX_RESULT_COUNT), 'calm');

    expect([result.nameMatches.length, result.isTruncated]).toEqual([MAX_RESULT_COUNT, false]);
  });

  it('keeps the first matches of a longer list', async () => {
    const names = createNumberedNames('CALMOREX', MAX_RESULT_COUNT + 1);

    expect(await searchCatalog(names, 'calm')).toMatchObject({
      nameMatches: names.slice(0, MAX_RESULT_COUNT),
      isTruncated: true,
    });
  });

  it('counts both groups together', async () => {
    const brands = createNumberedNames('CALMOREX', 2).map(name => [name, 'paracétamol']);
    const generics = createNumberedNames('PARACETAMOL', MAX_RESULT_COUNT - 1);

    expect(await searchCatalog([...brands, ...generics], 'paracetamol')).toMatchObject({
      substanceMatches: ['CALMOREX 1 mg'],
      isTruncated: true,
    });
  });
});

describe('the suggestion', () => {
  const entries = [['CALMOREX 2,5 mg', 'oxomémazine'], 'CALMOTEX 5 mg', 'XOLAX 1 mg'];

  it.each([
    ['an added letter', 'calmorrex', 'CALMOREX'],
    ['a wrong first letter', 'zolax', 'XOLAX'],
    ['an added first letter', 'hxolax', 'XOLAX'],
    ['two swapped letters', 'clamotex', 'CALMOTEX'],
    ['a substance', 'oxomemasine', 'OXOMEMAZINE'],
    ['a name with a strength that exists', 'calmorrex 2,5', 'CALMOREX 2.5'],
    ['a name with a strength that does not exist', 'calmorrex 750', 'CALMOREX'],
  ])('corrects %s', async (_description, query, suggestion) => {
    expect(await searchCatalog(entries, query)).toEqual({
      nameMatches: [],
      substanceMatches: [],
      isTruncated: false,
      suggestion,
    });
  });

  it.each([
    ['a query with matches', 'calmorex'],
    ['a correct name with another strength', 'calmorex 750'],
    ['a distant spelling', 'calvitiex'],
    ['two edits in a short word', 'zolux'],
  ])('is absent for %s', async (_description, query) => {
    expect((await searchCatalog(entries, query)).suggestion).toBeNull();
  });
});
