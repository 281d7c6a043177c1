import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import type { MedicationDetail } from '../../features/medication/medicationDetail';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { FoldedList } from '../../shared/ui/FoldedList';
import { DatasetFooter } from '../sources/DatasetFooter';
import { PresentationItem } from './PresentationItem';

type Props = { detail: MedicationDetail; scannedCip13: string | undefined };

export const PresentationsCard = ({ detail, scannedCip13 }: Props) => {
  const { t } = useTranslation('medication');
  const presentations = [
    ...detail.presentations.filter(({ cip13 }) => cip13 === scannedCip13),
    ...detail.presentations.filter(({ cip13 }) => cip13 !== scannedCip13),
  ];
  return (
    <Card>
      <CardHeader icon={Package} title={t('boxes.title')} />
      {presentations.length === 0 && <AppText color="textSecondary">{t('boxes.none')}</AppText>}
      <FoldedList visibleCount={3} getMoreLabel={count => t('boxes.more', { count })}>
        {presentations.map(presentation => (
          <PresentationItem
            key={presentation.cip13}
            presentation={presentation}
            isScanned={presentation.cip13 === scannedCip13}
          />
        ))}
      </FoldedList>
      {presentations.some(({ price_cents }) => price_cents !== null) && (
        <AppText variant="caption" color="textSecondary">
          {t('boxes.priceNote')}
        </AppText>
      )}
      <DatasetFooter dataset={detail.datasets.presentations} url={detail.facts.source_url} />
    </Card>
  );
};
