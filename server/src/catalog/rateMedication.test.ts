import { describe, expect, it } from 'vitest';

import { rateMedication } from './rateMedication.ts';

const createEvaluation = (year: number, smrValue: string, reason = 'Inscription (CT)') => ({
  date: `${year}-01-15`,
  smrValue,
  reason,
});

const createExtension = (year: number, smrValue: string) =>
  createEvaluation(year, smrValue, "Extension d'indication");

const getRange = (...evaluations: ReturnType<typeof createEvaluation>[]) => {
  const { bestGrade, worstGrade } = rateMedication(evaluations);
  return [bestGrade, worstGrade];
};

describe('grade range', () => {
  it.each([
    ['Important', 'A'],
    ['Modéré', 'B'],
    ['Faible', 'C'],
    ['Insuffisant', 'D'],
    ['Important conditionnel', null],
    ['Non précisé', null],
  ])('maps %s to %s', (smrValue, grade) => {
    expect(getRange(createEvaluation(2020, smrValue))).toEqual([grade, grade]);
  });

  it('is empty without an evaluation', () => {
    expect(getRange()).toEqual([null, null]);
  });

  it('follows the latest date, whatever the order of the rows', () => {
    expect(
      getRange(
        createEvaluation(2010, 'Important'),
        createEvaluation(2020, 'Faible'),
        createEvaluation(2015, 'Modéré'),
      ),
    ).toEqual(['C', 'C']);
  });

  it('spans the values of the latest date', () => {
    expect(
      getRange(createEvaluation(2020, 'Insuffisant'), createEvaluation(2020, 'Modéré')),
    ).toEqual(['B', 'D']);
  });

  it('ignores an unmapped value beside a mapped one', () => {
    expect(
      getRange(createEvaluation(2020, 'Commentaires'), createEvaluation(2020, 'Modéré')),
    ).toEqual(['B', 'B']);
  });

  it('does not fall back to an earlier date when the latest value is unmapped', () => {
    expect(
      getRange(createEvaluation(2010, 'Important'), createEvaluation(2020, 'Commentaires')),
    ).toEqual([null, null]);
  });

  it('follows an accepted extension', () => {
    expect(getRange(createEvaluation(2010, 'Important'), createExtension(2020, 'Modéré'))).toEqual([
      'B',
      'B',
    ]);
  });
});

describe('refused extension', () => {
  it('counts evaluations back to the latest one that is not an extension', () => {
    expect(
      getRange(
        createEvaluation(2005, 'Important'),
        createEvaluation(2010, 'Faible'),
        createExtension(2015, 'Modéré'),
        createExtension(2020, 'Insuffisant'),
      ),
    ).toEqual(['B', 'D']);
  });

  it('counts every evaluation when all are extensions', () => {
    expect(
      getRange(createExtension(2010, 'Important'), createExtension(2020, 'Insuffisant')),
    ).toEqual(['A', 'D']);
  });

  it('is no exception when the existing uses are rated on the same date', () => {
    expect(
      getRange(
        createEvaluation(2010, 'Important'),
        createExtension(2020, 'Insuffisant'),
        createEvaluation(2020, 'Insuffisant'),
      ),
    ).toEqual(['D', 'D']);
  });
});

describe('previous grade', () => {
  it('is the most recent better grade of a medication graded D', () => {
    const evaluations = [
      createEvaluation(2005, 'Important'),
      createEvaluation(2010, 'Faible'),
      createEvaluation(2012, 'Commentaires'),
      createEvaluation(2015, 'Insuffisant'),
      createEvaluation(2020, 'Insuffisant'),
    ];
    expect(rateMedication(evaluations).previousGrade).toBe('C');
  });

  it('is null for another grade', () => {
    const evaluations = [createEvaluation(2010, 'Important'), createEvaluation(2020, 'Faible')];
    expect(rateMedication(evaluations).previousGrade).toBeNull();
  });
});
