import FileBadge from 'lucide-react-native/icons/file-badge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicationDetail } from '../../features/medication/medicationDetail';
import { joinParts } from '../../shared/joinParts';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { DatasetFooter } from '../sources/DatasetFooter';

type Props = { detail: MedicationDetail };

/** The holder, and the source of the facts that the header shows as chips. */
export const RecordCard = ({ detail: { summary, facts, datasets } }: Props) => {
  const { t } = useTranslation('medication');
  const statusLabels = [
    t(`status.${facts.authorisation_status}`),
    facts.is_marketed !== null && t(facts.is_marketed ? 'sold' : 'notSold'),
    facts.is_prescription_only === 1 && t('prescriptionOnly'),
    facts.is_generic === 1 && t('generic'),
  ];
  const fields = [
    { label: t('record.holder'), value: summary.holder },
    { label: t('record.status'), value: joinParts(statusLabels) },
  ];
  return (
    <Card>
      <CardHeader icon={FileBadge} title={t('record.title')} />
      {fields
        .filter(({ value }) => value !== '')
        .map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="small" color="textSecondary">
              {label}
            </AppText>
            <AppText>{value}</AppText>
          </View>
        ))}
      <DatasetFooter dataset={datasets.medications} url={facts.source_url} />
    </Card>
  );
};
