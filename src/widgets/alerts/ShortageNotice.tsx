import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../features/localisation/formatters';
import { formatLabel } from '../../features/medication/formatSourceText';
import type { ShortageGroup } from '../../features/medication/officialNotices';
import { AppText } from '../../shared/ui/AppText';
import { SourceFooter } from '../sources/SourceFooter';
import { AlertCard } from './AlertCard';

type Props = { group: ShortageGroup };

export const ShortageNotice = ({ group: { shortage, boxLabels } }: Props) => {
  const { t } = useTranslation('medication');
  const { formatDate } = useFormatters();
  const sentences = [
    shortage.start_date && t('shortage.startDate', { date: formatDate(shortage.start_date) }),
    t('shortage.advice'),
    boxLabels.length > 0 && t('shortage.boxes', { count: boxLabels.length }),
  ];
  return (
    <AlertCard icon={PackageX} tone="warning" title={t(`shortage.${shortage.status}`)}>
      <AppText>{sentences.filter(Boolean).join(' ')}</AppText>
      {boxLabels.map((label, index) => (
        <AppText key={index} variant="small" font="medium" isFrench>
          {formatLabel(label)}
        </AppText>
      ))}
      <SourceFooter
        publisher="ansm"
        date={shortage.updated_at}
        url={shortage.source_url}
        hasDivider={false}
      />
    </AlertCard>
  );
};
