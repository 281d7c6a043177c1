import { type EvaluationRow, type Grade, GRADES } from '../../../server/contract/catalogRows';
import type { GradeRange } from '../../shared/ui/GradeBadge';

type RatingKind = Grade | 'range' | 'noEvaluation' | 'noGrade';

type RatingDescription = {
  kind: RatingKind;
  /** From A to D, then the values without a grade. */
  currentEvaluations: EvaluationRow[];
  earlierEvaluations: EvaluationRow[];
  /** Grades that only earlier evaluations gave, each with the last year it was given. */
  earlierGrades: { grade: Grade; year: string }[];
  /** A low or mixed rating could make a patient stop a treatment. */
  needsCaution: boolean;
};

const getGradeRank = ({ grade }: EvaluationRow) => (grade ? GRADES.indexOf(grade) : GRADES.length);

const getRatingKind = (range: GradeRange | null, evaluations: EvaluationRow[]): RatingKind => {
  if (range === null) {
    return evaluations.length === 0 ? 'noEvaluation' : 'noGrade';
  }
  return range.best === range.worst ? range.best : 'range';
};

/** Arranges a rating, which the import has decided, for display. `evaluations` is newest first. */
export const describeRating = (
  range: GradeRange | null,
  evaluations: EvaluationRow[],
): RatingDescription => {
  const kind = getRatingKind(range, evaluations);
  const currentEvaluations = evaluations
    .filter(evaluation => evaluation.is_current)
    .sort((first, second) => getGradeRank(first) - getGradeRank(second));
  const earlierEvaluations = evaluations.filter(evaluation => !evaluation.is_current);

  const listedGrades = new Set(currentEvaluations.map(evaluation => evaluation.grade));
  const earlierGrades: RatingDescription['earlierGrades'] = [];
  for (const { grade, date } of earlierEvaluations) {
    if (grade !== null && !listedGrades.has(grade)) {
      listedGrades.add(grade);
      earlierGrades.push({ grade, year: date.slice(0, 4) });
    }
  }

  const needsCaution = kind === 'C' || kind === 'D' || kind === 'range';
  return { kind, currentEvaluations, earlierEvaluations, earlierGrades, needsCaution };
};
