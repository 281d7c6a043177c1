import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Dimensions, Linking } from 'react-native';

import {
  createAvoidEntryRow,
  createMedicationRow,
  createPresentationRow,
  TEST_CIS,
} from '../../../test/createTestCatalog';
import { renderMedication } from '../../../test/renderMedication';

const listHeadings = () => screen.getAllByRole('heading').map(heading => heading.props.children);

describe('alerts', () => {
  it('puts a withdrawal above the avoid banner, and both above the rating', async () => {
    await renderMedication({
      medication: [createMedicationRow({ authorisation_status: 'withdrawn' })],
      avoid_entry: [createAvoidEntryRow()],
    });
    expect(listHeadings().slice(1, 4)).toEqual([
      'Authorisation withdrawn',
      'To avoid',
      'Not rated',
    ]);
  });

  it.each([
    [{ authorisation_status: 'suspended' }, 'Authorisation suspended'],
    [{ authorisation_status: 'archived', has_agency_alert: 1 }, 'Safety alert'],
    [{ authorisation_status: 'repealed' }, 'Not rated'],
  ])('follows the title of %j with "%s"', async (fields, expectedHeading) => {
    await renderMedication({ medication: [createMedicationRow(fields)] });
    expect(listHeadings()[1]).toBe(expectedHeading);
  });

  it('gives the avoid reason in the interface language', async () => {
    await renderMedication(
      { avoid_entry: [createAvoidEntryRow()] },
      { settings: { language: 'fr' } },
    );
    expect(screen.getByText('Peut provoquer une forte somnolence.')).toBeOnTheScreen();
  });

  it('names the box of a shortage that concerns one box', async () => {
    const box = createPresentationRow();
    const shortage = {
      cis: TEST_CIS,
      cip13: box.cip13,
      status: 'outOfStock',
      start_date: '2026-05-18',
      updated_at: '2026-05-21',
      source_url: 'https://example.org/shortage',
    };
    await renderMedication({ presentation: [box], shortage: [shortage] });
    expect(screen.getByText(/From 18 May 2026.*This concerns one box only/)).toBeOnTheScreen();
  });

  it.each([
    [0, 1],
    [-1, 0],
  ])('lists a safety notice that ends in %i days %i time(s)', async (dayCount, expectedCount) => {
    const notice = {
      cis: TEST_CIS,
      title: 'Risque de surdosage',
      start_date: '2020-01-01',
      end_date: dayjs().add(dayCount, 'day').format('YYYY-MM-DD'),
      source_url: 'https://example.org/notice',
    };
    await renderMedication({ safety_notice: [notice] });
    expect(screen.queryAllByText('Risque de surdosage')).toHaveLength(expectedCount);
  });
});

describe('boxes', () => {
  const presentation = [createPresentationRow({ price_cents: 218, reimbursement_rates: '65' })];

  it.each([
    ['en', '€2.18 · 65% reimbursed'],
    ['fr', '2,18 € · remboursée à 65 %'],
  ])('formats the price and rate in %s', async (language, expectedText) => {
    await renderMedication({ presentation }, { settings: { language } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the 13-digit code', async () => {
    await renderMedication({ presentation });
    expect(screen.getByText('34009 900 000 1 6')).toBeOnTheScreen();
  });

  it('says when the source lists none', async () => {
    await renderMedication({});
    expect(screen.getByText(/lists no box/)).toBeOnTheScreen();
  });
});

it('keeps the strength of a salt and of its active part with their own names', async () => {
  const substance = {
    cis: TEST_CIS,
    position: 0,
    component: 'comprimé',
    name: 'AMOXICILLINE TRIHYDRATÉE',
    strength: '574 mg',
    strength_reference: 'un comprimé',
    moiety_name: 'AMOXICILLINE',
    moiety_strength: '500 mg',
  };
  await renderMedication({ substance: [substance] });
  expect(screen.getByText('AMOXICILLINE · 500 mg')).toBeOnTheScreen();
  expect(screen.getByText('As AMOXICILLINE TRIHYDRATÉE · 574 mg')).toBeOnTheScreen();
});

it('quotes what the medication is for while offline', async () => {
  const leaflet = {
    cis: TEST_CIS,
    updated_at: '2026-03-12',
    source_url: 'https://example.org/leaflet',
    uses_excerpt: 'Il est indiqué en cas de :\n• fièvre',
  };
  await renderMedication({ leaflet: [leaflet] }, { isConnected: false });
  expect(screen.getByText('fièvre')).toBeOnTheScreen();
});

it('links to the official page when there is no leaflet', async () => {
  const { user } = await renderMedication({});
  await user.press(screen.getByRole('button', { name: 'Open the official page' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/medication');
});

it('says when a link cannot be opened', async () => {
  const { user } = await renderMedication({});
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity handles the URL.'));
  await user.press(screen.getByRole('button', { name: 'Open the official page' }));
  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

it('keeps the name of a medication that has left the catalog', async () => {
  await renderMedication({ medication: [createMedicationRow({ cis: '90000002' })] });
  expect(listHeadings()).toEqual(['CALMOREX 500\u00a0mg', 'No longer listed']);
});

describe('after the name has scrolled out of view', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  it.each([
    [1, 2],
    [2, 1],
  ])('at font scale %i, has the name %i time(s)', async (fontScale, expectedCount) => {
    Dimensions.set({ window: { ...initialWindow, fontScale } });
    await renderMedication({});
    fireEvent.scroll(screen.getByTestId('medication-detail'), {
      nativeEvent: { contentOffset: { y: 300 } },
    });
    expect(screen.getAllByRole('heading', { name: /^CALMOREX/ })).toHaveLength(expectedCount);
  });
});

it('lets the user unstar a medication that has left the catalog', async () => {
  const favourite = {
    cis: TEST_CIS,
    name: 'CALMOREX 500 mg',
    form: 'gélule',
    addedAt: '2026-01-05T10:00:00.000Z',
    knownAlertIds: [],
  };
  const { user } = await renderMedication(
    { medication: [createMedicationRow({ cis: '90000002' })] },
    { favourites: [favourite] },
  );
  await user.press(screen.getByRole('button', { name: 'Remove from favourites' }));
  expect(screen.getByText('Removed from favourites')).toBeOnTheScreen();
});
