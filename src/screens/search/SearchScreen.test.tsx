import { screen } from '@testing-library/react-native';

import {
  createAvoidEntryRow,
  createMedicationRow,
  TEST_CIS,
} from '../../../test/createTestCatalog';
import { renderApp } from '../../../test/renderApp';
import { lightColors } from '../../shared/theme/colors';

const searchFor = async (query, catalogRows = {}) => {
  const app = await renderApp({ catalogRows });
  await app.user.press(screen.getByRole('button', { name: 'Search by name or substance' }));
  await app.user.paste(screen.getByLabelText('Name or substance'), query);
  return app;
};

it('reads a result as one phrase: name, form, alert, grade and holder', async () => {
  await searchFor('calm', {
    medication: [createMedicationRow({ best_grade: 'D', worst_grade: 'D', previous_grade: 'A' })],
    avoid_entry: [createAvoidEntryRow()],
  });
  const name =
    'CALMOREX 500 mg, comprimé, To avoid, Grade D, Insufficient, previously A, LABORATOIRE VAUCEL';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('highlights the match', async () => {
  await searchFor('more');
  expect(screen.getByText('MORE')).toHaveStyle({ color: lightColors.accent });
});

it('lists substance matches under their own heading', async () => {
  const substance = {
    cis: TEST_CIS,
    position: 0,
    component: 'comprimé',
    name: 'PARACÉTAMOL',
    strength: '500 mg',
    strength_reference: '',
    moiety_name: '',
    moiety_strength: '',
  };
  await searchFor('paracetamol', {
    substance: [substance],
    ingredient: [{ cis: TEST_CIS, name: 'paracétamol' }],
  });
  expect(
    screen.getByRole('heading', { name: 'Containing this active substance' }),
  ).toBeOnTheScreen();
});

it('says when the list is cut', async () => {
  const medication = Array.from({ length: 51 }, (_, index) =>
    createMedicationRow({ cis: String(90000001 + index), name: `CALMOREX ${index} mg, gélule` }),
  );
  await searchFor('calm', { medication });
  expect(screen.getByRole('heading', { name: 'First 50 medications' })).toBeOnTheScreen();
});

it('does not search for one character', async () => {
  await searchFor('c');
  expect(screen.getByText('Type the name on the box')).toBeOnTheScreen();
});

it('offers a near spelling only under the empty state', async () => {
  await searchFor('calmorrex');
  expect(screen.getByText('No medication matches')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Did you mean CALMOREX?' })).toBeOnTheScreen();
});

it('searches for the suggestion when it is pressed', async () => {
  const { user } = await searchFor('calmorrex');
  await user.press(screen.getByRole('button', { name: 'Did you mean CALMOREX?' }));
  expect(screen.getByRole('heading', { name: '1 medication' })).toBeOnTheScreen();
});
