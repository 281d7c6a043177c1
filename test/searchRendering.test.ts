import { screen } from '@testing-library/react-native';

import { createHistoryEntry } from './createStoredItems';
import { createMedicationRow } from './createTestCatalog';
import { renderApp } from './renderApp';

const medication = Array.from({ length: 50 }, (_, index) =>
  createMedicationRow({ cis: String(90000001 + index), name: `CALMOREX ${index} mg, gélule` }),
);

const openSearch = async () => {
  const app = await renderApp({ catalogRows: { medication }, history: [createHistoryEntry()] });
  await app.user.press(screen.getByRole('button', { name: 'Search by name or substance' }));
  const field = screen.getByLabelText('Name or substance');
  await app.user.type(field, 'cal', { skipBlur: true });
  return { ...app, field };
};

// A host element receives a new props object whenever its component renders.
const listTextProps = () =>
  screen.getAllByText(/./, { includeHiddenElements: true }).map(element => element.props);

describe('typing in the search field', () => {
  it('re-renders no text outside the results', async () => {
    const { user, field } = await openSearch();
    const visibleProps = screen.getAllByText(/./).map(element => element.props);
    const homeProps = listTextProps().filter(props => !visibleProps.includes(props));

    await user.type(field, 'm', { skipBlur: true });

    const currentProps = listTextProps();
    expect(homeProps.length).toBeGreaterThan(0);
    expect(homeProps.filter(props => !currentProps.includes(props))).toEqual([]);
  });

  it('mounts only the first rows of 50 results', async () => {
    await openSearch();

    expect(screen.getAllByRole('button', { name: /^CALMOREX/ }).length).toBeLessThan(25);
  });
});
