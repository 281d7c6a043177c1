import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { AvoidEntryRow } from '../../../server/contract/catalogRows';
import { AppText } from '../../shared/ui/AppText';
import { SourceFooter } from '../sources/SourceFooter';
import { AlertCard } from './AlertCard';
import { DoNotStopAdvice } from './DoNotStopAdvice';

type Props = { entry: AvoidEntryRow };

export const AvoidBanner = ({ entry }: Props) => {
  const { t, i18n } = useTranslation(['medication', 'common']);
  return (
    <AlertCard
      icon={TriangleAlert}
      title={t('common:alert.avoid')}
      subtitle={t('avoidVerdict', { year: entry.journal_year })}
    >
      <AppText>{i18n.language === 'fr' ? entry.reason_fr : entry.reason_en}</AppText>
      <DoNotStopAdvice isInAlert />
      <SourceFooter
        publisher="prescrire"
        date={entry.updated_at}
        url={entry.source_url}
        hasDivider={false}
      />
    </AlertCard>
  );
};
