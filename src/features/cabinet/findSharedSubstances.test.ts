import { createMedicationRow, createTestCatalog } from '../../../test/createTestCatalog';
import { findSharedSubstances } from './findSharedSubstances';

const INGREDIENTS = {
  90000001: ['paracétamol'],
  90000002: ['codéine', 'paracétamol'],
  90000003: ['codéine', 'paracétamol'],
  90000004: ['ibuprofène'],
};

const findGroups = async (...cisList) => {
  const database = await createTestCatalog({
    medication: Object.keys(INGREDIENTS).map(cis => createMedicationRow({ cis })),
    ingredient: Object.entries(INGREDIENTS).flatMap(([cis, names]) =>
      names.map(name => ({ cis, name })),
    ),
  });
  return findSharedSubstances(
    database,
    cisList.map(cis => ({ cis })),
  ).map(({ substanceNames, medications }) => [substanceNames, medications.map(({ cis }) => cis)]);
};

describe('findSharedSubstances', () => {
  it('finds nothing when the substances differ', async () => {
    expect(await findGroups('90000001', '90000004')).toEqual([]);
  });

  it('finds a substance inside a combination', async () => {
    expect(await findGroups('90000001', '90000002', '90000004')).toEqual([
      [['paracétamol'], ['90000001', '90000002']],
    ]);
  });

  it('groups the substances that the same medications share', async () => {
    expect(await findGroups('90000002', '90000003')).toEqual([
      [
        ['codéine', 'paracétamol'],
        ['90000002', '90000003'],
      ],
    ]);
  });

  it('names only the medications that contain each substance', async () => {
    expect(await findGroups('90000001', '90000002', '90000003')).toEqual([
      [['paracétamol'], ['90000001', '90000002', '90000003']],
      [['codéine'], ['90000002', '90000003']],
    ]);
  });

  it('ignores medications that are no longer listed', async () => {
    expect(await findGroups('90000098', '90000099')).toEqual([]);
  });
});
