import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import type { MedicationDetail } from '../../features/medication/medicationDetail';
import { describeRating } from '../../features/rating/describeRating';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Disclosure } from '../../shared/ui/Disclosure';
import { Notice } from '../../shared/ui/Notice';
import { DoNotStopAdvice } from '../alerts/DoNotStopAdvice';
import { DatasetFooter } from '../sources/DatasetFooter';
import { SourceFooter } from '../sources/SourceFooter';
import { EvaluationList } from './EvaluationList';
import { GradeScale } from './GradeScale';
import { RatingHeader } from './RatingHeader';
import { ReferenceLinks } from './ReferenceLinks';

type Props = { detail: MedicationDetail; onLayout: ViewProps['onLayout'] };

export const RatingCard = ({ detail, onLayout }: Props) => {
  const { t } = useTranslation(['medication', 'common']);
  const { gradeRange, alerts } = detail.summary;
  const { kind, currentEvaluations, earlierEvaluations, earlierGrades, needsCaution } =
    describeRating(gradeRange, detail.evaluations);
  const [latestEvaluation] = detail.evaluations;
  const footerUrl = latestEvaluation?.source_url;
  const isPartlyInsufficient = kind === 'range' && gradeRange?.worst === 'D';
  const currentList = (
    <>
      <EvaluationList evaluations={currentEvaluations} footerUrl={footerUrl} />
      {gradeRange && (
        <AppText variant="caption" color="textSecondary">
          {t('rating.shorthand')}
        </AppText>
      )}
    </>
  );
  const earlierGradeLabels = earlierGrades.map(({ grade, year }) =>
    t('rating.earlierGrade', { grade, year, label: t(`common:gradeLabel.${grade}`) }),
  );

  return (
    <Card testID="rating-card" onLayout={onLayout}>
      <RatingHeader range={gradeRange} />
      {gradeRange && <GradeScale activeGrades={currentEvaluations.map(({ grade }) => grade)} />}
      <AppText>{t(`rating.meaning.${kind}`)}</AppText>
      {/* The cautions precede the official texts, which can fill several screens. */}
      {isPartlyInsufficient && (
        <AppText variant="small" color="textSecondary">
          {t('rating.insufficientMeaning')}
        </AppText>
      )}
      {earlierGradeLabels.length > 0 && (
        <Notice
          icon={History}
          tone="neutral"
          message={t('rating.earlierGrades', {
            count: earlierGradeLabels.length,
            grades: earlierGradeLabels.join(', '),
          })}
        />
      )}
      {needsCaution && alerts.length === 0 && <DoNotStopAdvice />}
      {(needsCaution || kind === 'noGrade') && currentList}
      {(kind === 'A' || kind === 'B') && (
        <Disclosure label={t('rating.officialText')}>{currentList}</Disclosure>
      )}
      {earlierEvaluations.length > 0 && (
        <Disclosure label={t('rating.earlierEvaluations', { count: earlierEvaluations.length })}>
          <EvaluationList evaluations={earlierEvaluations} footerUrl={footerUrl} />
        </Disclosure>
      )}
      <ReferenceLinks references={detail.referenceMedications} />
      {latestEvaluation ? (
        <SourceFooter
          publisher="has"
          dateKind="evaluatedOn"
          date={latestEvaluation.date}
          url={latestEvaluation.source_url}
        />
      ) : (
        <DatasetFooter dataset={detail.datasets.evaluations} url={detail.facts.source_url} />
      )}
    </Card>
  );
};
