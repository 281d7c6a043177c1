import { useTranslation } from 'react-i18next';

import type { GradeRange } from '../../shared/ui/GradeBadge';

export const useRatingLabel = (range: GradeRange | null): string => {
  const { t } = useTranslation(['medication', 'common']);
  if (range === null) {
    return t('common:notRated');
  }
  return range.best === range.worst ? t(`common:gradeLabel.${range.best}`) : t('rating.byUse');
};
