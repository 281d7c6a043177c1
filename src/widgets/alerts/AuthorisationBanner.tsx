import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useTranslation } from 'react-i18next';

import type { MedicationDetail } from '../../features/medication/medicationDetail';
import type { AuthorisationAlert } from '../../features/medication/medicationSummary';
import { AppText } from '../../shared/ui/AppText';
import { DatasetFooter } from '../sources/DatasetFooter';
import { AlertCard } from './AlertCard';
import { DoNotStopAdvice } from './DoNotStopAdvice';

type Props = { alert: AuthorisationAlert; detail: MedicationDetail };

export const AuthorisationBanner = ({ alert, detail }: Props) => {
  const { t } = useTranslation(['medication', 'common']);
  return (
    <AlertCard icon={OctagonAlert} title={t(`common:alert.${alert}`)}>
      <AppText>{t(`authorisationAlert.${alert}`)}</AppText>
      {/* The avoid banner, which follows, always carries this advice. */}
      {!detail.avoidEntry && <DoNotStopAdvice isInAlert />}
      <DatasetFooter
        dataset={detail.datasets.medications}
        url={detail.facts.source_url}
        hasDivider={false}
      />
    </AlertCard>
  );
};
