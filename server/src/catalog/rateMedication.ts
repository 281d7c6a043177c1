import { type Grade, GRADES } from '../../contract/catalogRows.ts';
import type { EvaluationRecord } from '../import/sourceRecords.ts';

type Evaluation = Pick<EvaluationRecord, 'date' | 'reason' | 'smrValue'>;

type Rating = {
  bestGrade: Grade | null;
  worstGrade: Grade | null;
  previousGrade: Grade | null;
  /** Evaluations on or after this date decide the rating. */
  effectiveDate: string;
};

const GRADES_BY_SMR_VALUE = new Map<string, Grade>([
  ['Important', 'A'],
  ['Modéré', 'B'],
  ['Faible', 'C'],
  ['Insuffisant', 'D'],
]);

export const getGrade = ({ smrValue }: Evaluation): Grade | null =>
  GRADES_BY_SMR_VALUE.get(smrValue) ?? null;

const isExtension = ({ reason }: Evaluation) => reason.startsWith("Extension d'indication");

/** Returns the distinct grades, best first. */
const listGrades = (evaluations: Evaluation[]) =>
  GRADES.filter(grade => evaluations.some(evaluation => getGrade(evaluation) === grade));

/** Returns the empty string, which sorts before every date, when there is no evaluation. */
const findLatestDate = (evaluations: Evaluation[]) =>
  evaluations.reduce((latestDate, { date }) => (date > latestDate ? date : latestDate), '');

const selectLatest = (evaluations: Evaluation[]) => {
  const latestDate = findLatestDate(evaluations);
  return evaluations.filter(({ date }) => date === latestDate);
};

const findEffectiveDate = (evaluations: Evaluation[]) => {
  // A refused extension concerns an added use. The existing uses keep their earlier evaluations.
  const isRefusedExtensionOnly = selectLatest(evaluations).every(
    evaluation => isExtension(evaluation) && getGrade(evaluation) === 'D',
  );
  return findLatestDate(
    isRefusedExtensionOnly
      ? evaluations.filter(evaluation => !isExtension(evaluation))
      : evaluations,
  );
};

const findPreviousGrade = (evaluations: Evaluation[]) => {
  const betterEvaluations = evaluations.filter(evaluation => (getGrade(evaluation) ?? 'D') !== 'D');
  return listGrades(selectLatest(betterEvaluations))[0] ?? null;
};

/** Rates one medication from all of its evaluations. */
export const rateMedication = (evaluations: Evaluation[]): Rating => {
  const effectiveDate = findEffectiveDate(evaluations);
  const grades = listGrades(evaluations.filter(({ date }) => date >= effectiveDate));
  const bestGrade = grades[0] ?? null;
  return {
    bestGrade,
    worstGrade: grades.at(-1) ?? null,
    previousGrade: bestGrade === 'D' ? findPreviousGrade(evaluations) : null,
    effectiveDate,
  };
};
