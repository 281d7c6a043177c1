import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createAvoidEntryRow,
  createEvaluationRow,
  createMedicationRow,
  TEST_CIS,
} from '../../../test/createTestCatalog';
import { renderMedication } from '../../../test/renderMedication';

const DO_NOT_STOP = 'Do not stop treatment alone; talk to your doctor or pharmacist.';

const createEvaluation = (grade, overrides = {}) =>
  createEvaluationRow({ grade, text: `Texte officiel ${grade}.`, ...overrides });

const renderRating = (grades, otherRows = {}) =>
  renderMedication({
    medication: [createMedicationRow({ best_grade: grades[0], worst_grade: grades.at(-1) })],
    evaluation: grades.map(grade => createEvaluation(grade)),
    ...otherRows,
  });

it.each([
  [['A'], 'Significant'],
  [['B'], 'Moderate'],
  [['C'], 'Low'],
  [['D'], 'Insufficient'],
  [['A', 'D'], 'Depends on the use'],
])('labels the grades %j "%s"', async (grades, expectedLabel) => {
  await renderRating(grades);
  expect(screen.getByRole('heading', { name: expectedLabel })).toBeOnTheScreen();
});

it('shows the official text of an A after one press', async () => {
  const { user } = await renderRating(['A']);
  expect(screen.queryByText('Texte officiel A.')).toBeNull();
  await user.press(screen.getByRole('button', { name: 'Official text' }));
  expect(screen.getByText('Texte officiel A.')).toBeOnTheScreen();
});

it.each(['C', 'D'])('shows the official text of a %s unfolded', async grade => {
  await renderRating([grade]);
  expect(screen.getByText(`Texte officiel ${grade}.`)).toBeOnTheScreen();
});

describe('a range with long official texts', () => {
  const createLongText = grade => `Texte ${grade}.${' Dans cet usage.'.repeat(50)}`;
  const renderLongRange = () =>
    renderRating(['A', 'D'], {
      evaluation: ['A', 'D'].map(grade => createEvaluation(grade, { text: createLongText(grade) })),
    });

  it('never folds the text of the D', async () => {
    await renderLongRange();
    expect(screen.getByText(createLongText('D'))).not.toHaveProp('numberOfLines');
  });

  it('unfolds the text of the A after one press', async () => {
    const { user } = await renderLongRange();
    await user.press(screen.getByRole('button', { name: 'Read more' }));
    expect(screen.getByText(createLongText('A'))).not.toHaveProp('numberOfLines');
  });

  it('puts the do-not-stop advice above them', async () => {
    await renderLongRange();
    expect(screen.getAllByText(/^(Do not stop|Texte)/)[0]).toHaveTextContent(DO_NOT_STOP);
  });
});

it('marks the official text as French for screen readers', async () => {
  await renderRating(['D']);
  expect(screen.getByText('Texte officiel D.')).toHaveProp('accessibilityLanguage', 'fr-FR');
});

it('lists the evaluations of a range from A to D, whatever their dates', async () => {
  await renderRating(['A', 'D'], {
    evaluation: [createEvaluation('D'), createEvaluation('A', { date: '2015-11-04' })],
  });
  const texts = screen.getAllByText(/^Texte officiel/).map(text => text.props.children);
  expect(texts).toEqual(['Texte officiel A.', 'Texte officiel D.']);
});

it('names an earlier grade that differs, with its year', async () => {
  await renderRating(['D'], {
    evaluation: [
      createEvaluation('D'),
      createEvaluation('A', { date: '2016-02-17', is_current: 0 }),
    ],
  });
  expect(screen.getByText(/earlier evaluation gave A \(Significant\) in 2016/)).toBeOnTheScreen();
});

it('does not mention an earlier grade that is the same', async () => {
  await renderRating(['A'], {
    evaluation: [
      createEvaluation('A'),
      createEvaluation('A', { date: '2016-02-17', is_current: 0 }),
    ],
  });
  expect(screen.queryByText(/evaluation gave/)).toBeNull();
});

it.each([
  [['A'], 0],
  [['B'], 0],
  [['C'], 1],
  [['D'], 1],
  [['A', 'B'], 1],
])('gives the grades %j the do-not-stop line %i time(s)', async (grades, expectedCount) => {
  await renderRating(grades);
  expect(screen.queryAllByText(DO_NOT_STOP)).toHaveLength(expectedCount);
});

it('does not repeat the do-not-stop line of an alert', async () => {
  await renderRating(['D'], { avoid_entry: [createAvoidEntryRow()] });
  expect(screen.getAllByText(DO_NOT_STOP)).toHaveLength(1);
});

it('says that no evaluation does not mean ineffective', async () => {
  await renderMedication({});
  expect(screen.getByText(/no evaluation.*does not mean it is ineffective/)).toBeOnTheScreen();
});

it('shows the official wording of a value that has no letter', async () => {
  await renderMedication({
    evaluation: [createEvaluationRow({ grade: null, smr_value: 'Faible conditionnel' })],
  });
  expect(screen.getByText(/^Faible conditionnel/)).toBeOnTheScreen();
});

it('opens the evaluation’s own page', async () => {
  const { user } = await renderRating(['A']);
  await user.press(screen.getByRole('link', { name: 'Open original: Health authority (HAS)' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/evaluation');
});

it('shows the grade in a shortcut while the card is below the viewport', async () => {
  await renderRating(['C']);
  const card = screen.getByTestId('rating-card');
  fireEvent(card, 'layout', { nativeEvent: { layout: { y: 700 } } });
  fireEvent(screen.getByTestId('medication-detail'), 'layout', {
    nativeEvent: { layout: { height: 640 } },
  });
  expect(screen.getByRole('button', { name: 'Go to the rating: Grade C, Low' })).toBeOnTheScreen();
});

describe('a generic', () => {
  const reference = createMedicationRow({
    cis: '90000002',
    name: 'ORIGINEX 500 mg, comprimé',
    best_grade: 'A',
    worst_grade: 'A',
  });
  const rows = {
    medication: [createMedicationRow({ is_generic: 1 }), reference],
    evaluation: [createEvaluation('A', { cis: reference.cis })],
    generic_reference: [{ cis: TEST_CIS, reference_cis: reference.cis }],
  };

  it('does not show its reference’s grade', async () => {
    await renderMedication(rows);
    expect(screen.queryByLabelText(/Grade A/)).toBeNull();
  });

  it('links to its reference', async () => {
    const { user } = await renderMedication(rows);
    await user.press(screen.getByRole('button', { name: /ORIGINEX/ }));
    expect(screen.getByRole('heading', { name: 'Significant' })).toBeOnTheScreen();
  });
});
